from datetime import timedelta

import pytest
from sqlalchemy import select, text

from ritpas.accounts.models import MagicLink
from ritpas.accounts.queries import find_user_by_email
from ritpas.accounts.tasks import delete_expired_credentials
from ritpas.core.clock import get_current_time
from ritpas.core.database import db
from tests.factories.accounts import UserFactory
from tests.support.api_client import build_bearer_header
from tests.support.concurrency import run_concurrently
from tests.support.outbox import deliver_outbox


def test_code_signs_in_the_existing_account(user, request_code, redeem_code, anonymous_client):
    access_token = redeem_code(request_code("SANNE@voorbeeld.example ")).json["accessToken"]

    response = anonymous_client.get("/me", headers=build_bearer_header(access_token))

    assert response.json["id"] == str(user.id)


def test_requesting_a_link_creates_no_account(request_code):
    request_code("new@voorbeeld.example")

    assert find_user_by_email("new@voorbeeld.example") is None


def test_redemption_creates_an_unlinked_account_in_the_phone_language(request_code, redeem_code):
    redeem_code(request_code("new@voorbeeld.example", locale="en"))

    new_user = find_user_by_email("new@voorbeeld.example")

    assert (new_user.company_id, new_user.locale) == (None, "en")


@pytest.mark.parametrize("email", ["sanne@voorbeeld.example", "nobody@voorbeeld.example"])
def test_reply_is_empty_for_known_and_unknown_addresses(user, anonymous_client, email):
    response = anonymous_client.post("/auth/magic", json={"email": email})

    assert (response.status_code, response.data) == (204, b"")


def test_code_works_once(request_code, redeem_code):
    code = request_code()
    redeem_code(code)

    assert redeem_code(code).json["code"] == "invalid_magic_link"


def test_two_concurrent_redemptions_yield_one_sign_in(request_code, redeem_code):
    code = request_code()

    responses = run_concurrently([lambda: redeem_code(code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (11, 422)])
def test_code_is_valid_for_10_minutes(
    request_code, redeem_code, time_machine, age_minutes, expected_status
):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    assert redeem_code(code).status_code == expected_status


@pytest.mark.parametrize("table_name", ["magic_links", "outbox_messages"])
def test_code_is_not_stored(request_code, table_name):
    code = request_code()

    row_text = db.session.scalar(text(f"SELECT {table_name}::text FROM {table_name}"))

    assert code not in row_text


def test_email_uses_the_language_of_the_account(request_code, clients):
    request_code(UserFactory(locale="en").email, locale="nl")

    assert clients.mail.sent_emails[0].subject == "Your Ritpas sign-in link"


def test_name_stays_text_in_the_email(request_code, clients):
    request_code(UserFactory(name="<b>Sanne</b>").email)

    assert "Hallo &lt;b&gt;Sanne&lt;/b&gt;," in clients.mail.sent_emails[0].html


def test_email_is_sent_once_the_mail_server_is_back(anonymous_client, clients, time_machine):
    clients.mail.is_down = True
    anonymous_client.post("/auth/magic", json={"email": "sanne@voorbeeld.example"})
    deliver_outbox()

    clients.mail.is_down = False
    time_machine.move_to(get_current_time() + timedelta(seconds=3))
    deliver_outbox()

    assert len(clients.mail.sent_emails) == 1


def test_expired_links_are_deleted(request_code, time_machine):
    request_code()
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    delete_expired_credentials()

    assert db.session.scalars(select(MagicLink)).all() == []
