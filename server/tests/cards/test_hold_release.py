from datetime import timedelta

import pytest

from ritpas.cards.tasks import expire_stale_holds
from ritpas.core.clock import get_current_time
from tests.support.api_client import create_signed_in_client
from tests.support.card_issuer import (
    CardPayment,
    get_total_spent_cents,
    list_amounts,
    list_transaction_values,
    send_payload,
)


def format_days_ago(day_count):
    return (get_current_time() - timedelta(days=day_count)).isoformat()


def test_partial_reversal_releases_its_amount(client, payment):
    payment.request_authorization(5000)

    payment.send_event("authorization.reversed", 2000)

    assert list_amounts(client) == [("pending", 3000)]


@pytest.mark.parametrize(
    ("event_type", "amount_cents"),
    [("authorization.reversed", 5000), ("authorization.expired", 0), ("authorization.adjusted", 0)],
)
def test_released_hold_is_reversed_and_does_not_count(client, payment, event_type, amount_cents):
    payment.request_authorization(5000)

    payment.send_event(event_type, amount_cents)

    assert list_amounts(client) == [("reversed", 5000)]
    assert get_total_spent_cents(client) == 0


def test_issuer_decline_releases_a_late_approval(client, payment):
    payment.request_authorization(5000, request_id="request_1")

    payment.send_event("authorization.declined", 5000, request_id="request_1")

    values = list_transaction_values(client, "status", "declineReason")
    assert values == [("declined", "issuer_declined")]
    assert get_total_spent_cents(client) == 0


def test_issuer_decline_of_an_increment_keeps_the_earlier_hold(client, payment):
    payment.request_authorization(5000)
    payment.request_authorization(2000, kind="incremental", request_id="request_2")

    payment.send_event("authorization.declined", 2000, request_id="request_2")

    assert list_amounts(client) == [("pending", 5000)]


def test_issuer_decline_keeps_the_reason_of_our_own_decline(client, payment):
    client.post("/card/block")
    payment.request_authorization(5000, request_id="request_1")

    payment.send_event("authorization.declined", 5000, request_id="request_1")

    assert list_transaction_values(client, "declineReason") == [("card_blocked",)]


def test_issuer_decline_without_a_request_id_releases_the_request_of_that_amount(client, payment):
    payment.request_authorization(5000)

    payment.send_event("authorization.declined", 5000, request_id=None)

    assert list_amounts(client) == [("declined", 5000)]


def test_issuer_decline_of_an_increment_that_never_arrived_keeps_the_hold(client, payment):
    payment.request_authorization(5000)

    payment.send_event("authorization.declined", 2000, request_id=None)

    assert list_amounts(client) == [("pending", 5000)]


@pytest.mark.parametrize("is_event_first", [False, True])
@pytest.mark.parametrize(
    ("event_type", "expected_status"),
    [
        ("authorization.declined", "declined"),
        ("authorization.reversed", "reversed"),
        ("transaction.cleared", "settled"),
    ],
)
def test_event_with_only_a_request_id_applies_to_that_request(
    client, payment, event_type, expected_status, is_event_first
):
    request = payment.build_request(5000, request_id="request_1")
    event = payment.build_event(event_type, 5000, request_id="request_1", authorization_id=None)

    for payload in (event, request) if is_event_first else (request, event):
        send_payload(payload)

    assert list_amounts(client) == [(expected_status, 5000)]


def test_hold_expires_after_31_days_without_an_event(client, card):
    CardPayment(card.issuer_card_id).request_authorization(1000, occurred_at=format_days_ago(32))
    CardPayment(card.issuer_card_id).request_authorization(2000, occurred_at=format_days_ago(30))

    expire_stale_holds()

    assert list_amounts(client) == [("reversed", 1000), ("pending", 2000)]


def test_clearing_settles_a_hold_that_has_expired(client, payment):
    payment.request_authorization(1000, occurred_at=format_days_ago(32))
    expire_stale_holds()

    payment.send_event("transaction.cleared", 900)

    assert list_amounts(client) == [("settled", 900)]


def test_recent_increment_postpones_the_expiry(client, payment):
    payment.request_authorization(1000, occurred_at=format_days_ago(32))
    payment.request_authorization(500, kind="incremental", occurred_at=format_days_ago(1))

    expire_stale_holds()

    assert list_amounts(client) == [("pending", 1500)]


def test_increment_after_an_expiry_is_held(client, payment):
    payment.request_authorization(1000)
    payment.send_event("authorization.expired", 0)

    payment.request_authorization(500, kind="incremental")

    assert list_amounts(client) == [("pending", 500)]


def test_hold_that_follows_an_expiry_expires_too(user, payment, time_machine):
    payment.request_authorization(1000, occurred_at=format_days_ago(32))
    expire_stale_holds()
    payment.request_authorization(500, kind="incremental")
    time_machine.move_to(get_current_time() + timedelta(days=32))

    expire_stale_holds()

    assert list_amounts(create_signed_in_client(user)) == [("reversed", 500)]
