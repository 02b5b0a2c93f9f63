import json
from datetime import UTC, datetime

import httpx
import pytest

from ritpas.locations.tasks import pull_changed_locations
from tests.factories.ocpi_documents import LAST_UPDATED, build_evse, build_location, build_tariff
from tests.factories.operators import OperatorFactory
from tests.fakes.ocpi import OPERATOR_URL, build_envelope_response
from tests.support.database import record_queries
from tests.support.ocpi_locations import (
    DETAIL_URL,
    EVSE_URL,
    LATER,
    LOCATION_URL,
    TARIFF_URL,
    get_first_connector,
)


@pytest.fixture(autouse=True)
def peer(clients, operator_client):
    clients.ocpi.objects_by_module = {"locations": [build_location()], "tariffs": [build_tariff()]}
    return clients.ocpi


def push_while_page_is_in_transit(peer, module, send_push):
    def handle_request(_request):
        response = build_envelope_response(peer.objects_by_module[module])
        send_push()
        return response

    peer.set_handler("GET", f"/{module}", handle_request)


def test_pull_puts_every_page_on_the_map(run_command, peer, client):
    peer.objects_by_module["locations"] = [build_location(id=f"L{index}") for index in range(5)]

    run_command("locations", "pull")

    assert client.get("/locations?bbox=3,50,8,54").json["clusters"][0]["locationCount"] == 5


def test_pull_stores_tariffs(run_command, client):
    run_command("locations", "pull")

    assert get_first_connector(client)["tariffCentsPerKwh"] == 48


@pytest.mark.parametrize(
    "document", [None, build_location(id="L2", coordinates=None), build_location(party_id="XYZ")]
)
def test_pull_skips_an_invalid_or_foreign_object(run_command, peer, document):
    peer.objects_by_module["locations"].insert(0, document)

    assert "locations: 1, skipped: 1" in run_command("locations", "pull").output


def test_infinite_number_in_an_unread_field_does_not_fail_the_page(run_command, peer, client):
    envelope = {"status_code": 1000, "data": [build_location(extension="INFINITE")]}
    body = json.dumps(envelope).replace('"INFINITE"', "1e999")
    peer.set_handler("GET", "/locations", lambda _request: httpx.Response(200, text=body))

    run_command("locations", "pull")

    assert client.get(DETAIL_URL).status_code == 200


def test_newest_of_two_versions_in_one_page_is_stored(run_command, peer, client):
    peer.objects_by_module["locations"].insert(0, build_location(name="Nieuw", last_updated=LATER))

    run_command("locations", "pull")

    assert client.get(DETAIL_URL).json["name"] == "Nieuw"


@pytest.mark.parametrize(
    ("options", "expected_date_from"), [([], "2026-03-02T11:50:00Z"), (["--full"], None)]
)
def test_second_pull_is_incremental_unless_full(
    run_command, peer, time_machine, options, expected_date_from
):
    time_machine.move_to(datetime(2026, 3, 2, 12, tzinfo=UTC), tick=False)
    run_command("locations", "pull")

    run_command("locations", "pull", *options)

    assert peer.requests[-1].url.params.get("date_from") == expected_date_from


def test_failed_pull_does_not_advance_the_cursor(run_command, peer):
    peer.set_response("GET", "/locations", status_code=3000)
    result = run_command("locations", "pull")

    run_command("locations", "pull")

    assert result.exit_code == 1
    assert "date_from" not in peer.requests[-1].url.params


def test_locations_are_pulled_when_the_tariffs_fail(run_command, peer, client):
    peer.set_response("GET", "/tariffs", status_code=3000)

    result = run_command("locations", "pull")

    assert (result.exit_code, client.get(DETAIL_URL).status_code) == (1, 200)


@pytest.mark.parametrize("pushed_at", [LATER, pytest.param(LAST_UPDATED, id="same second")])
def test_stale_pull_keeps_a_pushed_status(run_command, peer, operator_client, client, pushed_at):
    run_command("locations", "pull")
    body = {"status": "CHARGING", "last_updated": pushed_at}
    push_while_page_is_in_transit(
        peer, "locations", lambda: operator_client.patch(EVSE_URL, json=body)
    )

    run_command("locations", "pull")

    assert get_first_connector(client)["status"] == "occupied"


def test_stale_pull_keeps_a_pushed_evse(run_command, operator_client, client):
    run_command("locations", "pull")
    operator_client.put(f"{LOCATION_URL}/E2", json=build_evse(uid="E2", last_updated=LATER))

    run_command("locations", "pull")

    assert client.get(DETAIL_URL).json["evseCount"] == 2


def test_stale_pull_does_not_republish_a_location(run_command, operator_client, client):
    operator_client.put(LOCATION_URL, json=build_location(publish=False, last_updated=LATER))

    run_command("locations", "pull")

    assert client.get(DETAIL_URL).status_code == 404


def test_stale_pull_does_not_restore_a_deleted_tariff(run_command, peer, operator_client):
    run_command("locations", "pull")
    push_while_page_is_in_transit(peer, "tariffs", lambda: operator_client.delete(TARIFF_URL))

    run_command("locations", "pull")

    assert operator_client.get(TARIFF_URL).status_code == 404


def test_pull_recovers_a_missed_status_push(run_command, peer, client):
    run_command("locations", "pull")
    evse = build_evse(status="CHARGING", last_updated=LATER)
    peer.objects_by_module["locations"] = [build_location(evses=[evse])]

    run_command("locations", "pull")

    assert get_first_connector(client)["status"] == "occupied"


def test_periodic_pull_continues_after_a_failing_operator(peer, client):
    OperatorFactory(name="a-failing-operator", base_url=f"{OPERATOR_URL}/failing")
    peer.set_response("GET", "/failing/tariffs", status_code=3000)
    peer.set_response("GET", "/failing/locations", status_code=3000)

    pull_changed_locations()

    assert client.get(DETAIL_URL).status_code == 200


def test_query_count_does_not_depend_on_the_page_size(run_command, peer):
    peer.page_size = 100
    peer.objects_by_module["locations"] = [build_location(id=f"L{index}") for index in range(100)]

    with record_queries() as statements:
        run_command("locations", "pull")

    assert len(statements) <= 20
