"""A claim may duplicate a payment or a claim of its user with the same amount and date."""

import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, SQLColumnExpression, func, or_, select
from sqlalchemy.orm import aliased

from ritpas.accounts.models import User
from ritpas.claims.models import PAYABLE_STATUSES, ExpenseClaim
from ritpas.claims.schemas import DuplicateCheckResponse, DuplicateQuery
from ritpas.core.clock import BUSINESS_TIME_ZONE
from ritpas.core.database import db
from ritpas.transactions.models import SPENT_STATUSES, Transaction, TransactionSource

# Keeps the subquery's rows apart from those of an enclosing query on ExpenseClaim.
MatchingClaim = aliased(ExpenseClaim)


def select_matching_claims(
    user_id: UUID | SQLColumnExpression[UUID],
    amount_cents: int | SQLColumnExpression[int],
    date: dt.date | SQLColumnExpression[dt.date],
) -> Select[ExpenseClaim]:
    return select(MatchingClaim).where(
        MatchingClaim.user_id == user_id,
        MatchingClaim.amount_cents == amount_cents,
        MatchingClaim.date == date,
        MatchingClaim.status.in_(PAYABLE_STATUSES),
    )


def select_matching_payments(
    user_id: UUID | SQLColumnExpression[UUID],
    amount_cents: int | SQLColumnExpression[int],
    date: dt.date | SQLColumnExpression[dt.date],
) -> Select[Transaction]:
    """Select what was paid with the card, the app or the charge token on an Amsterdam date."""
    return select(Transaction).where(
        Transaction.user_id == user_id,
        Transaction.amount_cents == amount_cents,
        # Lets the query use the index on (user_id, budget_month).
        Transaction.budget_month == func.date_trunc("month", date).cast(Date),
        func.timezone(BUSINESS_TIME_ZONE.key, Transaction.occurred_at).cast(Date) == date,
        Transaction.source != TransactionSource.EXPENSE,
        Transaction.status.in_(SPENT_STATUSES),
    )


def build_duplicate_condition() -> ColumnElement[bool]:
    """Return whether the ExpenseClaim of the enclosing query is a possible duplicate."""
    columns = (ExpenseClaim.user_id, ExpenseClaim.amount_cents, ExpenseClaim.date)
    other_claims = select_matching_claims(*columns).where(MatchingClaim.id != ExpenseClaim.id)
    claim_ids = other_claims.with_only_columns(MatchingClaim.id)
    payment_ids = select_matching_payments(*columns).with_only_columns(Transaction.id)
    # PostgreSQL may plan EXISTS as a hash of the whole table; LIMIT 1 keeps it a lookup per claim.
    return or_(
        claim_ids.limit(1).scalar_subquery().is_not(None),
        payment_ids.limit(1).scalar_subquery().is_not(None),
    )


def find_duplicate(user: User, query: DuplicateQuery) -> DuplicateCheckResponse:
    payment = db.session.scalar(select_matching_payments(user.id, query.amount_cents, query.date))
    if payment is not None:
        return DuplicateCheckResponse(duplicate_of="payment", merchant_name=payment.merchant_name)
    claim = db.session.scalar(select_matching_claims(user.id, query.amount_cents, query.date))
    return DuplicateCheckResponse(duplicate_of="claim" if claim else None, merchant_name=None)
