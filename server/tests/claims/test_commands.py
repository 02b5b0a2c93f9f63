from uuid import uuid4

import pytest
from PIL import Image

from tests.factories.claims import create_approved_claim, create_submitted_claim


@pytest.fixture
def claim(user):
    return create_submitted_claim(user, note="Two\nlines")


def test_list_prints_one_line_per_submitted_claim(user, claim, run_command):
    create_approved_claim(user, amountCents=5)

    output = run_command("claims", "list").output

    assert output == f"{claim.id}\t{claim.date}\tEUR 12.50\tparking\t{user.email}\t'Two\\nlines'\n"


def test_list_marks_a_possible_duplicate(user, claim, run_command):
    create_approved_claim(user)

    assert run_command("claims", "list").output.endswith("\tpossible duplicate\n")


def test_receipt_writes_the_image(claim, run_command, tmp_path):
    run_command("claims", "receipt", str(claim.id), str(tmp_path / "receipt.jpg"))

    with Image.open(tmp_path / "receipt.jpg") as receipt:
        assert receipt.size == (60, 80)


def test_approve_changes_the_status(client, claim, run_command):
    run_command("claims", "approve", str(claim.id))

    assert client.get(f"/claims/{claim.id}").json["status"] == "approved"


def test_approve_refuses_another_amount(claim, run_command):
    result = run_command("claims", "approve", str(claim.id), "--amount-cents", "990")

    assert (result.exit_code, "amount_cents=1250" in result.output) == (1, True)


def test_reject_stores_the_reason(client, claim, run_command):
    run_command("claims", "reject", str(claim.id), "--reason", "Private trip")

    assert client.get(f"/claims/{claim.id}").json["rejectReason"] == "Private trip"


def test_unknown_claim_is_reported_in_one_line(run_command):
    claim_id = uuid4()

    result = run_command("claims", "approve", str(claim_id))

    assert (result.exit_code, result.output) == (1, f"Error: No claim has claim_id={claim_id}.\n")
