from datetime import timedelta

from ritpas.core.clock import get_current_time
from tests.factories.accounts import PasswordUserFactory, UserFactory
from tests.support.api_client import build_bearer_header, create_signed_in_client


def test_sign_in_returns_a_working_access_token(user, sign_in, anonymous_client):
    access_token = sign_in().json["accessToken"]

    response = anonymous_client.get("/me", headers=build_bearer_header(access_token))

    assert response.json["email"] == "sanne@voorbeeld.example"


def test_sign_in_ignores_case_and_surrounding_spaces_in_the_address(user, sign_in):
    assert sign_in(email=" Sanne@Voorbeeld.EXAMPLE ").status_code == 200


def test_sign_in_returns_401_for_a_wrong_password(user, sign_in):
    response = sign_in(password="wrong")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_unknown_address_gets_the_same_reply_as_a_wrong_password(user, sign_in):
    assert sign_in(email="nobody@voorbeeld.example").json == sign_in(password="wrong").json


def test_account_without_a_password_cannot_sign_in_with_one(sign_in):
    assert sign_in(email=UserFactory().email).json["code"] == "invalid_credentials"


def test_sign_in_returns_403_for_a_deactivated_account(sign_in):
    PasswordUserFactory(deactivated_at=get_current_time())

    response = sign_in()

    assert (response.status_code, response.json["code"]) == (403, "account_deactivated")


def test_wrong_password_does_not_reveal_a_deactivated_account(sign_in):
    PasswordUserFactory(deactivated_at=get_current_time())

    assert sign_in(password="wrong").json["code"] == "invalid_credentials"


def test_access_token_expires_after_15_minutes(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert client.get("/me").status_code == 401


def test_sign_out_revokes_the_access_token(client):
    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(user, client):
    other_device = create_signed_in_client(user)

    client.post("/auth/logout")

    assert other_device.get("/me").status_code == 200
