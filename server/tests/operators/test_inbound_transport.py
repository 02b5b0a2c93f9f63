import base64

import pytest

from tests.factories.ocpi_documents import build_location
from tests.factories.operators import OperatorFactory, create_operator_client, get_inbound_token
from tests.support.ocpi_locations import LOCATION_URL


@pytest.fixture
def operator():
    return OperatorFactory()


def encode_base64(text):
    return base64.b64encode(text.encode()).decode()


@pytest.mark.parametrize("encode", [str, encode_base64, lambda token: encode_base64(f"{token}\n")])
def test_token_is_accepted_in_each_encoding(anonymous_client, operator, encode):
    headers = {"Authorization": f"Token {encode(get_inbound_token(operator))}"}

    assert anonymous_client.get("/ocpi/versions", headers=headers).json["status_code"] == 1000


@pytest.mark.parametrize("header", ["", "Token", "Token wrong", "Token /w==", "Token é"])
def test_invalid_token_returns_401(anonymous_client, operator, header):
    response = anonymous_client.get("/ocpi/versions", headers={"Authorization": header})

    assert (response.status_code, response.json["status_code"]) == (401, 2000)


def test_version_details_list_the_public_module_urls(operator):
    endpoints = create_operator_client(operator).get("/ocpi/2.2.1").json["data"]["endpoints"]

    expected_url = "https://api.ritpas.test/ocpi/2.2.1/locations"
    assert {"identifier": "locations", "role": "RECEIVER", "url": expected_url} in endpoints


def test_request_ids_are_echoed(operator):
    headers = {"X-Request-ID": "request-1", "X-Correlation-ID": "correlation-1"}

    response = create_operator_client(operator).get("/ocpi/versions", headers=headers)

    assert {name: response.headers[name] for name in headers} == headers


@pytest.mark.parametrize("method", ["GET", "PUT", "PATCH"])
def test_party_of_another_operator_returns_404(operator, method):
    create_operator_client(operator).put(LOCATION_URL, json=build_location())
    other_client = create_operator_client(OperatorFactory())

    assert other_client.open(LOCATION_URL, method=method, json=build_location()).status_code == 404


@pytest.mark.parametrize(
    "body",
    ["{", "[]", r'{"name": "\u0000"}', '{"a": NaN}', pytest.param("[" * 5000, id="deep nesting")],
)
def test_malformed_body_returns_400(operator, body):
    assert create_operator_client(operator).put(LOCATION_URL, data=body).status_code == 400


def test_oversized_body_returns_413(operator):
    response = create_operator_client(operator).put(LOCATION_URL, data=" " * 3_000_000)

    assert (response.status_code, response.json["status_code"]) == (413, 2000)


def test_credentials_url_may_end_with_a_slash(operator):
    client = create_operator_client(operator)

    assert client.get("/ocpi/2.2.1/credentials/").status_code == 200
