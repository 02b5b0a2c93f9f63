"""The two callers in a session test: the user's app and the charge operator."""

from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit
from uuid import uuid4

from ritpas.core.clock import get_current_time
from ritpas.locations.ocpi_ids import derive_connector_id, derive_evse_id, derive_location_id
from ritpas.operators.ocpi_types import format_ocpi_timestamp
from tests.factories.locations import ConnectorFactory
from tests.factories.operators import create_operator_client
from tests.support.api_client import create_signed_in_client

START_TIME = datetime(2027, 3, 10, 10, 0, tzinfo=UTC)
ACCEPTED_REPLY = {"result": "ACCEPTED", "timeout": 90}


def format_time_from_now(**offset):
    return format_ocpi_timestamp(get_current_time() + timedelta(**offset))


def pick_fields(item, *names):
    return tuple(item[name] for name in names)


def create_connector(ocpi_location_id="Loc1", **overrides):
    """Create connector 1 of EVSE `Evse1`, with the primary keys that an OCPI push gives it."""
    location_id = derive_location_id("NL", "CPO", ocpi_location_id)
    evse_id = derive_evse_id(location_id, "Evse1")
    return ConnectorFactory(
        id=derive_connector_id(evse_id, "1"),
        evse__id=evse_id,
        evse__uid="Evse1",
        evse__location__id=location_id,
        evse__location__external_id=ocpi_location_id,
        **overrides,
    )


def build_charging_request(connector, **overrides):
    return {
        "type": "charge",
        "locationId": str(connector.evse.location_id),
        "connectorId": str(connector.id),
        "idempotencyKey": str(uuid4()),
    } | overrides


def build_parking_request(zone, **overrides):
    return {
        "type": "park",
        "locationId": str(zone.id),
        "licensePlate": "X-999-XX",
        "idempotencyKey": str(uuid4()),
    } | overrides


class UserApi:
    """Signs in for every call, because the tests move the clock past a token's lifetime."""

    def __init__(self, user):
        self._user = user

    def send_request(self, method, path, body=None):
        return create_signed_in_client(self._user).open(path, method=method, json=body)

    def start_charging(self, connector, **overrides):
        return self.send_request(
            "POST", "/sessions", build_charging_request(connector, **overrides)
        )

    def start_parking(self, zone, **overrides):
        return self.send_request("POST", "/sessions", build_parking_request(zone, **overrides))

    def stop_session(self, session_id):
        return self.send_request("POST", f"/sessions/{session_id}/stop")

    def set_end_time(self, session_id, ends_at):
        return self.send_request("PUT", f"/sessions/{session_id}/end-time", {"endsAt": ends_at})

    def get_session(self, session_id):
        return self.send_request("GET", f"/sessions/{session_id}").json

    def get_state(self, session_id):
        return self.get_session(session_id)["state"]

    def get_failure(self, session_id):
        return pick_fields(self.get_session(session_id), "state", "failedCommand", "failureReason")

    def list_sessions(self):
        return self.send_request("GET", "/sessions").json["items"]

    def list_open_session_ids(self):
        items = self.send_request("GET", "/sessions?open=true").json["items"]
        return [item["id"] for item in items]

    def list_transactions(self, *field_names):
        """Return the named fields of each transaction, as sorted tuples."""
        items = self.send_request("GET", "/transactions").json["items"]
        return sorted(pick_fields(item, *field_names) for item in items)

    def get_spent_cents(self, service):
        budgets = self.send_request("GET", "/me/budgets").json["items"]
        return next(budget["spentCents"] for budget in budgets if budget["service"] == service)


class ChargeOperatorApi:
    """Reports one charging session, which starts now, to the OCPI endpoints."""

    def __init__(self, operator, token_uid, token_type="RFID", session_id="Session1", **fields):
        self.client = create_operator_client(operator)
        self._session_id = session_id
        self._shared_fields = {
            "country_code": "NL",
            "party_id": operator.parties[0].party_id,
            "start_date_time": format_time_from_now(),
            "cdr_token": {"uid": token_uid, "type": token_type},
            "currency": "EUR",
        } | fields
        self.session_path = (
            f"/ocpi/2.2.1/sessions/NL/{self._shared_fields['party_id']}/{session_id}"
        )

    @classmethod
    def from_start_command(cls, operator, command, **fields):
        reference = {"authorization_reference": command["authorization_reference"]}
        return cls(operator, command["token"]["uid"], "APP_USER", **(reference | fields))

    def build_session(self, status, **overrides):
        return {
            **self._shared_fields,
            "id": self._session_id,
            "status": status,
            "kwh": 0,
            "location_id": "Loc1",
            "evse_uid": "Evse1",
            "connector_id": "1",
            "end_date_time": format_time_from_now() if status == "COMPLETED" else None,
            "last_updated": format_time_from_now(),
            **overrides,
        }

    def build_cdr(self, **overrides):
        return {
            **self._shared_fields,
            "id": "Cdr1",
            "session_id": self._session_id,
            "end_date_time": format_time_from_now(),
            "cdr_location": {
                "id": "Loc1",
                "evse_uid": "Evse1",
                "connector_id": "1",
                "name": "Kantoor Zuid",
                "address": "Havenweg 4",
                "city": "Gent",
                "country": "BEL",
            },
            "total_cost": {"excl_vat": 10, "incl_vat": 12.1},
            "total_energy": 20,
            "last_updated": format_time_from_now(),
            **overrides,
        }

    def build_credit_cdr(self, **overrides):
        credit_fields = {
            "id": "Cdr1-C",
            "credit": True,
            "credit_reference_id": "Cdr1",
            "total_cost": {"excl_vat": -10, "incl_vat": -12.1},
        }
        return self.build_cdr(**(credit_fields | overrides))

    def push_session(self, status, **overrides):
        self.push_document("PUT", self.session_path, self.build_session(status, **overrides))

    def patch_session(self, **changes):
        body = {"last_updated": format_time_from_now()} | changes
        self.push_document("PATCH", self.session_path, body)

    def push_cdr(self, **overrides):
        self.push_document("POST", "/ocpi/2.2.1/cdrs", self.build_cdr(**overrides))

    def push_credit_cdr(self, **overrides):
        self.push_cdr(**self.build_credit_cdr(**overrides))

    def push_command_result(self, command, result):
        self.push_document("POST", urlsplit(command["response_url"]).path, {"result": result})

    def push_document(self, method, path, document):
        envelope = self.client.open(path, method=method, json=document).json
        assert envelope["status_code"] == 1000, envelope


def list_start_commands(clients):
    return clients.ocpi.get_bodies("POST", "/commands/START_SESSION")


def list_stop_commands(clients):
    return clients.ocpi.get_bodies("POST", "/commands/STOP_SESSION")
