from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from ritpas.accounts.errors import AccountDeactivatedError
from ritpas.accounts.models import User
from ritpas.budgets.errors import (
    BudgetExhaustedError,
    RegionNotAllowedError,
    ServiceNotAllowedError,
)
from ritpas.budgets.schemas import BudgetListResponse, BudgetResponse
from ritpas.core.clock import add_months, get_current_time, get_month_start
from ritpas.core.database import db
from ritpas.policies.models import Budget, Policy, Service
from ritpas.policies.regions import REGION_COUNTRY_CODES
from ritpas.transactions.models import Transaction
from ritpas.transactions.queries import SPENT_CENTS

# Card authorization runs these statements, and building one costs more than executing it.
LOCK_BUDGET = (
    select(Budget.limit_cents, Policy.region)
    .join(Policy, Policy.user_id == Budget.user_id)
    .where(Budget.user_id == bindparam("user_id"), Budget.service == bindparam("service"))
    .with_for_update(key_share=True, of=Budget)
)
SUM_SPENT_CENTS = select(SPENT_CENTS).where(
    Transaction.user_id == bindparam("user_id"),
    Transaction.service == bindparam("service"),
    Transaction.budget_month == bindparam("budget_month"),
)


def check_spending_allowed(
    user: User, service: Service, country_code: str | None, budget_month: date | None = None
) -> int:
    """Return the available cents, or raise AccountDeactivatedError or a SpendingRefusedError.

    Call it in the `atomic` block that writes the spend: the budget's row lock serializes
    concurrent spends for one (user_id, service). `country_code=None` skips the region check.
    """
    if not user.is_active:
        raise AccountDeactivatedError
    parameters = {
        "user_id": user.id,
        "service": service,
        "budget_month": budget_month or get_month_start(get_current_time()),
    }
    budget = db.session.execute(LOCK_BUDGET, parameters).one_or_none()
    if budget is None:
        raise ServiceNotAllowedError
    limit_cents, region = budget
    if country_code is not None and country_code not in REGION_COUNTRY_CODES[region]:
        raise RegionNotAllowedError

    # A separate statement takes a new snapshot, which includes the previous lock holder's spend.
    available_cents = limit_cents - db.session.execute(SUM_SPENT_CENTS, parameters).scalar_one()
    if available_cents <= 0:
        raise BudgetExhaustedError
    return available_cents


def list_budgets(user_id: UUID) -> BudgetListResponse:
    """Return the current month's budget of each enabled service."""
    period_start = get_month_start(get_current_time())
    limit_rows = db.session.execute(
        select(Budget.service, Budget.limit_cents).filter_by(user_id=user_id)
    )
    limit_by_service = dict(limit_rows.all())
    spent_rows = db.session.execute(
        select(Transaction.service, SPENT_CENTS)
        .filter_by(user_id=user_id, budget_month=period_start)
        .group_by(Transaction.service)
    )
    spent_by_service = dict(spent_rows.all())

    budgets = [
        BudgetResponse(
            user_id=user_id,
            service=service,
            period="month",
            period_start=period_start,
            limit_cents=limit_by_service[service],
            spent_cents=spent_by_service.get(service, 0),
            available_cents=limit_by_service[service] - spent_by_service.get(service, 0),
        )
        for service in Service
        if service in limit_by_service
    ]
    return BudgetListResponse(
        items=budgets,
        period_start=period_start,
        reset_date=add_months(period_start, 1),
        total_spent_cents=sum(spent_by_service.values()),
    )
