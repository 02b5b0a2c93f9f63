from threading import BoundedSemaphore

import pytest

from ritpas.webhooks.ocpi import throttle
from tests.factories.ocpi_documents import build_location
from tests.factories.operators import OperatorFactory, create_operator_client
from tests.support.database import record_queries
from tests.support.ocpi_locations import LOCATION_URL, TARIFF_URL


@pytest.fixture
def operator_client():
    return create_operator_client(OperatorFactory())


@pytest.fixture(autouse=True)
def semaphore(monkeypatch):
    """Has one slot, for which no request waits."""
    monkeypatch.setattr(throttle, "QUEUE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(throttle, "request_semaphore", BoundedSemaphore(1))
    return throttle.request_semaphore


@pytest.mark.parametrize("url", [LOCATION_URL, TARIFF_URL])
def test_push_that_gets_no_slot_returns_503(operator_client, semaphore, url):
    with semaphore:
        response = operator_client.put(url, json={})

    assert (response.status_code, response.json["status_code"]) == (503, 3000)


def test_queued_push_executes_no_query(operator_client, semaphore):
    with semaphore, record_queries() as statements:
        operator_client.put(LOCATION_URL, json=build_location())

    assert statements == []


def test_sessions_module_needs_no_slot(operator_client, semaphore):
    with semaphore:
        response = operator_client.get("/ocpi/2.2.1/sessions/NL/CPO/unknown")

    assert response.status_code == 404


@pytest.mark.parametrize("body", [build_location(), {}], ids=["valid", "invalid"])
def test_push_releases_its_slot(operator_client, semaphore, body):
    operator_client.put(LOCATION_URL, json=body)

    assert semaphore.acquire(blocking=False)


def test_unauthenticated_push_releases_its_slot(anonymous_client, semaphore):
    anonymous_client.put(LOCATION_URL, json=build_location())

    assert semaphore.acquire(blocking=False)
