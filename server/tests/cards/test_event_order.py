from datetime import UTC, datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories.cards import CardFactory
from tests.support.api_client import create_signed_in_client
from tests.support.card_issuer import CardPayment, list_transaction_values, send_payload

# 23:00 in Amsterdam, so the messages span two months. Few distinct offsets make ties likely.
START_TIME = datetime(2027, 1, 31, 22, tzinfo=UTC)
EVENT_TYPES = [
    "authorization.adjusted",
    "authorization.declined",
    "authorization.expired",
    "authorization.reversed",
    "transaction.cleared",
    "transaction.refunded",
]
COMPARED_FIELDS = (
    "budgetMonth",
    "occurredAt",
    "status",
    "amountCents",
    "vatCents",
    "declineReason",
)

# The amounts stay far below the budget, so no decision depends on the order.
shared_strategies = {
    "amount_cents": st.integers(1, 2000),
    "occurred_at": st.integers(0, 3).map(
        lambda hour_count: (START_TIME + timedelta(hours=hour_count)).isoformat()
    ),
}
request_strategy = st.fixed_dictionaries(
    {
        **shared_strategies,
        "authorization_id": st.sampled_from(["first", "second"]),
        "kind": st.sampled_from(["initial", "incremental"]),
    }
)
event_strategy = st.fixed_dictionaries(
    {
        **shared_strategies,
        "authorization_id": st.sampled_from(["first", "second", None]),
        "event_type": st.sampled_from(EVENT_TYPES),
        "is_final": st.booleans(),
        "purchase": st.fixed_dictionaries({"vat_cents": st.none() | st.integers(0, 300)}),
    }
)


def replay_messages(requests, events, delivery_indices):
    """Deliver the messages to a new card, and return its month totals and transactions."""
    card = CardFactory()
    payment = CardPayment(card.issuer_card_id)
    payloads = [
        payment.build_request(**request, request_id=f"{card.id}/{index}")
        for index, request in enumerate(requests)
    ] + [
        payment.build_event(**event, event_id=f"{card.id}/{index}", request_id=f"{card.id}/{index}")
        for index, event in enumerate(events)
    ]
    for index in delivery_indices:
        send_payload(payloads[index])

    client = create_signed_in_client(card.user)
    month_totals = client.get("/transactions").json["monthTotals"]
    return month_totals, sorted(list_transaction_values(client, *COMPARED_FIELDS), key=str)


@settings(max_examples=40, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(
    requests=st.lists(request_strategy, max_size=3),
    events=st.lists(event_strategy, min_size=2, max_size=7),
    data=st.data(),
)
def test_messages_in_any_order_with_duplicates_give_the_same_totals(requests, events, data):
    indices = list(range(len(requests) + len(events)))
    duplicate_indices = data.draw(st.lists(st.sampled_from(indices), max_size=4))
    shuffled_indices = data.draw(st.permutations(indices + duplicate_indices))
    expected_result = replay_messages(requests, events, indices)

    assert replay_messages(requests, events, shuffled_indices) == expected_result
