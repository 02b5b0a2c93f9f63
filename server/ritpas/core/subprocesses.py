"""Calls that take too much memory for an API worker, or that untrusted input could crash."""

import pickle
import subprocess
import sys
from collections.abc import Callable
from functools import partial
from threading import BoundedSemaphore, Lock
from typing import ParamSpec, TypeVar, cast

from ritpas.core import child_process
from ritpas.core.errors import ApiError, ServiceUnavailableError
from ritpas.core.threads import is_gevent_worker

TIMEOUT_SECONDS = 30
# A waiting call keeps its arguments in the worker's memory.
MAX_PENDING_CALL_COUNT = 12

P = ParamSpec("P")
ResultT = TypeVar("ResultT")

pending_call_semaphore = BoundedSemaphore(MAX_PENDING_CALL_COUNT)
child_process_lock = Lock()


def call_in_child_process(function: Callable[[], ResultT]) -> ResultT:
    """Run one child at a time. An ApiError is raised again; other failures are SubprocessErrors."""
    if not pending_call_semaphore.acquire(blocking=False):
        raise ServiceUnavailableError
    try:
        with child_process_lock:
            output = subprocess.check_output(
                [sys.executable, "-m", child_process.__name__],
                input=pickle.dumps(function),
                timeout=TIMEOUT_SECONDS,
            )
    finally:
        pending_call_semaphore.release()
    outcome = pickle.loads(output)
    if isinstance(outcome, ApiError):
        raise outcome
    return cast(ResultT, outcome)


def run_in_subprocess(function: Callable[P, ResultT], *args: P.args, **kwargs: P.kwargs) -> ResultT:
    """Call a module-level `function` in a new process and wait. Outside the API it runs inline."""
    call = partial(function, *args, **kwargs)
    return call_in_child_process(call) if is_gevent_worker() else call()
