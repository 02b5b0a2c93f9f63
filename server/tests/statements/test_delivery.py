from datetime import timedelta

import pytest

from ritpas.memberships.service import deactivate_user
from ritpas.statements.tasks import delete_expired_statements
from tests.factories.claims import create_approved_claim, create_rejected_claim
from tests.support.concurrency import run_concurrently
from tests.support.outbox import deliver_outbox


def request_statement(client, period="2027-01"):
    return client.post("/statements", json={"period": period})


@pytest.mark.parametrize(
    ("period", "expected_code"),
    [
        ("2027-02", "statement_period_in_future"),
        ("2027-Q2", "statement_period_in_future"),
        ("2026-13", "invalid_input"),
        ("2026-Q5", "invalid_input"),
        ("0000-01", "invalid_input"),
    ],
)
def test_invalid_period_is_refused(client, period, expected_code):
    assert request_statement(client, period).json["code"] == expected_code


def test_link_is_sent_to_the_user_in_their_language(user, clients, request_link):
    request_link("2026-Q4")

    [email] = clients.mail.sent_emails
    assert (email.recipient, email.subject) == (user.email, "Je Ritpas-overzicht: 4e kwartaal 2026")


def test_double_tap_sends_one_email(client, clients):
    run_concurrently([lambda: request_statement(client)] * 2)

    deliver_outbox()

    assert len(clients.mail.sent_emails) == 1


def test_link_is_sent_after_a_mail_outage(client, clients, anonymous_client, time_machine):
    clients.mail.is_down = True
    request_statement(client)
    deliver_outbox()
    clients.mail.is_down = False
    time_machine.shift(timedelta(minutes=1))

    deliver_outbox()

    assert anonymous_client.get(clients.mail.get_last_url()).status_code == 200


def test_link_downloads_a_named_archive_more_than_once(anonymous_client, request_link):
    link = request_link()
    anonymous_client.get(link)

    disposition = anonymous_client.get(link).headers["Content-Disposition"]

    assert disposition == 'attachment; filename="ritpas-overzicht-2027-01.zip"'


def test_archive_has_the_receipts_of_the_listed_claims(user, client, download_archive):
    create_rejected_claim(user)
    claim = create_approved_claim(user)

    archive = download_archive()

    assert archive.namelist() == [
        "ritpas-overzicht-2027-01.pdf",
        "ritpas-overzicht-2027-01.csv",
        "bonnen/bon-001.jpg",
    ]
    assert archive.read("bonnen/bon-001.jpg") == client.get(claim.receipt_uri).data


def test_link_expires_after_7_days(anonymous_client, request_link, time_machine):
    link = request_link()
    time_machine.shift(timedelta(days=7, minutes=1))

    response = anonymous_client.get(link)

    assert response.status_code == 404
    assert "Deze link is verlopen" in response.text


@pytest.mark.parametrize("query_string", ["", "token=", "token=unknown"])
def test_download_requires_the_token(anonymous_client, request_link, query_string):
    request_link()

    assert anonymous_client.get(f"/statements/download?{query_string}").status_code == 404


def test_deactivation_disables_the_link(user, anonymous_client, request_link):
    link = request_link()

    deactivate_user(user)

    assert anonymous_client.get(link).status_code == 404


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 1), (8, 0)])
def test_expired_archive_is_deleted(
    clients, request_link, time_machine, age_days, expected_file_count
):
    request_link()
    time_machine.shift(timedelta(days=age_days))

    delete_expired_statements()

    assert len(clients.file_storage.list_paths()) == expected_file_count
