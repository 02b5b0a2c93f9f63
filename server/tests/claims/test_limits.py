from datetime import datetime, timedelta

import pytest

from ritpas.core.clock import BUSINESS_TIME_ZONE
from tests.factories.accounts import UserFactory
from tests.factories.claims import (
    build_claim_body,
    create_draft_claim,
    create_submitted_claim,
    upload_receipt,
)
from tests.support.api_client import create_signed_in_client
from tests.support.concurrency import run_concurrently


@pytest.mark.parametrize(
    ("amount_cents", "expected_status"),
    [(1, 201), (1_000_000, 201), (0, 422), (-1, 422), (1_000_001, 422), (12.5, 422), ("12", 422)],
)
def test_amount_is_whole_cents_from_1_to_1000000(client, amount_cents, expected_status):
    response = client.post("/claims", json=build_claim_body(amountCents=amount_cents))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("date", "expected_code"),
    [
        ("2027-01-10", None),
        ("2027-01-11", "claim_date_in_future"),
        ("2026-10-12", None),
        ("2026-10-11", "claim_date_too_old"),
    ],
    ids=["today", "tomorrow", "90 days ago", "91 days ago"],
)
def test_date_limits_follow_amsterdam_at_0030(user, time_machine, date, expected_code):
    time_machine.move_to(datetime(2027, 1, 10, 0, 30, tzinfo=BUSINESS_TIME_ZONE).timestamp())

    response = create_signed_in_client(user).post("/claims", json=build_claim_body(date=date))

    assert response.json.get("code") == expected_code


@pytest.mark.parametrize(
    ("field", "value"), [("category", "lunch"), ("note", "x" * 501), ("date", "10-01-2027")]
)
def test_invalid_field_is_named(client, field, value):
    response = client.post("/claims", json=build_claim_body(**{field: value}))

    assert list(response.json["fieldErrors"]) == [field]


def test_draft_that_has_become_too_old_cannot_be_submitted(user, time_machine):
    claim = create_draft_claim(user)
    time_machine.move_to(timedelta(days=92))

    response = upload_receipt(create_signed_in_client(user), claim.id)

    assert response.json["code"] == "claim_date_too_old"


def test_claim_is_refused_without_the_expense_service():
    client = create_signed_in_client(UserFactory(policy__limits={"fuel": 100}))

    response = client.post("/claims", json=build_claim_body())

    assert (response.status_code, response.json["code"]) == (403, "service_not_allowed")


def test_claim_is_refused_when_the_budget_is_exhausted(user, client):
    create_submitted_claim(user, amountCents=50_000)

    response = client.post("/claims", json=build_claim_body())

    assert (response.status_code, response.json["code"]) == (403, "budget_exhausted")


def test_concurrent_submissions_stop_at_the_budget(user, client, get_spent_cents):
    claim_ids = [create_draft_claim(user, amountCents=25_000).id for _ in range(6)]

    responses = run_concurrently(
        [lambda claim_id=claim_id: upload_receipt(client, claim_id) for claim_id in claim_ids]
    )

    assert sorted(response.status_code for response in responses) == [200] * 2 + [403] * 4
    assert get_spent_cents() == 50_000


def test_refused_submission_leaves_no_files(user, client, clients):
    claim = create_draft_claim(user)
    create_submitted_claim(user, amountCents=50_000)
    expected_paths = clients.file_storage.list_paths()

    upload_receipt(client, claim.id)

    assert clients.file_storage.list_paths() == expected_paths
