"""The Celery application and its periodic tasks."""

import ssl
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask
from sqlalchemy import func, select

from ritpas.core.config import Settings
from ritpas.core.database import db

BROKER_TIMEOUT_SECONDS = 2

PeriodicFunction = Callable[[], None]


@dataclass(frozen=True)
class PeriodicTask:
    function: PeriodicFunction
    interval: timedelta


periodic_task_by_name: dict[str, PeriodicTask] = {}


def periodic_task(name: str, interval: timedelta) -> Callable[[PeriodicFunction], PeriodicFunction]:
    """Have Celery beat call the function every `interval`. Runs of one task never overlap."""

    def register_function(function: PeriodicFunction) -> PeriodicFunction:
        periodic_task_by_name[name] = PeriodicTask(function, interval)
        return function

    return register_function


@shared_task(name="core.run_periodic_task")
def run_periodic_task(name: str) -> None:
    # The advisory lock ends with its connection, which is detached to leave the pool to the task.
    with db.engine.connect() as connection:
        connection.detach()
        has_lock = connection.scalar(select(func.pg_try_advisory_lock(func.hashtext(name))))
        connection.commit()
        if has_lock:
            periodic_task_by_name[name].function()


def configure_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, broker=settings.redis_url, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        # The outbox is the source of truth, so a lost message is enqueued again.
        task_publish_retry=False,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        beat_schedule={
            name: {
                "task": "core.run_periodic_task",
                "args": [name],
                "schedule": task.interval,
                "options": {"expires": task.interval.total_seconds()},
            }
            for name, task in periodic_task_by_name.items()
        },
    )
    if settings.redis_url.startswith("rediss://"):
        # Unlike the other Redis clients, Celery verifies no certificate by default.
        celery_app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    celery_app.set_default()
    app.extensions["celery"] = celery_app
