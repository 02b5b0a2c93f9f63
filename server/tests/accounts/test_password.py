from datetime import timedelta
from functools import partial

import pytest

from ritpas.core.clock import get_current_time
from tests.factories.accounts import PASSWORD, UserFactory
from tests.support.api_client import build_bearer_header, create_signed_in_client
from tests.support.concurrency import run_concurrently

RESET_BODY = {"newPassword": "a brand new password"}
CHANGE_BODY = {"currentPassword": PASSWORD, **RESET_BODY}


@pytest.fixture
def reset_password(user, request_code, redeem_code, anonymous_client):
    access_token = redeem_code(request_code(purpose="reset_password")).json["accessToken"]
    headers = build_bearer_header(access_token)
    return lambda: anonymous_client.put("/me/password", json=RESET_BODY, headers=headers)


def test_new_password_replaces_the_old_one(client, sign_in):
    client.put("/me/password", json=CHANGE_BODY)

    assert sign_in(password="a brand new password").status_code == 200
    assert sign_in(password=PASSWORD).status_code == 401


def test_password_is_stored_as_an_argon2id_hash(user, client):
    client.put("/me/password", json=CHANGE_BODY)

    assert user.password_hash.startswith("$argon2id$")


def test_change_requires_the_current_password(client):
    assert client.put("/me/password", json=RESET_BODY).json["code"] == "incorrect_password"


def test_first_password_needs_no_current_one():
    client = create_signed_in_client(UserFactory())

    assert client.put("/me/password", json=RESET_BODY).status_code == 204


def test_password_of_nine_characters_is_refused(client):
    response = client.put("/me/password", json=CHANGE_BODY | {"newPassword": "123456789"})

    assert list(response.json["fieldErrors"]) == ["newPassword"]


def test_change_revokes_only_the_other_devices(user, client):
    other_device = create_signed_in_client(user)

    client.put("/me/password", json=CHANGE_BODY)

    assert other_device.get("/me").status_code == 401
    assert client.get("/me").status_code == 200


def test_one_of_two_concurrent_changes_succeeds(user, client):
    devices = [client, create_signed_in_client(user)]

    responses = run_concurrently(
        [partial(device.put, "/me/password", json=CHANGE_BODY) for device in devices]
    )

    assert sorted(response.status_code for response in responses) == [204, 401]


def test_change_revokes_unused_links(client, request_code, redeem_code):
    code = request_code()

    client.put("/me/password", json=CHANGE_BODY)

    assert redeem_code(code).status_code == 422


def test_reset_link_allows_one_change_without_the_current_password(reset_password):
    assert [reset_password().status_code, reset_password().status_code] == [204, 422]


def test_reset_permission_expires_after_15_minutes(reset_password, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=15, seconds=1), tick=False)

    assert reset_password().json["code"] == "incorrect_password"
