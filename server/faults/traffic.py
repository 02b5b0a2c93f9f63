"""Runs each driver's workflow in a loop, and records every attempt."""

import time
from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Event

import httpx

from faults import workflows
from faults.app_client import AppClient
from faults.deployment import Deployment
from faults.initial_data import InitialData
from faults.workflows import Driver, Workflow
from ritpas.accounts.auth_sessions import create_auth_session
from ritpas.accounts.models import User
from ritpas.cards.service import get_card
from ritpas.core.database import db
from ritpas.memberships.service import link_company
from tests.factories.accounts import UnlinkedUserFactory

# Workflow → (driver count, seconds between a driver's attempts).
PACING_BY_WORKFLOW: dict[Workflow, tuple[int, float]] = {
    workflows.charge_car: (5, 0.5),
    workflows.park_car: (5, 0.5),
    workflows.pay_with_card: (3, 1),
    workflows.submit_claim: (3, 3),
    workflows.create_account: (1, 5),
    workflows.plan_route: (1, 2),
    workflows.receive_socket_event: (1, 1),
}


@dataclass(frozen=True)
class Attempt:
    workflow: Workflow
    start_seconds: float
    end_seconds: float
    is_successful: bool


def create_driver(deployment: Deployment, data: InitialData) -> Driver:
    user = UnlinkedUserFactory()
    link_company(user, data.company.invite_code)
    return Driver(deployment, data, AppClient(deployment.api.url), user.id, get_card(user).id)


class Traffic:
    def __init__(self, deployment: Deployment, data: InitialData) -> None:
        self._workflows = [
            workflow
            for workflow, (driver_count, _) in PACING_BY_WORKFLOW.items()
            for _ in range(driver_count)
        ]
        self.drivers = [create_driver(deployment, data) for _ in self._workflows]
        self.attempts: list[Attempt] = []
        self._futures: list[Future[None]] = []
        self._stop_event = Event()

    def renew_access_tokens(self) -> None:
        for driver in self.drivers:
            user = db.session.get_one(User, driver.user_id)
            driver.app.access_token = create_auth_session(user).access_token

    @contextmanager
    def run_drivers(self) -> Iterator[None]:
        """On exit, each driver finishes the attempt that it has begun."""
        self.renew_access_tokens()
        with ThreadPoolExecutor(len(self.drivers)) as executor:
            self._futures = [
                executor.submit(self._repeat_workflow, workflow, driver)
                for workflow, driver in zip(self._workflows, self.drivers, strict=True)
            ]
            try:
                yield
            finally:
                self._stop_event.set()
        self._raise_driver_exceptions()

    def has_recovered_since(self, start_seconds: float) -> bool:
        """Return whether every workflow has a successful attempt that began after that time."""
        self._raise_driver_exceptions()
        return set(PACING_BY_WORKFLOW) == {
            attempt.workflow
            for attempt in self.attempts
            if attempt.is_successful and attempt.start_seconds >= start_seconds
        }

    def _raise_driver_exceptions(self) -> None:
        for future in self._futures:
            if future.done():
                future.result()

    def _repeat_workflow(self, workflow: Workflow, driver: Driver) -> None:
        _, interval_seconds = PACING_BY_WORKFLOW[workflow]
        while not self._stop_event.wait(interval_seconds):
            start_seconds = time.monotonic()
            try:
                is_successful = workflow(driver)
            except httpx.HTTPStatusError:
                is_successful = False
            self.attempts.append(Attempt(workflow, start_seconds, time.monotonic(), is_successful))
