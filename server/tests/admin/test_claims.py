import pytest

from tests.factories.accounts import UserFactory
from tests.factories.claims import create_approved_claim, create_draft_claim, create_submitted_claim
from tests.factories.transactions import TransactionFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries


@pytest.fixture
def claim_id(user):
    return create_submitted_claim(user).id


def send_decision(client, claim_id, decision, reason="Not readable"):
    return client.post(f"/admin/claims/{claim_id}/{decision}", json={"reason": reason})


def test_list_omits_drafts_and_other_companies(user, admin_client, claim_id):
    create_draft_claim(user)
    create_submitted_claim(UserFactory())

    [claim] = admin_client.get("/admin/claims").json["items"]

    assert (claim["id"], claim["user"]["name"]) == (str(claim_id), "Sanne Visser")
    assert claim["isPossibleDuplicate"] is False


def test_list_marks_a_claim_that_matches_a_card_payment(user, admin_client, claim_id):
    TransactionFactory(user_id=user.id, amount_cents=1250)

    [claim] = admin_client.get("/admin/claims").json["items"]

    assert claim["isPossibleDuplicate"] is True


def test_second_page_continues_after_the_cursor(user, admin_client, claim_id):
    newer_claim = create_submitted_claim(UserFactory(company=user.company))

    [claim] = admin_client.get(f"/admin/claims?cursor={newer_claim.id}").json["items"]

    assert claim["id"] == str(claim_id)


def test_list_executes_two_queries(user, admin_client):
    for _ in range(3):
        create_submitted_claim(UserFactory(company=user.company))

    with record_queries() as statements:
        admin_client.get("/admin/claims")

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("decision", "expected_status", "expected_spent_cents"),
    [("approve", "settled", 1250), ("reject", "reversed", 0)],
)
def test_decision_updates_the_transaction_and_the_budget(
    client, admin_client, claim_id, decision, expected_status, expected_spent_cents
):
    send_decision(admin_client, claim_id, decision)

    [transaction] = client.get("/transactions").json["items"]
    assert transaction["status"] == expected_status
    assert client.get("/me/budgets").json["totalSpentCents"] == expected_spent_cents


def test_driver_is_notified_of_the_decision(user, admin_client, claim_id, realtime):
    send_decision(admin_client, claim_id, "approve")

    assert realtime.get_invalidated_tags(user.id) == {"Claims", "Transactions", "Budgets"}


def test_rejection_is_audit_logged_with_its_reason(admin_client, claim_id):
    send_decision(admin_client, claim_id, "reject")

    [entry] = admin_client.get("/admin/audit-log").json["items"]

    assert (entry["action"], entry["targetId"]) == ("claim.rejected", str(claim_id))
    assert entry["details"] == {"reason": "Not readable"}


def test_rejection_requires_a_reason(admin_client, claim_id):
    response = send_decision(admin_client, claim_id, "reject", reason="  ")

    assert list(response.json["fieldErrors"]) == ["reason"]


@pytest.mark.parametrize(("amount_cents", "expected_status"), [(1250, 200), (990, 422)])
def test_approval_checks_the_reviewed_amount(admin_client, claim_id, amount_cents, expected_status):
    response = admin_client.post(f"/admin/claims/{claim_id}/approve?amountCents={amount_cents}")

    assert response.status_code == expected_status


def test_approval_is_final(user, admin_client):
    response = send_decision(admin_client, create_approved_claim(user).id, "reject")

    assert (response.status_code, response.json["code"]) == (422, "claim_not_reviewable")


def test_one_of_concurrent_decisions_applies(admin_client, claim_id):
    responses = run_concurrently(
        [
            lambda decision=decision: send_decision(admin_client, claim_id, decision)
            for decision in ["approve", "reject"] * 3
        ]
    )

    assert sorted(response.status_code for response in responses) == [200] + [422] * 5
    assert len(admin_client.get("/admin/audit-log").json["items"]) == 1


@pytest.mark.parametrize("decision", ["approve", "reject"])
def test_claim_of_another_company_is_not_found(admin_client, decision):
    claim = create_submitted_claim(UserFactory())

    assert send_decision(admin_client, claim.id, decision).status_code == 404


def test_driver_cannot_approve_their_own_claim(client, claim_id):
    assert send_decision(client, claim_id, "approve").status_code == 403
