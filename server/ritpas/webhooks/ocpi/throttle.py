"""Keeps a burst of Locations or Tariffs requests from taking a worker's CPU and connections."""

from http import HTTPStatus
from threading import BoundedSemaphore

from flask import g, request

from ritpas.operators.errors import OcpiError, OcpiStatus

THROTTLED_BLUEPRINTS = frozenset({"ocpi.locations", "ocpi.tariffs"})
MAX_CONCURRENT_REQUEST_COUNT = 2
QUEUE_TIMEOUT_SECONDS = 10

request_semaphore = BoundedSemaphore(MAX_CONCURRENT_REQUEST_COUNT)


def acquire_request_slot() -> None:
    """Call this before the first query, so that a queued request holds no database connection."""
    if request.blueprint not in THROTTLED_BLUEPRINTS:
        return
    if not request_semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        message = f"the request was queued for {QUEUE_TIMEOUT_SECONDS} s; send fewer at a time"
        raise OcpiError(OcpiStatus.SERVER_ERROR, message, HTTPStatus.SERVICE_UNAVAILABLE)
    g.has_request_slot = True


def release_request_slot(_error: BaseException | None) -> None:
    if g.pop("has_request_slot", False):
        request_semaphore.release()
