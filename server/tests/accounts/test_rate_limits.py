import pytest

from tests.factories.accounts import PasswordUserFactory

# Documentation addresses (RFC 5737), used only as header values.
OFFICE_HEADERS = {"X-Forwarded-For": "192.0.2.1"}
HOME_HEADERS = {"X-Forwarded-For": "192.0.2.2"}


@pytest.fixture
def exhausted_account_limit(user, sign_in):
    for _ in range(10):
        sign_in(password="wrong", headers=OFFICE_HEADERS)


@pytest.mark.usefixtures("exhausted_account_limit")
def test_account_limit_holds_for_any_spelling_and_ip_address(sign_in):
    assert sign_in(email="SANNE@voorbeeld.example ", headers=HOME_HEADERS).status_code == 429


@pytest.mark.usefixtures("exhausted_account_limit")
def test_429_says_when_to_retry(sign_in):
    response = sign_in()

    assert 0 < response.json["retryAfterSeconds"] <= 901
    assert response.headers["Retry-After"] == str(response.json["retryAfterSeconds"])


def test_100_failures_limit_only_their_own_ip_address(user, sign_in):
    for index in range(100):
        sign_in(email=f"nobody{index}@voorbeeld.example", headers=OFFICE_HEADERS)

    assert sign_in(headers=OFFICE_HEADERS).status_code == 429
    assert sign_in(headers=HOME_HEADERS).status_code == 200


def test_successful_sign_ins_from_one_office_do_not_count_as_failures(sign_in):
    emails = [PasswordUserFactory(email=f"d{index}@voorbeeld.example").email for index in range(3)]

    statuses = {sign_in(email, headers=OFFICE_HEADERS).status_code for email in emails * 35}

    assert statuses == {200}


def test_sixth_magic_link_to_one_address_is_refused(anonymous_client):
    body = {"email": "sanne@voorbeeld.example"}

    statuses = [anonymous_client.post("/auth/magic", json=body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_201st_magic_link_from_one_ip_address_is_refused(anonymous_client):
    bodies = [{"email": f"driver{index}@voorbeeld.example"} for index in range(201)]

    statuses = [anonymous_client.post("/auth/magic", json=body).status_code for body in bodies]

    assert statuses == [204] * 200 + [429]


@pytest.mark.usefixtures("exhausted_account_limit")
def test_oversized_body_does_not_reset_the_limits(sign_in):
    sign_in(password="a" * 70_000)

    assert sign_in().status_code == 429
