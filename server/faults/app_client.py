"""Calls the API as the app does: a request is repeated unchanged until it gets an answer."""

import time
from collections.abc import Callable
from typing import Any, TypeVar

import httpx

from tests.support.api_client import build_bearer_header

REQUEST_TIMEOUT_SECONDS = 15
POLL_INTERVAL_SECONDS = 0.5
# Exceeds the longest fault plus the longest backoff of the outbox.
RECOVERY_TIMEOUT_SECONDS = 240

ResultT = TypeVar("ResultT")


def wait_for_result(get_result: Callable[[], ResultT | None]) -> ResultT:
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"no result after timeout_seconds={RECOVERY_TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


class AppClient:
    def __init__(self, api_url: str) -> None:
        self.access_token: str | None = None
        self._client = httpx.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS)

    def send_once(self, method: str, path: str, **options: Any) -> httpx.Response | None:
        """Return None after a transport error or a 5xx status."""
        headers = build_bearer_header(self.access_token) if self.access_token else {}
        try:
            response = self._client.request(method, path, headers=headers, **options)
        except httpx.TransportError:
            return None
        return None if response.is_server_error else response

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        """Return the reply's JSON. A refusal raises httpx.HTTPStatusError."""
        response = wait_for_result(lambda: self.send_once(method, path, **options))
        response.raise_for_status()
        return response.json() if response.content else None

    def poll_until(self, path: str, condition: Callable[[Any], object]) -> Any:
        def get_matching_reply() -> Any:
            reply = self.send_request("GET", path)
            return reply if condition(reply) else None

        return wait_for_result(get_matching_reply)
