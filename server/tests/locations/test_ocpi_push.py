from datetime import timedelta
from functools import partial
from threading import Event

import pytest

from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic
from ritpas.locations.ocpi_receiver import ObjectPath, put_object
from tests.factories.ocpi_documents import build_connector, build_evse, build_location, build_tariff
from tests.factories.operators import get_or_create_operator
from tests.support.concurrency import is_lock_awaited, run_concurrently
from tests.support.database import record_queries
from tests.support.ocpi_locations import (
    CONNECTOR_URL,
    DETAIL_URL,
    EARLIER,
    EVSE_URL,
    LATER,
    LOCATION_URL,
    TARIFF_URL,
    get_first_connector,
)
from tests.support.polling import wait_until

CHARGING_PATCH = {"status": "CHARGING", "last_updated": LATER}


@pytest.fixture(autouse=True)
def push_location(operator_client):
    operator_client.put(LOCATION_URL, json=build_location())
    operator_client.put(TARIFF_URL, json=build_tariff())


@pytest.mark.parametrize(
    ("url", "expected_document"),
    [
        (LOCATION_URL, build_location()),
        (EVSE_URL, build_evse()),
        (CONNECTOR_URL, build_connector()),
        (TARIFF_URL, build_tariff()),
    ],
)
def test_get_returns_the_pushed_object(operator_client, url, expected_document):
    assert operator_client.get(url).json["data"] == expected_document


@pytest.mark.parametrize("url", [LOCATION_URL, EVSE_URL, CONNECTOR_URL, TARIFF_URL])
@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_unknown_object_returns_404(operator_client, method, url):
    response = operator_client.open(f"{url}9", method=method, json={"last_updated": LATER})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("url", "body"), [(f"{LOCATION_URL}9/E1", build_evse()), (f"{EVSE_URL}9/1", build_connector())]
)
def test_put_under_an_unknown_parent_returns_2003(operator_client, url, body):
    assert operator_client.put(url, json=body).json["status_code"] == 2003


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "L2"},
        {"party_id": "XYZ"},
        {"country": "NL"},
        {"time_zone": "Europe/Utrecht"},
        {"publish": None},
        {"coordinates": {"latitude": "NaN", "longitude": "5.1"}},
        {"coordinates": {"latitude": "90", "longitude": "5.1"}},
        {"last_updated": "0001-01-01T00:00:00+10:00"},
        {"evses": [build_evse(connectors=[build_connector(max_voltage=10**400)])]},
    ],
)
def test_invalid_location_is_refused_with_the_field_name(operator_client, overrides):
    response = operator_client.put(LOCATION_URL, json=build_location(**overrides))

    assert response.json["status_code"] == 2001
    assert response.json["status_message"].startswith(*overrides)


def test_identifiers_are_case_insensitive(operator_client, client):
    operator_client.patch(EVSE_URL.lower(), json=CHARGING_PATCH)

    assert get_first_connector(client)["status"] == "occupied"


def test_put_clears_omitted_fields(operator_client, client):
    operator_client.put(LOCATION_URL, json=build_location(postal_code=None))

    assert client.get(DETAIL_URL).json["postalCode"] is None


@pytest.mark.parametrize("evses", [[], [build_evse(connectors=[])]])
def test_put_hides_omitted_children(operator_client, client, evses):
    operator_client.put(LOCATION_URL, json=build_location(evses=evses))

    assert client.get(DETAIL_URL).status_code == 404


def test_evse_that_is_listed_again_keeps_its_connector_id(operator_client, client):
    connector_id = get_first_connector(client)["id"]
    operator_client.put(LOCATION_URL, json=build_location(evses=[], last_updated=LATER))

    operator_client.put(LOCATION_URL, json=build_location(last_updated=LATER))

    assert get_first_connector(client)["id"] == connector_id


def test_put_adds_an_evse_whose_connector_has_only_a_standard(operator_client, client):
    evse = build_evse(uid="E2", physical_reference=2, connectors=[{"id": 1, "standard": "CHADEMO"}])

    operator_client.put(f"{LOCATION_URL}/E2", json=evse)

    connectors = client.get(DETAIL_URL).json["connectors"]
    assert [(item["type"], item["kw"]) for item in connectors] == [("chademo", None), ("type2", 22)]


def test_location_patch_keeps_other_fields_and_children(operator_client):
    changes = {"name": "Nieuw", "last_updated": LATER}

    operator_client.patch(LOCATION_URL, json=changes | {"evses": None, "city": None})

    assert operator_client.get(LOCATION_URL).json["data"] == build_location(**changes)


@pytest.mark.parametrize(("url", "field"), [(LOCATION_URL, "evses"), (EVSE_URL, "connectors")])
def test_patch_with_an_empty_child_list_keeps_the_children(operator_client, client, url, field):
    operator_client.patch(url, json={field: [], "last_updated": LATER})

    assert client.get(DETAIL_URL).status_code == 200


def test_connector_patch_reaches_the_marker_fields(operator_client, client):
    operator_client.patch(CONNECTOR_URL, json={"max_amperage": 16, "last_updated": LATER})

    assert client.get(DETAIL_URL).json["maxKw"] == 11


def test_patch_propagates_last_updated_to_the_parents(operator_client):
    operator_client.patch(CONNECTOR_URL, json={"last_updated": LATER})

    assert operator_client.get(LOCATION_URL).json["data"]["last_updated"] == LATER


def test_patch_requires_last_updated(operator_client):
    assert operator_client.patch(EVSE_URL, json={"status": "CHARGING"}).json["status_code"] == 2001


def test_late_patch_is_ignored(operator_client, client):
    response = operator_client.patch(EVSE_URL, json=CHARGING_PATCH | {"last_updated": EARLIER})

    assert response.json["status_code"] == 1000
    assert get_first_connector(client)["status"] == "available"


def test_future_timestamp_blocks_updates_only_temporarily(operator_client, time_machine):
    operator_client.patch(EVSE_URL, json={"last_updated": "2999-01-01T00:00:00Z"})
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    operator_client.patch(EVSE_URL, json=CHARGING_PATCH)

    assert operator_client.get(EVSE_URL).json["data"]["status"] == "CHARGING"


def test_concurrent_patches_all_reach_the_marker_fields(operator_client, client):
    uids = [f"E{number}" for number in range(1, 7)]
    evses = [build_evse(uid=uid) for uid in uids]
    operator_client.put(LOCATION_URL, json=build_location(evses=evses))

    send_patch = partial(operator_client.patch, json=CHARGING_PATCH)
    run_concurrently([partial(send_patch, f"{LOCATION_URL}/{uid}") for uid in uids])

    location = client.get(DETAIL_URL).json
    assert (location["availableCount"], location["evseCount"]) == (0, 6)


@pytest.mark.parametrize("url", [LOCATION_URL, EVSE_URL, CONNECTOR_URL])
def test_concurrent_patches_of_one_object_all_keep_their_field(operator_client, url):
    names = {f"extension_{number}" for number in range(6)}

    bodies = [{name: 1, "last_updated": LATER} for name in names]
    run_concurrently([partial(operator_client.patch, url, json=body) for body in bodies])

    assert names <= operator_client.get(url).json["data"].keys()


@pytest.mark.parametrize(
    ("url", "evses"), [(EVSE_URL, []), (CONNECTOR_URL, [build_evse(connectors=[])])]
)
def test_patch_of_an_omitted_child_returns_404(operator_client, url, evses):
    operator_client.put(LOCATION_URL, json=build_location(evses=evses))

    assert operator_client.patch(url, json={"last_updated": LATER}).status_code == 404


def test_patch_finds_an_evse_that_was_added_while_it_waited(operator_client):
    operator_id = get_or_create_operator().id
    evse_inserted = Event()

    @atomic()
    def add_evse_while_patch_waits():
        put_object(operator_id, ObjectPath("NL", "CPO", "L1", "E2"), build_evse(uid="E2"))
        evse_inserted.set()
        wait_until(is_lock_awaited)

    def send_patch():
        wait_until(evse_inserted.is_set)
        return operator_client.patch(f"{LOCATION_URL}/E2", json=CHARGING_PATCH)

    _, response = run_concurrently([add_evse_while_patch_waits, send_patch])

    assert response.json["status_code"] == 1000


@pytest.mark.parametrize(("url", "expected_count"), [(EVSE_URL, 0), (f"{EVSE_URL}9", 1)])
def test_only_a_refused_patch_is_logged(operator_client, caplog, url, expected_count):
    operator_client.patch(url, json=CHARGING_PATCH)

    assert caplog.text.count("'method': 'PATCH'") == expected_count


def test_status_patch_executes_four_queries(operator_client):
    with record_queries() as statements:
        operator_client.patch(EVSE_URL, json=CHARGING_PATCH)

    assert len(statements) == 4


def test_tariff_patch_changes_the_supplied_fields(operator_client, client):
    operator_client.patch(TARIFF_URL, json={"currency": "CHF", "last_updated": LATER})

    connector = get_first_connector(client)
    assert (connector["tariffCentsPerKwh"], connector["currency"]) == (48, "CHF")


def test_tariff_put_without_last_updated_is_accepted(operator_client):
    tariff = build_tariff()
    del tariff["last_updated"]

    assert operator_client.put(TARIFF_URL, json=tariff).json["status_code"] == 1000


def test_deleted_tariff_leaves_the_price_unknown(operator_client, client):
    operator_client.delete(TARIFF_URL)

    assert get_first_connector(client)["tariffCentsPerKwh"] is None
