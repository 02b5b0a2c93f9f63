"""Bad input on every OCPI and issuer route, sent with valid credentials."""

import json
from functools import partial
from io import BytesIO
from uuid import UUID, uuid4

import pytest

from tests.factories.cards import CardFactory
from tests.factories.charge_tokens import ActiveTokenFactory
from tests.factories.ocpi_documents import build_connector, build_evse, build_location, build_tariff
from tests.factories.operators import OperatorFactory, create_operator_client
from tests.fakes.ocpi import OPERATOR_URL
from tests.sessions.support import ChargeOperatorApi, format_time_from_now
from tests.support.card_issuer import CardPayment, build_signature_headers
from tests.support.ocpi_locations import CONNECTOR_URL, EVSE_URL, LOCATION_URL, TARIFF_URL
from tests.support.routes import list_routes

CARD_ID = "card_1"
TOKEN_UID = "04A1B2C3"
SESSION_URL = "/ocpi/2.2.1/sessions/NL/CPO/Session1"
PLACEHOLDER = "<bad value>"

# JSON text that no route accepts, in any field.
UNREADABLE_VALUES = {
    "NUL": r'"a\u0000b"',
    "float overflow": "1e999",
    "5,000 digits": "9" * 5000,
    "deep nesting": "[" * 5000 + "]" * 5000,
}
# Valid JSON, which each field must either store or refuse.
EXTREME_VALUES = ("1e308", "-" + "9" * 400, '"1e999"', "[" * 150 + "]" * 150)


def build_session(operator):
    dimensions = [{"type": name, "volume": 50} for name in ("POWER", "STATE_OF_CHARGE")]
    return ChargeOperatorApi(operator, TOKEN_UID).build_session(
        "ACTIVE",
        total_cost={"excl_vat": 10, "incl_vat": 12.1},
        charging_periods=[{"start_date_time": format_time_from_now(), "dimensions": dimensions}],
    )


def build_cdr(operator):
    return ChargeOperatorApi(operator, TOKEN_UID, session_id=uuid4().hex).build_cdr(id=uuid4().hex)


def build_credentials(_operator):
    roles = [{"role": "CPO", "country_code": "NL", "party_id": "CPO"}]
    return {"token": "peer-token", "url": f"{OPERATOR_URL}/versions", "roles": roles}


def build_clearing(_operator):
    purchase = {"vat_cents": 174, "litres": 5.1, "kwh": 20}
    return CardPayment(CARD_ID).build_event("transaction.cleared", 1000, purchase=purchase)


def build_newest_version(build_document, _operator):
    return build_document(last_updated=format_time_from_now())


BODY_BUILDER_BY_REQUEST = {
    "POST /webhooks/card-issuer/authorizations": lambda _: CardPayment(CARD_ID).build_request(1000),
    "POST /webhooks/card-issuer/events": build_clearing,
    "POST /ocpi/2.2.1/cdrs": build_cdr,
    f"POST /ocpi/2.2.1/commands/STOP_SESSION/{UUID(int=1)}": lambda _: {"result": "ACCEPTED"},
    "POST /ocpi/2.2.1/credentials": build_credentials,
    "PUT /ocpi/2.2.1/credentials": build_credentials,
    f"POST /ocpi/2.2.1/tokens/{TOKEN_UID}/authorize": lambda _: {
        "location_id": "L1",
        "evse_uids": ["E1"],
    },
    **{
        f"{method} {url}": build_body
        for method in ("PUT", "PATCH")
        for url, build_body in {
            LOCATION_URL: partial(build_newest_version, build_location),
            EVSE_URL: partial(build_newest_version, build_evse),
            CONNECTOR_URL: partial(build_newest_version, build_connector),
            TARIFF_URL: partial(build_newest_version, build_tariff),
            SESSION_URL: build_session,
        }.items()
    },
}


def insert_placeholders(document):
    """Yield one copy of `document` per value in it, with PLACEHOLDER instead of that value."""
    yield PLACEHOLDER
    if isinstance(document, dict):
        yield document | {"unknown_field": PLACEHOLDER}
        for key, value in document.items():
            yield from (document | {key: variant} for variant in insert_placeholders(value))
    elif isinstance(document, list):
        for index, value in enumerate(document):
            for variant in insert_placeholders(value):
                yield [*document[:index], variant, *document[index + 1 :]]


def encode_body(document, json_value):
    return json.dumps(document).replace(json.dumps(PLACEHOLDER), json_value)


def list_webhook_routes():
    return {route for route in list_routes() if " /ocpi/" in route or " /webhooks/" in route}


@pytest.fixture
def operator(user):
    CardFactory(user=user, issuer_card_id=CARD_ID)
    ActiveTokenFactory(user=user, uid=TOKEN_UID)
    operator = OperatorFactory()
    for url in (TARIFF_URL, LOCATION_URL, SESSION_URL):
        document = BODY_BUILDER_BY_REQUEST[f"PUT {url}"](operator)
        ChargeOperatorApi(operator, TOKEN_UID).push_document("PUT", url, document)
    return operator


@pytest.fixture(params=BODY_BUILDER_BY_REQUEST)
def request_line(request):
    return request.param


@pytest.fixture
def build_body(request_line, operator):
    return partial(BODY_BUILDER_BY_REQUEST[request_line], operator)


@pytest.fixture
def send_body(request_line, operator):
    is_registration = request_line == "POST /ocpi/2.2.1/credentials"
    caller = OperatorFactory(registered_at=None) if is_registration else operator
    client = create_operator_client(caller)
    method, url = request_line.split()

    def send_body(body, **options):
        return client.open(
            url,
            method=method,
            input_stream=BytesIO(body.encode()),
            content_type="application/json",
            headers=build_signature_headers(body),
            **options,
        )

    return send_body


def test_every_route_with_a_body_is_covered(app):
    match_url = partial(app.url_map.bind("").match, return_rule=True)
    covered_routes = {
        f"{method} {match_url(url, method)[0].rule}"
        for method, url in map(str.split, BODY_BUILDER_BY_REQUEST)
    }

    assert all(
        route.startswith(("GET", "DELETE")) for route in list_webhook_routes() - covered_routes
    )


def test_unreadable_value_returns_400(build_body, send_body):
    document = build_body() | {"unknown_field": PLACEHOLDER}

    status_by_name = {
        name: send_body(encode_body(document, json_value)).status_code
        for name, json_value in UNREADABLE_VALUES.items()
    }

    assert status_by_name == dict.fromkeys(UNREADABLE_VALUES, 400)


def test_extreme_value_in_any_field_causes_no_server_error(build_body, send_body):
    field_count = len(list(insert_placeholders(build_body())))
    # Each body is built anew, because a repeated ID or an old timestamp skips the processing.
    bodies = (
        encode_body(list(insert_placeholders(build_body()))[index], json_value)
        for index in range(field_count)
        for json_value in EXTREME_VALUES
    )

    assert [body for body in bodies if send_body(body).status_code >= 500] == []


@pytest.mark.parametrize(
    "environ",
    [
        pytest.param({}, id="Content-Length"),
        pytest.param(
            {"HTTP_TRANSFER_ENCODING": "chunked", "wsgi.input_terminated": True}, id="chunked"
        ),
    ],
)
def test_oversized_body_returns_413(build_body, send_body, environ):
    body = json.dumps(build_body()) + " " * 3_000_000

    assert send_body(body, environ_overrides=environ).status_code == 413


@pytest.mark.parametrize("value", ["%00", "1e999", "-1", "9" * 400])
def test_bad_value_in_a_url_causes_no_server_error(operator, value):
    client = create_operator_client(operator)
    object_urls = (LOCATION_URL, EVSE_URL, CONNECTOR_URL, TARIFF_URL, SESSION_URL)
    urls = [
        *(f"{url.rpartition('/')[0]}/{value}" for url in object_urls),
        *(f"/ocpi/2.2.1/tokens?{name}={value}" for name in ("offset", "limit", "date_from")),
        f"/ocpi/2.2.1/tokens/{value}/authorize?type={value}",
        f"/ocpi/2.2.1/cdrs/{value}",
    ]

    failed_requests = [
        (method, url)
        for url in urls
        for method in ("GET", "POST", "DELETE")
        if client.open(url, method=method).status_code >= 500
    ]

    assert failed_requests == []
