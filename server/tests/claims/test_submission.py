from datetime import timedelta

from ritpas.claims.service import erase_personal_data
from ritpas.claims.tasks import delete_abandoned_drafts
from tests.factories.accounts import UserFactory
from tests.factories.claims import (
    OTHER_PHOTO,
    build_claim_body,
    create_approved_claim,
    create_draft_claim,
    create_rejected_claim,
    create_submitted_claim,
    upload_receipt,
)
from tests.support.api_client import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.outbox import deliver_outbox


def list_statuses(client):
    return [claim["status"] for claim in client.get("/claims").json["items"]]


def test_claim_without_a_receipt_is_a_draft_that_costs_nothing(client, get_spent_cents):
    claim = client.post("/claims", json=build_claim_body()).json

    assert (claim["status"], claim["receiptUri"]) == ("draft", None)
    assert get_spent_cents() == 0


def test_receipt_submits_the_claim(user, client):
    claim_id = create_draft_claim(user).id

    claim = upload_receipt(client, claim_id).json

    assert (claim["status"], claim["receiptUri"]) == ("submitted", f"/claims/{claim_id}/receipt")


def test_submission_creates_a_pending_transaction(user, client):
    claim = create_submitted_claim(user)

    [transaction] = client.get("/transactions").json["items"]

    assert transaction["claimId"] == str(claim.id)
    assert (transaction["service"], transaction["status"]) == ("expense", "pending")
    assert transaction["amountCents"] == 1250


def test_submission_notifies_the_open_apps(user, realtime):
    create_submitted_claim(user)

    assert realtime.get_invalidated_tags(user.id) == {"Claims", "Transactions", "Budgets"}


def test_repeated_key_gives_a_draft_the_new_values(client):
    body = build_claim_body()
    first_claim = client.post("/claims", json=body).json

    second_claim = client.post("/claims", json=body | {"amountCents": 990}).json

    assert (second_claim["id"], second_claim["amountCents"]) == (first_claim["id"], 990)


def test_repeated_key_with_other_values_is_refused_after_submission(user, client):
    create_submitted_claim(user, idempotencyKey="key")

    response = client.post("/claims", json=build_claim_body(idempotencyKey="key", amountCents=990))

    assert (response.status_code, response.json["code"]) == (422, "idempotency_key_reused")


def test_idempotency_keys_are_scoped_to_the_user(client):
    other_claim = create_submitted_claim(UserFactory(), idempotencyKey="key")

    claim = client.post("/claims", json=build_claim_body(idempotencyKey="key")).json

    assert claim["id"] != str(other_claim.id)


def test_both_requests_can_be_repeated_after_they_exhausted_the_budget(user, client):
    body = build_claim_body(amountCents=50_000)
    create_submitted_claim(user, **body)

    response = upload_receipt(client, client.post("/claims", json=body).json["id"])

    assert response.json["status"] == "submitted"


def test_concurrent_repeats_give_one_claim_and_one_receipt(client, clients, get_spent_cents):
    body = build_claim_body()

    def submit_claim():
        return upload_receipt(client, client.post("/claims", json=body).json["id"]).status_code

    statuses = run_concurrently([submit_claim] * 8)
    deliver_outbox()

    assert statuses == [200] * 8
    assert list_statuses(client) == ["submitted"]
    assert get_spent_cents() == 1250
    assert len(clients.file_storage.list_paths()) == 2


def test_receipt_of_a_submitted_claim_cannot_be_replaced(user, client):
    claim = create_submitted_claim(user)

    response = upload_receipt(client, claim.id, OTHER_PHOTO)

    assert (response.status_code, response.json["code"]) == (422, "claim_already_submitted")


def test_storage_outage_leaves_the_claim_a_draft(user, client, clients):
    claim = create_draft_claim(user)
    clients.file_storage.is_down = True

    response = upload_receipt(client, claim.id)

    assert response.status_code == 500
    assert list_statuses(client) == ["draft"]


def test_only_drafts_older_than_30_days_are_deleted(user, time_machine):
    create_draft_claim(user)
    create_submitted_claim(user)
    time_machine.move_to(timedelta(days=31))
    create_draft_claim(user)

    delete_abandoned_drafts()

    assert list_statuses(create_signed_in_client(user)) == ["draft", "submitted"]


def test_erasure_keeps_only_financial_records_without_notes(user, client, clients):
    create_draft_claim(user)
    create_rejected_claim(user)
    create_approved_claim(user)

    erase_personal_data(user)
    deliver_outbox()

    [claim] = client.get("/claims").json["items"]
    assert (claim["status"], claim["note"]) == ("approved", "")
    assert len(clients.file_storage.list_paths()) == 2
