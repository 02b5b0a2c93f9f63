"""Entry point of `run_in_subprocess`: reads a pickled call, and writes its pickled outcome."""

import os
import pickle
import sys

from ritpas.core.errors import ApiError

# Requests take precedence when the cores are busy.
NICENESS = 10


def execute_call() -> None:
    os.nice(NICENESS)
    function = pickle.load(sys.stdin.buffer)
    try:
        outcome = function()
    except ApiError as error:
        outcome = error
    pickle.dump(outcome, sys.stdout.buffer)


if __name__ == "__main__":
    execute_call()
