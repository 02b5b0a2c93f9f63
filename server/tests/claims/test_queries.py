from datetime import UTC, datetime

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.claims import (
    create_approved_claim,
    create_draft_claim,
    create_rejected_claim,
    create_submitted_claim,
)
from tests.factories.transactions import TransactionFactory
from tests.support.database import record_queries

CURRENT_TIME = datetime(2027, 1, 10, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(CURRENT_TIME, tick=True)


def check_duplicate(client, date="2027-01-10"):
    return client.get(f"/claims/duplicate-check?amountCents=1250&date={date}").json


def test_pages_follow_the_receipt_date(user, client):
    for date in ["2027-01-02", "2027-01-09", "2026-12-30"]:
        create_draft_claim(user, date=date)

    first_page = client.get("/claims?limit=2").json
    second_page = client.get(f"/claims?limit=2&cursor={first_page['nextCursor']}").json

    dates = [claim["date"] for claim in first_page["items"] + second_page["items"]]
    assert dates == ["2027-01-09", "2027-01-02", "2026-12-30"]
    assert second_page["nextCursor"] is None


def test_list_filters_by_several_statuses(user, client):
    create_draft_claim(user)
    create_submitted_claim(user)
    create_rejected_claim(user)

    claims = client.get("/claims?status=submitted&status=rejected").json["items"]

    assert [claim["status"] for claim in claims] == ["rejected", "submitted"]


def test_list_executes_two_queries(user, client):
    for _ in range(3):
        create_submitted_claim(user)

    with record_queries() as statements:
        client.get("/claims")

    assert len(statements) == 2


def test_list_omits_the_claims_of_a_colleague(user, client):
    create_submitted_claim(UserFactory(company=user.company))

    assert client.get("/claims").json["items"] == []


def test_claim_of_a_colleague_is_not_found(user, client):
    claim = create_submitted_claim(UserFactory(company=user.company))

    assert client.get(f"/claims/{claim.id}").status_code == 404


def test_claim_of_a_colleague_is_not_a_duplicate(user, client):
    create_submitted_claim(UserFactory(company=user.company))

    assert check_duplicate(client)["duplicateOf"] is None


def test_cursor_of_another_user_reveals_nothing_of_that_claim(user, client):
    create_submitted_claim(user, date="2027-01-02")
    other_claim = create_submitted_claim(UserFactory(), date="2027-01-09")

    assert client.get(f"/claims?cursor={other_claim.id}").json["items"] == []


def test_totals_cover_open_claims_and_approvals_of_this_month(user, client, time_machine):
    time_machine.move_to(datetime(2026, 12, 20, tzinfo=UTC))
    create_submitted_claim(user, amountCents=1)
    create_approved_claim(user, amountCents=20)
    time_machine.move_to(CURRENT_TIME)
    create_submitted_claim(user, amountCents=300)
    create_approved_claim(user, amountCents=4000)
    create_rejected_claim(user, amountCents=5000)

    totals = client.get("/claims/totals").json

    assert totals == {
        "awaitingApprovalCents": 301,
        "approvedCents": 4000,
        "periodStart": "2027-01-01",
    }


def test_submitted_claim_is_a_duplicate_on_its_date_only(user, client):
    create_submitted_claim(user, date="2027-01-08")

    assert check_duplicate(client, "2027-01-08")["duplicateOf"] == "claim"
    assert check_duplicate(client, "2027-01-10")["duplicateOf"] is None


def test_card_payment_is_a_duplicate_on_its_amsterdam_date(user, client):
    payment_time = datetime(2026, 12, 31, 23, 30, tzinfo=UTC)
    TransactionFactory(user_id=user.id, amount_cents=1250, occurred_at=payment_time)

    result = check_duplicate(client, "2027-01-01")

    assert result == {"duplicateOf": "payment", "merchantName": "Tankpunt De Lucht"}


def test_declined_payment_and_rejected_claim_are_not_duplicates(user, client):
    TransactionFactory(user_id=user.id, amount_cents=1250, status="declined")
    create_rejected_claim(user)

    assert check_duplicate(client)["duplicateOf"] is None
