import httpx
import pytest


@pytest.mark.parametrize(
    ("properties", "expected_values"),
    [
        (
            {"name": "Best", "osm_key": "place", "state": "Noord-Brabant", "countrycode": "NL"},
            ("Best", "Noord-Brabant", "city"),
        ),
        (
            {"street": "Markt", "housenumber": "12", "city": "Gent", "country": "België"},
            ("Markt 12", "Gent, België", "address"),
        ),
        (
            {"name": "Museum", "street": "Kade", "country": "Nederland", "countrycode": "NL"},
            ("Museum", "Kade", "poi"),
        ),
        ({"name": "Kade", "osm_key": "highway"}, ("Kade", None, "address")),
    ],
)
def test_result_is_labelled_from_the_available_properties(
    client, clients, properties, expected_values
):
    clients.photon.add_feature(**properties)

    [item] = client.get("/geo/search?q=test").json["items"]

    assert (item["name"], item["description"], item["category"]) == expected_values


def test_duplicate_and_unnamed_results_are_dropped(client, clients):
    clients.photon.add_feature(lat=51.1, lon=5.1, name="Kade")
    clients.photon.add_feature(lat=51.2, lon=5.2, name="Kade")
    clients.photon.add_feature()

    items = client.get("/geo/search?q=kade").json["items"]

    assert [(item["lat"], item["lon"]) for item in items] == [(51.1, 5.1)]


def test_search_without_results_returns_an_empty_list(client):
    assert client.get("/geo/search?q=xyz").json == {"items": []}


def test_geocoder_receives_the_query_as_text(client, clients):
    client.get("/geo/search", query_string={"q": " C&A limit=99 "})

    expected_params = {"q": "C&A limit=99", "limit": "15", "lang": "default"}
    assert dict(clients.photon.requests[0].url.params) == expected_params


def test_geocoder_receives_only_an_approximate_position(client, clients):
    client.get("/geo/search?q=markt&lat=52.087654&lon=5.106123")

    params = clients.photon.requests[0].url.params
    assert (params["lat"], params["lon"]) == ("52.09", "5.11")


@pytest.mark.parametrize("query", ["", "q=%20", "q=a&lat=52", "q=a&lat=nan&lon=5"])
def test_invalid_query_returns_422(client, query):
    assert client.get(f"/geo/search?{query}").status_code == 422


def test_unreachable_geocoder_returns_503(client, clients):
    clients.photon.is_down = True

    response = client.get("/geo/search?q=markt")

    assert (response.status_code, response.json["code"]) == (503, "search_unavailable")


def test_geocoder_error_is_logged_without_the_query(client, clients, caplog):
    clients.photon.error_response = httpx.Response(400, json={"message": "invalid: markt"})

    client.get("/geo/search?q=markt")

    assert "geocoder_unavailable" in caplog.text
    assert "markt" not in caplog.text
