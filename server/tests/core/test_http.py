import pytest


def test_unknown_path_uses_the_error_format(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "This item could not be found."}


def test_unsupported_method_lists_the_allowed_ones(anonymous_client):
    response = anonymous_client.get("/auth/login")

    assert (response.status_code, set(response.allow)) == (405, {"OPTIONS", "POST"})


def test_invalid_input_names_each_field(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"email": "sanne"})

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")
    assert list(response.json["fieldErrors"]) == ["email", "password"]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b'{"name": "\xff"}', id="invalid UTF-8"),
        pytest.param(rb'{"name": "a\u0000b"}', id="NUL"),
        pytest.param(rb'{"name": "\ud800"}', id="lone surrogate"),
        pytest.param(b'{"name": NaN}', id="NaN"),
        pytest.param(b'{"name": -1e999}', id="float overflow"),
        pytest.param(b'{"name": ' + b"9" * 50_000 + b"}", id="huge number"),
        pytest.param(b"[" * 20_000 + b"]" * 20_000, id="deep nesting"),
    ],
)
def test_malformed_json_returns_400(client, body):
    response = client.patch("/me", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "malformed_request")


def test_text_that_only_spells_the_nul_escape_is_accepted(client):
    assert client.patch("/me", json={"name": r"\u0000"}).json["name"] == r"\u0000"


def test_nul_in_the_query_string_returns_400(client):
    assert client.get("/me?search=%00").status_code == 400


def test_body_over_64_kb_returns_413(client):
    response = client.patch("/me", json={"name": "a" * 70_000})

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(("padding_size", "expected_status"), [(60_000, 200), (70_000, 413)])
def test_chunked_body_has_the_same_limit(client, padding_size, expected_status):
    response = client.patch(
        "/me",
        data='{"name": "Sanne"}' + " " * padding_size,
        content_type="application/json",
        environ_overrides={"HTTP_TRANSFER_ENCODING": "chunked", "wsgi.input_terminated": True},
    )

    assert response.status_code == expected_status


def test_replies_must_not_be_cached(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"


def test_request_log_has_the_route_but_not_the_query_string(anonymous_client, caplog):
    anonymous_client.get("/sign-in?code=secret-code")

    assert "'route': '/sign-in'" in caplog.text
    assert "secret-code" not in caplog.text


def test_health_answers_a_head_request(anonymous_client):
    assert anonymous_client.head("/health").status_code == 204


def test_readiness_reports_redis(anonymous_client):
    assert anonymous_client.get("/ready").json == {"isRedisReachable": True}
