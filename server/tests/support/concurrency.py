from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app
from sqlalchemy import text

from ritpas.core.database import db

SELECT_IS_BLOCKING = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
    )
""")


def is_lock_awaited():
    """Whether another connection waits for a lock of the test's own transaction."""
    return db.session.scalar(SELECT_IS_BLOCKING)


def run_concurrently(functions):
    """Start all `functions` at once, each with its own database session; return their results.

    The functions must not touch the test's model instances: pass IDs.
    """
    barrier = Barrier(len(functions))
    app_contexts = [current_app.app_context() for _ in functions]

    def call_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(call_function, functions, app_contexts))
    db.session.expire_all()
    return results
