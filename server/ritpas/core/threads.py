"""Calls that must not delay the replies of a gevent worker."""

from collections.abc import Callable
from concurrent.futures import Future
from threading import Lock
from typing import ParamSpec, TypeVar

from gevent import get_hub, spawn
from gevent.monkey import is_module_patched

P = ParamSpec("P")
ResultT = TypeVar("ResultT")

# One call at a time bounds a worker's memory, and leaves the pool's other threads to DNS lookups.
thread_lock = Lock()


def is_gevent_worker() -> bool:
    return bool(is_module_patched("socket"))


def run_in_background(function: Callable[[], None]) -> None:
    """Call `function` in its own greenlet. Outside the API no reply waits, so it runs inline."""
    if is_gevent_worker():
        spawn(function)
    else:
        function()


def run_in_thread(function: Callable[P, ResultT], *args: P.args, **kwargs: P.kwargs) -> ResultT:
    """Call `function` on a native thread, without the application context, and wait for it."""
    future: Future[ResultT] = Future()

    def resolve_future() -> None:
        # gevent would print an exception that escapes a pooled function.
        try:
            future.set_result(function(*args, **kwargs))
        except Exception as error:
            future.set_exception(error)

    with thread_lock:
        get_hub().threadpool.apply(resolve_future)
    return future.result()
