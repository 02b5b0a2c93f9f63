from uuid import uuid4

import pytest

from tests.factories.charge_tokens import RequestedTokenFactory, ShippedTokenFactory


@pytest.fixture
def ship_token(run_command):
    return lambda token_id, uid="04:a1:b2:c3": run_command(
        "charge-tokens", "ship", str(token_id), "--uid", uid, "--printed-number", "NL-RIT-100450"
    )


def activate_token(client, printed_number):
    return client.post("/charge-token/activate", json={"printedNumber": printed_number})


def test_shipment_is_visible_without_the_printed_number(client, user, ship_token):
    ship_token(RequestedTokenFactory(user=user).id)

    token = client.get("/charge-token").json

    assert (token["state"], token["printedNumber"]) == ("shipped", None)
    assert token["shippedAt"] is not None


def test_shipment_normalizes_the_uid(ship_token):
    token = RequestedTokenFactory()

    ship_token(token.id, uid="04:a1:b2:c3")

    assert token.uid == "04A1B2C3"


def test_shipment_reaches_the_open_app(user, ship_token, realtime):
    ship_token(RequestedTokenFactory(user=user).id)

    assert realtime.get_invalidated_tags(user.id) == {"ChargeToken"}


def test_ship_refuses_an_unknown_token(ship_token):
    assert "No charge token has token_id=" in ship_token(uuid4()).stderr


def test_ship_refuses_a_token_that_has_been_shipped(ship_token):
    assert "has state=shipped" in ship_token(ShippedTokenFactory().id).stderr


def test_ship_refuses_a_uid_that_is_in_use(ship_token):
    ShippedTokenFactory(uid="04A1B2C3")

    assert "already in use" in ship_token(RequestedTokenFactory().id).stderr


def test_ship_refuses_a_malformed_uid(ship_token):
    assert "hexadecimal" in ship_token(RequestedTokenFactory().id, uid="04A1B").stderr


@pytest.mark.parametrize(
    "typed_number", ["NL-RIT-100450", " nl rit 100 450 ", "nlrit100450", "NL-R1T-1OO45o"]
)
def test_activation_accepts_the_number_as_typed(client, user, typed_number):
    ShippedTokenFactory(user=user, printed_number="NL-RIT-100450")

    token = activate_token(client, typed_number).json

    assert (token["state"], token["printedNumber"]) == ("active", "NL-RIT-100450")


def test_activation_refuses_the_number_of_another_users_token(client, user):
    token = ShippedTokenFactory(user=user)

    response = activate_token(client, ShippedTokenFactory().printed_number)

    assert (response.status_code, response.json["code"]) == (422, "incorrect_token_number")
    assert token.state == "shipped"


def test_activation_is_refused_before_shipment(client, user):
    RequestedTokenFactory(user=user)

    assert activate_token(client, "NL-RIT-100450").json["code"] == "charge_token_not_shipped"


def test_repeated_activation_returns_the_same_token(client, user):
    printed_number = ShippedTokenFactory(user=user).printed_number
    first_response = activate_token(client, printed_number)

    assert activate_token(client, printed_number).json == first_response.json


def test_activation_is_rate_limited_after_ten_incorrect_numbers(client, user):
    ShippedTokenFactory(user=user)

    statuses = [activate_token(client, "incorrect").status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]
