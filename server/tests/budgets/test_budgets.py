from datetime import datetime

import pytest
import time_machine

from tests.factories.accounts import UserFactory
from tests.factories.transactions import TransactionFactory
from tests.support.api_client import create_signed_in_client
from tests.support.database import record_queries


def get_fuel_budget(client):
    return client.get("/me/budgets").json["items"][0]


@time_machine.travel("2026-12-15T12:00:00Z")
def test_budgets_cover_the_enabled_services_in_the_current_month():
    user = UserFactory(policy__limits={"fuel": 40_000})
    TransactionFactory(user_id=user.id, amount_cents=21_200)

    assert create_signed_in_client(user).get("/me/budgets").json == {
        "items": [
            {
                "userId": str(user.id),
                "service": "fuel",
                "period": "month",
                "periodStart": "2026-12-01",
                "limitCents": 40_000,
                "spentCents": 21_200,
                "availableCents": 18_800,
            }
        ],
        "periodStart": "2026-12-01",
        "resetDate": "2027-01-01",
        "totalSpentCents": 21_200,
    }


@pytest.mark.parametrize(
    ("status", "expected_spent_cents"),
    [("pending", 5000), ("settled", 5000), ("declined", 0), ("reversed", 0)],
)
def test_only_pending_and_settled_amounts_count(client, user, status, expected_spent_cents):
    TransactionFactory(user_id=user.id, status=status, amount_cents=5000)

    assert get_fuel_budget(client)["spentCents"] == expected_spent_cents


def test_refund_restores_budget(client, user):
    TransactionFactory(user_id=user.id, amount_cents=5000)
    TransactionFactory(user_id=user.id, amount_cents=-2000)

    assert get_fuel_budget(client)["availableCents"] == 47_000


def test_other_users_and_services_do_not_count(client, user):
    TransactionFactory(user_id=UserFactory().id)
    TransactionFactory(user_id=user.id, service="wash")

    assert get_fuel_budget(client)["spentCents"] == 0


def test_total_includes_spending_outside_the_enabled_services():
    user = UserFactory(policy__limits={"fuel": 40_000})
    TransactionFactory(user_id=user.id, service="wash", amount_cents=1500)
    TransactionFactory(user_id=user.id, service=None, amount_cents=500)

    assert create_signed_in_client(user).get("/me/budgets").json["totalSpentCents"] == 2000


@pytest.mark.parametrize(
    ("current_time", "expected_spent_cents"),
    [("2027-01-31T22:59:00Z", 5000), ("2027-01-31T23:00:00Z", 0)],
)
def test_budget_resets_at_midnight_in_amsterdam(user, current_time, expected_spent_cents):
    TransactionFactory(user_id=user.id, occurred_at=datetime.fromisoformat("2027-01-20T12:00:00Z"))

    with time_machine.travel(current_time):
        budget = get_fuel_budget(create_signed_in_client(user))

    assert budget["spentCents"] == expected_spent_cents


def test_list_budgets_executes_three_queries(client):
    with record_queries() as statements:
        client.get("/me/budgets")

    assert len(statements) == 3
