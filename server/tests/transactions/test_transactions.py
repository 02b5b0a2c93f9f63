from datetime import date, datetime
from decimal import Decimal

import pytest

from ritpas.transactions.service import save_transaction
from tests.factories.accounts import UserFactory
from tests.factories.transactions import TransactionFactory
from tests.support.database import record_queries


def create_transaction(user, day, amount_cents, **fields):
    occurred_at = datetime.fromisoformat(f"{day}T12:00:00Z")
    return TransactionFactory(
        user_id=user.id, occurred_at=occurred_at, amount_cents=amount_cents, **fields
    )


def get_page(client, **parameters):
    return client.get("/transactions", query_string=parameters).json


def list_amounts(page):
    return [item["amountCents"] for item in page["items"]]


def test_list_is_empty_without_own_transactions(client):
    TransactionFactory(user_id=UserFactory().id)

    assert get_page(client) == {"items": [], "nextCursor": None, "monthTotals": []}


def test_list_is_ordered_by_budget_month_then_time(client, user):
    create_transaction(user, "2027-01-20", 1)
    create_transaction(user, "2027-02-10", 3)
    create_transaction(user, "2027-02-15", -2, budget_month=date(2027, 1, 1))

    assert list_amounts(get_page(client)) == [3, -2, 1]


def test_pages_return_each_transaction_once_despite_equal_timestamps(client, user):
    for amount_cents in range(5):
        create_transaction(user, "2027-01-20", amount_cents)

    first_page = get_page(client, limit=3)
    last_page = get_page(client, limit=3, cursor=first_page["nextCursor"])

    assert sorted(list_amounts(first_page) + list_amounts(last_page)) == [0, 1, 2, 3, 4]
    assert last_page["nextCursor"] is None


def test_new_transaction_does_not_shift_the_next_page(client, user):
    create_transaction(user, "2026-12-20", 1)
    create_transaction(user, "2027-01-02", 2)
    cursor = get_page(client, limit=1)["nextCursor"]

    create_transaction(user, "2027-01-03", 3)

    assert list_amounts(get_page(client, cursor=cursor)) == [1]


def test_month_totals_cover_the_whole_months_of_the_page(client, user):
    create_transaction(user, "2026-11-20", 8000)
    create_transaction(user, "2026-12-10", 400)
    create_transaction(user, "2026-12-20", 200)
    create_transaction(user, "2027-01-02", 100, status="declined")

    assert get_page(client, limit=2)["monthTotals"] == [
        {"budgetMonth": "2027-01-01", "spentCents": 0},
        {"budgetMonth": "2026-12-01", "spentCents": 600},
    ]


def test_service_filter_applies_to_items_and_totals(client, user):
    create_transaction(user, "2027-01-02", 6000, service="fuel")
    create_transaction(user, "2027-01-03", 1500, service="wash")

    page = get_page(client, service="wash")

    assert list_amounts(page) == [1500]
    assert page["monthTotals"] == [{"budgetMonth": "2027-01-01", "spentCents": 1500}]


def test_cursor_of_another_user_reveals_nothing(client, user):
    create_transaction(user, "2027-01-02", 100)
    other_transaction = create_transaction(UserFactory(), "2027-01-03", 200)

    assert get_page(client, cursor=other_transaction.id)["items"] == []


@pytest.mark.parametrize(
    ("name", "value"), [("cursor", "abc"), ("service", "toll"), ("limit", 0), ("limit", 201)]
)
def test_invalid_parameter_is_named(client, name, value):
    assert list(get_page(client, **{name: value})["fieldErrors"]) == [name]


def test_page_executes_three_queries(client, user):
    cursor = TransactionFactory.create_batch(10, user_id=user.id)[-1].id

    with record_queries() as statements:
        get_page(client, cursor=cursor)

    assert len(statements) == 3


def test_detail_has_the_values_of_a_receipt(client, user):
    transaction = create_transaction(
        user, "2027-01-10", 2554, kwh=Decimal("41.2"), vat_cents=443, duration_seconds=1740
    )
    expected_values = {
        "amountCents": 2554,
        "currency": "EUR",
        "vatCents": 443,
        "kwh": 41.2,
        "durationSeconds": 1740,
        "occurredAt": "2027-01-10T12:00:00Z",
    }

    detail = client.get(f"/transactions/{transaction.id}").json

    assert {name: detail[name] for name in expected_values} == expected_values


def test_save_transaction_invalidates_transactions_and_budgets(user, realtime):
    save_transaction(TransactionFactory.build(user_id=user.id))

    assert realtime.get_invalidated_tags(user.id) == {"Transactions", "Budgets"}
