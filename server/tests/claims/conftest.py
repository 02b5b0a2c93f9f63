import pytest

from ritpas.budgets.service import list_budgets


@pytest.fixture
def get_spent_cents(user):
    """Returns what counts against this month's budgets of `user`."""
    return lambda: list_budgets(user.id).total_spent_cents
