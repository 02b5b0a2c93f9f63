from functools import partial

import pytest

from ritpas.accounts.errors import AccountDeactivatedError
from ritpas.accounts.models import User
from ritpas.budgets.errors import (
    BudgetExhaustedError,
    RegionNotAllowedError,
    ServiceNotAllowedError,
)
from ritpas.budgets.service import check_spending_allowed
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.policies.models import Service
from ritpas.transactions.service import save_transaction
from tests.factories.accounts import UserFactory
from tests.factories.transactions import TransactionFactory
from tests.support.concurrency import run_concurrently


@pytest.fixture
def user():
    return UserFactory(policy__region="BENELUX", policy__limits={"fuel": 5000})


def test_check_returns_the_available_cents(user):
    TransactionFactory(user_id=user.id, amount_cents=4999)

    assert check_spending_allowed(user, Service.FUEL, "BE") == 1


def test_check_skips_the_region_without_a_country(user):
    assert check_spending_allowed(user, Service.FUEL, None) == 5000


def test_check_refuses_when_spending_equals_the_limit(user):
    TransactionFactory(user_id=user.id, amount_cents=5000)

    with pytest.raises(BudgetExhaustedError, match="Budget for this service used up"):
        check_spending_allowed(user, Service.FUEL, "NL")


def test_check_refuses_a_disabled_service(user):
    with pytest.raises(ServiceNotAllowedError):
        check_spending_allowed(user, Service.WASH, "NL")


def test_check_refuses_a_country_outside_the_region(user):
    with pytest.raises(RegionNotAllowedError):
        check_spending_allowed(user, Service.FUEL, "DE")


def test_check_refuses_a_deactivated_user():
    user = UserFactory(deactivated_at=get_current_time())

    with pytest.raises(AccountDeactivatedError):
        check_spending_allowed(user, Service.FUEL, "NL")


def attempt_spend(user_id):
    try:
        with atomic():
            check_spending_allowed(db.session.get_one(User, user_id), Service.FUEL, "NL")
            save_transaction(TransactionFactory.build(user_id=user_id, amount_cents=500))
    except BudgetExhaustedError:
        return False
    return True


def test_budget_lock_alone_serializes_concurrent_spends(user):
    results = run_concurrently([partial(attempt_spend, user.id)] * 50)

    assert results.count(True) == 10
