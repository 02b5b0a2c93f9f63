from datetime import timedelta

import pytest

from ritpas.claims.errors import ClaimAmountChangedError
from ritpas.claims.review import approve_claim, reject_claim
from tests.factories.claims import (
    OTHER_PHOTO,
    build_claim_body,
    create_approved_claim,
    create_rejected_claim,
    create_submitted_claim,
    upload_receipt,
)
from tests.support.api_client import create_signed_in_client
from tests.support.outbox import deliver_outbox


@pytest.fixture
def claim_id(user):
    return create_rejected_claim(user).id


def resubmit_claim(client, claim_id):
    body = build_claim_body(amountCents=990, idempotencyKey="correction")
    assert client.put(f"/claims/{claim_id}", json=body).status_code == 200
    return upload_receipt(client, claim_id).json


def test_corrected_claim_stays_rejected_until_its_receipt_arrives(client, claim_id):
    claim = client.put(f"/claims/{claim_id}", json=build_claim_body(amountCents=990)).json

    assert (claim["status"], claim["amountCents"]) == ("rejected", 990)


def test_resubmission_clears_the_rejection(client, claim_id):
    claim = resubmit_claim(client, claim_id)

    assert (claim["status"], claim["rejectReason"]) == ("submitted", None)


def test_new_photo_alone_resubmits_the_claim(client, claim_id):
    assert upload_receipt(client, claim_id, OTHER_PHOTO).json["status"] == "submitted"


def test_repeated_resubmission_counts_once(client, claim_id, get_spent_cents):
    resubmit_claim(client, claim_id)
    resubmit_claim(client, claim_id)

    assert get_spent_cents() == 990


def test_resubmission_counts_in_its_own_month(user, claim_id, time_machine, get_spent_cents):
    time_machine.move_to(timedelta(days=32))

    resubmit_claim(create_signed_in_client(user), claim_id)

    assert get_spent_cents() == 990


def test_approval_settles_only_the_last_submission(client, claim_id):
    resubmit_claim(client, claim_id)

    approve_claim(claim_id, reviewed_cents=990)

    transactions = client.get("/transactions").json["items"]
    assert [(item["status"], item["amountCents"]) for item in transactions] == [
        ("settled", 990),
        ("reversed", 1250),
    ]


@pytest.mark.parametrize("reviewed_cents", [None, 1250])
def test_approval_of_a_changed_claim_requires_its_new_amount(client, claim_id, reviewed_cents):
    resubmit_claim(client, claim_id)

    with pytest.raises(ClaimAmountChangedError, match="amount_cents=990"):
        approve_claim(claim_id, reviewed_cents)


def test_approval_needs_no_amount_if_only_the_photo_changed(client, claim_id):
    upload_receipt(client, claim_id, OTHER_PHOTO)

    assert approve_claim(claim_id).status == "approved"


def test_late_repeat_of_the_upload_does_not_undo_a_rejection(client, claim_id):
    assert upload_receipt(client, claim_id).json["status"] == "rejected"


def test_late_repeat_of_a_correction_does_not_undo_a_second_rejection(client, claim_id):
    resubmit_claim(client, claim_id)
    reject_claim(claim_id, "Still not readable")

    assert resubmit_claim(client, claim_id)["status"] == "rejected"


def test_replaced_receipt_is_deleted(client, clients, claim_id):
    receipt_id = resubmit_claim(client, claim_id)["receiptId"]

    deliver_outbox()

    assert [receipt_id in path for path in clients.file_storage.list_paths()] == [True, True]


@pytest.mark.parametrize("create_claim", [create_submitted_claim, create_approved_claim])
def test_submitted_or_approved_claim_cannot_be_corrected(user, client, create_claim):
    claim = create_claim(user)

    response = client.put(f"/claims/{claim.id}", json=build_claim_body(amountCents=990))

    assert (response.status_code, response.json["code"]) == (422, "claim_already_submitted")
