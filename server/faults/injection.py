"""The faults. Each function returns once its fault has ended."""

import random
import time
from collections.abc import Callable
from contextlib import AbstractContextManager

import psutil

from faults.deployment import Deployment
from ritpas.sessions.models import COMMAND_TIMEOUT

# Longer than every connect, pool and request timeout.
OUTAGE_SECONDS = 20
# Long enough for starts and stops to fail.
OPERATOR_OUTAGE_SECONDS = COMMAND_TIMEOUT.total_seconds() + 10
API_KILL_COUNT = 4


def kill_api_workers(deployment: Deployment) -> None:
    for _ in range(API_KILL_COUNT):
        time.sleep(OUTAGE_SECONDS / API_KILL_COUNT)
        random.choice(psutil.Process(deployment.api.process.pid).children()).kill()


def kill_celery_worker(deployment: Deployment) -> None:
    # The providers receive the calls in progress, and the worker never sees their replies.
    with deployment.providers_proxy.pause_forwarding():
        time.sleep(2)
        deployment.worker.kill()
    time.sleep(OUTAGE_SECONDS)
    deployment.start_worker()


def apply_for_outage(proxy_mode: AbstractContextManager[None]) -> None:
    with proxy_mode:
        time.sleep(OUTAGE_SECONDS)


def answer_503(deployment: Deployment, seconds: float, *simulator_paths: str) -> None:
    def set_outage(is_down: bool) -> None:
        for path in simulator_paths:
            url = f"/{path}/control/outage"
            deployment.simulators.put(url, json={"isDown": is_down}).raise_for_status()

    set_outage(True)
    try:
        time.sleep(seconds)
    finally:
        set_outage(False)


INJECTOR_BY_FAULT_NAME: dict[str, Callable[[Deployment], None]] = {
    "api-killed": kill_api_workers,
    "worker-killed": kill_celery_worker,
    "redis-refusing": lambda target: apply_for_outage(target.redis_proxy.refuse_connections()),
    "redis-hanging": lambda target: apply_for_outage(target.redis_proxy.pause_forwarding()),
    "postgres-refusing": lambda target: apply_for_outage(
        target.postgres_proxy.refuse_connections()
    ),
    "postgres-hanging": lambda target: apply_for_outage(target.postgres_proxy.pause_forwarding()),
    "webhooks-refusing": lambda target: apply_for_outage(
        target.webhooks_proxy.refuse_connections()
    ),
    "providers-hanging": lambda target: apply_for_outage(target.providers_proxy.pause_forwarding()),
    "mail-refusing": lambda target: apply_for_outage(target.smtp_proxy.refuse_connections()),
    "issuer-down": lambda target: answer_503(target, OUTAGE_SECONDS, "card-issuer"),
    "geo-down": lambda target: answer_503(target, OUTAGE_SECONDS, "router", "geocoder"),
    "operators-down": lambda target: answer_503(
        target, OPERATOR_OUTAGE_SECONDS, "charge-operator", "parking-operator"
    ),
}
