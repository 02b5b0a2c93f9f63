import json
from functools import partial

import pytest

from ritpas.cards.tasks import book_unassigned_messages
from tests.factories.cards import CardFactory
from tests.support.card_issuer import (
    CardPayment,
    get_total_spent_cents,
    list_amounts,
    list_transaction_values,
    send_payload,
)
from tests.support.concurrency import run_concurrently

FUEL_PURCHASE = {"vat_cents": 1299, "litres": 38.4, "fuel_type": "euro95"}


def test_advice_sets_the_hold_to_the_actual_amount(client, payment):
    payment.request_authorization(20_000)

    payment.send_event("authorization.adjusted", 7484)

    assert list_amounts(client) == [("pending", 7484)]


def test_advice_with_an_earlier_timestamp_still_follows_the_request(client, payment):
    payment.request_authorization(20_000, occurred_at="2027-01-10T09:00:01Z")

    payment.send_event("authorization.adjusted", 7484, occurred_at="2027-01-10T09:00:00Z")

    assert list_amounts(client) == [("pending", 7484)]


def test_final_clearing_settles_and_releases_the_remainder(client, payment):
    payment.request_authorization(20_000)

    payment.send_event("transaction.cleared", 7484, is_final=True)

    assert list_amounts(client) == [("settled", 7484)]


def test_partial_clearing_keeps_the_remainder_on_hold(client, payment):
    payment.request_authorization(5000)

    payment.send_event("transaction.cleared", 2000)

    assert list_amounts(client) == [("pending", 5000)]


def test_clearings_add_up_with_their_vat(client, payment):
    payment.request_authorization(5000)

    payment.send_event("transaction.cleared", 1210, purchase={"vat_cents": 210})
    payment.send_event("transaction.cleared", 2420, purchase={"vat_cents": 420}, is_final=True)

    assert list_transaction_values(client, "amountCents", "vatCents") == [(3630, 630)]


def test_vat_is_unknown_when_one_clearing_omits_it(client, payment):
    payment.send_event("transaction.cleared", 1210, purchase={"vat_cents": 210})

    payment.send_event("transaction.cleared", 2420, is_final=True)

    assert list_transaction_values(client, "amountCents", "vatCents") == [(3630, None)]


def test_details_of_the_advice_survive_a_clearing_without_details(client, payment):
    payment.request_authorization(20_000)
    payment.send_event("authorization.adjusted", 7484, purchase=FUEL_PURCHASE)

    payment.send_event("transaction.cleared", 7484, is_final=True)

    values = list_transaction_values(client, "vatCents", "litres", "fuelType")
    assert values == [(1299, 38.4, "euro95")]


def test_clearing_may_exceed_the_authorization_and_the_budget(client, payment):
    payment.request_authorization(1000)

    payment.send_event("transaction.cleared", 60_000, is_final=True)

    assert get_total_spent_cents(client) == 60_000


def test_clearing_settles_a_payment_that_was_declined(client, payment):
    client.post("/card/block")
    payment.request_authorization(1000)

    payment.send_event("transaction.cleared", 1000, is_final=True)

    assert list_transaction_values(client, "status", "declineReason") == [("settled", None)]


def test_each_clearing_without_an_authorization_is_its_own_transaction(client, payment):
    payment.send_event("transaction.cleared", 1000, authorization_id=None)
    payment.send_event("transaction.cleared", 2000, authorization_id=None)

    assert list_amounts(client) == [("settled", 1000), ("settled", 2000)]


def test_advice_after_the_final_clearing_does_not_reopen_the_hold(client, payment):
    payment.send_event("transaction.cleared", 7484, is_final=True)

    payment.send_event("authorization.adjusted", 20_000)

    assert list_amounts(client) == [("settled", 7484)]


def test_refund_adds_a_negative_transaction(client, payment):
    payment.send_event("transaction.cleared", 2420, purchase={"vat_cents": 420})

    payment.send_event("transaction.refunded", 1210, purchase={"vat_cents": 210})

    values = list_transaction_values(client, "amountCents", "vatCents")
    assert values == [(2420, 420), (-1210, -210)]


@pytest.mark.parametrize(
    ("refund_fields", "expected_month"),
    [
        pytest.param({}, "2027-01-01", id="linked"),
        pytest.param({"authorization_id": None}, "2027-02-01", id="unlinked"),
    ],
)
def test_only_a_linked_refund_counts_in_the_month_of_the_spend(
    client, payment, refund_fields, expected_month
):
    payment.request_authorization(5000, occurred_at="2027-01-31T12:00:00Z")

    payment.send_event(
        "transaction.refunded", 1000, occurred_at="2027-02-05T12:00:00Z", **refund_fields
    )

    values = list_transaction_values(client, "amountCents", "budgetMonth")
    assert values == [(5000, "2027-01-01"), (-1000, expected_month)]


def test_clearing_counts_in_the_month_of_its_authorization(client, payment):
    payment.request_authorization(5000, occurred_at="2027-01-31T12:00:00Z")

    payment.send_event("transaction.cleared", 5000, occurred_at="2027-02-02T12:00:00Z")

    assert list_transaction_values(client, "status", "budgetMonth") == [("settled", "2027-01-01")]


def test_concurrent_duplicates_of_several_events_are_each_booked_once(client, payment):
    events = [payment.build_event("transaction.cleared", 100) for _ in range(5)]

    run_concurrently([partial(send_payload, event) for event in events * 4])

    assert list_amounts(client) == [("settled", 500)]


def test_event_for_an_unknown_card_is_stored(run_command):
    CardPayment("card_unknown").send_event("transaction.cleared", 1000, event_id="event_1")

    message = json.loads(run_command("cards", "list-unassigned").stdout)

    assert (message["id"], message["amount_cents"]) == ("event:event_1", 1000)


def test_card_number_in_an_event_is_not_stored(run_command):
    CardPayment("card_unknown").send_event("transaction.cleared", 1000, pan="4111111111111111")

    output = run_command("cards", "list-unassigned").stdout

    assert "card_unknown" in output
    assert "4111111111111111" not in output


def test_stored_event_is_booked_once_its_card_is_known(client, user):
    CardPayment("card_new").send_event("transaction.cleared", 1000)
    CardFactory(user=user, issuer_card_id="card_new")

    book_unassigned_messages()

    assert list_amounts(client) == [("settled", 1000)]
