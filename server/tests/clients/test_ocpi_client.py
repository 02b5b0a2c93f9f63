import httpx
import pytest

from ritpas.clients.ocpi import MAX_RESPONSE_BYTES, OcpiAuthorization, OcpiRequestError

AUTHORIZATION = OcpiAuthorization("secret", is_base64_encoded=True)
URL = "https://operator.test/locations"


def list_pages(clients):
    return list(clients.ocpi.iterate_pages(AUTHORIZATION, URL, {}))


@pytest.mark.parametrize(
    ("is_base64_encoded", "expected_header"), [(True, "Token c2VjcmV0"), (False, "Token secret")]
)
def test_request_encodes_the_token_as_configured(clients, is_base64_encoded, expected_header):
    clients.ocpi.send_request(OcpiAuthorization("secret", is_base64_encoded), "GET", URL)

    assert clients.ocpi.requests[0].headers["Authorization"] == expected_header


def test_request_with_recipient_has_routing_headers(clients):
    clients.ocpi.send_request(AUTHORIZATION, "GET", URL, recipient=("BE", "CPO"))

    headers = clients.ocpi.requests[0].headers
    assert (headers["OCPI-to-country-code"], headers["OCPI-from-party-id"]) == ("BE", "RIT")


def test_error_status_in_an_http_200_raises(clients):
    clients.ocpi.set_response("GET", "/locations", status_code=2001)

    with pytest.raises(OcpiRequestError) as error:
        list_pages(clients)

    assert (error.value.http_status, error.value.status_code) == (200, 2001)


def test_unreachable_peer_raises_without_status(clients):
    clients.ocpi.is_down = True

    with pytest.raises(OcpiRequestError) as error:
        list_pages(clients)

    assert error.value.http_status is None


@pytest.mark.parametrize(
    ("byte_count", "expected_message"),
    [(10, "without an envelope"), (MAX_RESPONSE_BYTES + 1, "exceeds MAX_RESPONSE_BYTES")],
)
def test_unusable_body_raises(clients, byte_count, expected_message):
    response = httpx.Response(200, content=b"x" * byte_count)
    clients.ocpi.set_handler("GET", "/locations", lambda _request: response)

    with pytest.raises(OcpiRequestError, match=expected_message):
        list_pages(clients)


def test_pages_follow_the_link_header(clients):
    clients.ocpi.objects_by_module["locations"] = [1, 2, 3, 4, 5]

    assert list_pages(clients) == [[1, 2], [3, 4], [5]]


@pytest.mark.parametrize(
    "next_url",
    ["https://other.test/locations", "http://operator.test/locations", f"{URL}?limit=500"],
)
def test_link_to_another_origin_or_the_same_page_is_not_followed(clients, next_url):
    headers = {"Link": f'<{next_url}>; rel="next"'}
    clients.ocpi.set_response("GET", "/locations", [1], headers=headers)

    with pytest.raises(OcpiRequestError, match="the Link header points to"):
        list_pages(clients)

    assert len(clients.ocpi.requests) == 1


def test_nul_characters_are_dropped(clients):
    clients.ocpi.objects_by_module["locations"] = ["a\0b", r"\u0000"]

    assert list_pages(clients) == [["ab", r"\u0000"]]
