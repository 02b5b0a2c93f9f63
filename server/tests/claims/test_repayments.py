import json

import pytest

from ritpas.claims.repayments import create_repayment_batch
from ritpas.memberships.service import delete_account
from tests.factories.claims import (
    create_approved_claim,
    create_draft_claim,
    create_rejected_claim,
    create_submitted_claim,
)
from tests.support.concurrency import run_concurrently


def parse_json_lines(result):
    return [json.loads(line) for line in result.stdout.splitlines()]


@pytest.fixture
def export_amounts(run_command):
    def export_and_parse(batch_name):
        result = run_command("claims", "export-repayments", batch_name)
        return [record["amountCents"] for record in parse_json_lines(result)]

    return export_and_parse


def test_export_names_the_driver_the_company_and_the_amount(user, run_command):
    claim = create_approved_claim(user)

    [record] = parse_json_lines(run_command("claims", "export-repayments", "week-1"))

    assert record == {
        "claimId": str(claim.id),
        "amountCents": 1250,
        "date": claim.date.isoformat(),
        "userId": str(user.id),
        "name": "Sanne Visser",
        "email": user.email,
        "companyId": str(user.company_id),
        "companyName": user.company.name,
    }


def test_only_approved_claims_are_exported(user, export_amounts):
    create_draft_claim(user)
    create_submitted_claim(user)
    create_rejected_claim(user)

    assert export_amounts("week-1") == []


def test_next_batch_omits_the_claims_of_earlier_batches(user, export_amounts):
    create_approved_claim(user, amountCents=100)
    export_amounts("week-1")
    create_approved_claim(user, amountCents=200)

    assert export_amounts("week-2") == [200]


def test_repeated_export_prints_the_same_claims(user, export_amounts):
    create_approved_claim(user, amountCents=100)
    export_amounts("week-1")
    create_approved_claim(user, amountCents=200)

    assert export_amounts("week-1") == [100]


def test_repeated_export_warns_against_a_second_transfer(run_command):
    run_command("claims", "export-repayments", "week-1")

    result = run_command("claims", "export-repayments", "week-1")

    assert "was exported before" in result.stderr


def test_concurrent_batches_contain_each_claim_once(user, export_amounts):
    for amount_cents in [100, 200, 300]:
        create_approved_claim(user, amountCents=amount_cents)
    batch_names = [f"batch-{index}" for index in range(6)]

    run_concurrently([lambda name=name: create_repayment_batch(name) for name in batch_names])

    amounts = [amount for name in batch_names for amount in export_amounts(name)]
    assert sorted(amounts) == [100, 200, 300]


def test_claim_of_a_deleted_account_is_still_exported(user, export_amounts):
    create_approved_claim(user)
    delete_account(user)

    assert export_amounts("week-1") == [1250]


def test_batches_are_listed_with_their_totals(user, export_amounts, run_command):
    create_approved_claim(user, amountCents=100)
    create_approved_claim(user, amountCents=200)
    export_amounts("week-1")
    export_amounts("week-2")

    batches = parse_json_lines(run_command("claims", "list-batches"))

    assert [(batch["name"], batch["claimCount"], batch["totalCents"]) for batch in batches] == [
        ("week-1", 2, 300),
        ("week-2", 0, 0),
    ]
