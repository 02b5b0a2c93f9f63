from collections import Counter
from functools import partial

import pytest
import time_machine

from ritpas.budgets.service import list_budgets
from ritpas.core.clock import get_current_time
from ritpas.policies.service import set_policy
from tests.factories.accounts import UserFactory, build_policy_settings
from tests.factories.cards import CardFactory
from tests.factories.transactions import TransactionFactory
from tests.support.card_issuer import (
    CardPayment,
    get_total_spent_cents,
    list_transaction_values,
    send_payload,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries


def test_payment_within_the_policy_is_approved(payment):
    reply = payment.request_authorization(7484)

    assert reply == {"decision": "approved", "approved_amount_cents": 7484, "decline_reason": None}


def test_approved_payment_is_a_pending_transaction(client, payment):
    payment.request_authorization(7484)

    values = list_transaction_values(client, "status", "amountCents", "source", "merchantName")
    assert values == [("pending", 7484, "card", "Tankpunt De Lucht")]


def test_payment_reaches_the_open_app(user, payment, realtime):
    payment.request_authorization(7484)

    assert realtime.get_invalidated_tags(user.id) == {"Transactions", "Budgets"}


@pytest.mark.parametrize(
    ("merchant_fields", "expected_reason"),
    [
        ({"mcc": "4784"}, "merchant_not_supported"),
        ({"mcc": "7523"}, "service_not_allowed"),
        ({"country_code": "DE"}, "region_not_allowed"),
        ({"mcc": "7542"}, "budget_exhausted"),
    ],
)
def test_payment_outside_the_policy_is_declined(
    client, user, card, merchant_fields, expected_reason
):
    set_policy(user.id, build_policy_settings(region="BENELUX", limits={"fuel": 9000, "wash": 0}))

    reply = CardPayment(card.issuer_card_id, **merchant_fields).request_authorization(1500)

    assert reply == {
        "decision": "declined",
        "approved_amount_cents": 0,
        "decline_reason": expected_reason,
    }
    values = list_transaction_values(client, "status", "amountCents", "declineReason")
    assert values == [("declined", 1500, expected_reason)]


def test_blocked_card_is_declined_before_the_issuer_knows(client, payment):
    client.post("/card/block")

    assert payment.request_authorization(1500)["decline_reason"] == "card_blocked"


def test_card_of_a_deactivated_user_is_declined():
    card = CardFactory(user=UserFactory(deactivated_at=get_current_time()))

    assert (
        CardPayment(card.issuer_card_id).request_authorization(1500)["decline_reason"]
        == "card_blocked"
    )


def test_unknown_card_is_declined():
    assert CardPayment("card_unknown").request_authorization(1500)["decision"] == "declined"


def test_pump_gets_partial_approval_for_the_available_budget(client, user, payment):
    TransactionFactory(user_id=user.id, amount_cents=46_000)

    reply = payment.request_authorization(20_000, partial_approval_supported=True)

    assert reply == {"decision": "partial", "approved_amount_cents": 4000, "decline_reason": None}
    assert get_total_spent_cents(client) == 50_000


def test_terminal_without_partial_approval_needs_one_available_cent(user, payment):
    TransactionFactory(user_id=user.id, amount_cents=49_999)

    assert payment.request_authorization(6000)["approved_amount_cents"] == 6000


def test_verification_without_an_amount_is_approved_and_is_no_transaction(client, payment):
    decision = payment.request_authorization(0)

    assert decision["decision"] == "approved"
    assert client.get("/transactions").json["items"] == []


def test_verification_of_a_blocked_card_is_declined(client, payment):
    client.post("/card/block")

    assert payment.request_authorization(0)["decline_reason"] == "card_blocked"


def test_increment_raises_the_hold(client, payment):
    payment.request_authorization(1000)

    payment.request_authorization(500, kind="incremental")

    assert list_transaction_values(client, "status", "amountCents") == [("pending", 1500)]


def test_declined_increment_keeps_the_earlier_hold(client, payment):
    payment.request_authorization(50_000)

    reply = payment.request_authorization(500, kind="incremental")

    assert reply["decline_reason"] == "budget_exhausted"
    assert list_transaction_values(client, "status", "amountCents") == [("pending", 50_000)]


def test_increment_in_a_new_month_uses_the_budget_of_the_original_month(payment):
    payment.request_authorization(50_000, occurred_at="2027-01-31T23:50:00+01:00")

    reply = payment.request_authorization(
        500, kind="incremental", occurred_at="2027-02-01T00:10:00+01:00"
    )

    assert reply["decline_reason"] == "budget_exhausted"


def test_repeated_request_returns_the_stored_decision(client, payment):
    payment.request_authorization(50_000, request_id="request_1")
    client.post("/card/block")

    reply = payment.request_authorization(50_000, request_id="request_1")

    assert reply["decision"] == "approved"
    assert list_transaction_values(client, "status", "amountCents") == [("pending", 50_000)]


def test_concurrent_repeats_of_a_request_hold_the_amount_once(client, payment):
    replies = run_concurrently([partial(send_payload, payment.build_request(50_000))] * 10)

    assert {reply["decision"] for reply in replies} == {"approved"}
    assert get_total_spent_cents(client) == 50_000


def test_50_concurrent_payments_against_a_budget_for_10_approve_exactly_10(client, card):
    requests = [CardPayment(card.issuer_card_id).build_request(5000) for _ in range(50)]

    replies = run_concurrently([partial(send_payload, request) for request in requests])

    assert Counter(reply["decision"] for reply in replies) == {"approved": 10, "declined": 40}
    assert get_total_spent_cents(client) == 50_000


@pytest.mark.parametrize(
    ("previous_month_time", "payment_time"),
    [
        pytest.param("2027-01-31T22:59:59Z", "2027-01-31T23:30:00Z", id="winter time"),
        pytest.param("2027-06-30T21:59:59Z", "2027-06-30T22:30:00Z", id="summer time"),
    ],
)
def test_payment_at_0030_amsterdam_time_on_the_first_counts_in_the_new_month(
    user, card, previous_month_time, payment_time
):
    CardPayment(card.issuer_card_id).request_authorization(50_000, occurred_at=previous_month_time)

    with time_machine.travel(payment_time):
        CardPayment(card.issuer_card_id).request_authorization(1200)

        assert list_budgets(user.id).total_spent_cents == 1200


def test_authorization_executes_seven_statements(payment):
    with record_queries() as statements:
        payment.request_authorization(7484)

    assert len(statements) == 7
