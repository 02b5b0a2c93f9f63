from urllib.parse import parse_qs, urlsplit

import pytest

from tests.factories.accounts import PASSWORD, PasswordUserFactory
from tests.support.outbox import deliver_outbox


@pytest.fixture
def user():
    return PasswordUserFactory()


@pytest.fixture
def sign_in(anonymous_client):
    def post_credentials(email="sanne@voorbeeld.example", password=PASSWORD, headers=None):
        body = {"email": email, "password": password}
        return anonymous_client.post("/auth/login", json=body, headers=headers)

    return post_credentials


@pytest.fixture
def request_code(anonymous_client, clients):
    """Request a magic link, and return the code from the e-mail."""

    def read_code(email="sanne@voorbeeld.example", **fields):
        anonymous_client.post("/auth/magic", json={"email": email, **fields})
        deliver_outbox()
        return parse_qs(urlsplit(clients.mail.get_last_url()).query)["code"][0]

    return read_code


@pytest.fixture
def redeem_code(app):
    return lambda code: app.test_client().post("/auth/magic/redeem", json={"code": code})
