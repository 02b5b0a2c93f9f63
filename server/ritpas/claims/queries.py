import datetime as dt
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    and_,
    func,
    literal,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased, contains_eager, with_expression

from ritpas.accounts.models import Role, User
from ritpas.claims.models import PAYABLE_STATUSES, ClaimStatus, ExpenseClaim
from ritpas.claims.schemas import (
    ClaimListQuery,
    ClaimTotalsResponse,
    DuplicateCheckResponse,
    DuplicateQuery,
)
from ritpas.core.clock import BUSINESS_TIME_ZONE, get_current_time, get_day_start, get_month_start
from ritpas.core.database import db
from ritpas.core.errors import NotFoundError
from ritpas.core.pagination import Page, fetch_page
from ritpas.transactions.models import SPENT_STATUSES, Transaction, TransactionSource


def get_own_claim(user: User, claim_id: UUID) -> ExpenseClaim:
    claim = db.session.get(ExpenseClaim, claim_id)
    if claim is None or claim.user_id != user.id:
        raise NotFoundError
    return claim


def get_readable_claim(user: User, claim_id: UUID) -> ExpenseClaim:
    """Return a claim of `user`, or a non-draft claim of the company that `user` administers."""
    claim = db.session.get(ExpenseClaim, claim_id)
    if (
        claim is not None
        and claim.status != ClaimStatus.DRAFT
        and user.role == Role.ADMIN
        and claim.user.company_id == user.company_id
    ):
        return claim
    return get_own_claim(user, claim_id)


def fetch_claim_page(statement: Select[ExpenseClaim], query: ClaimListQuery) -> Page[ExpenseClaim]:
    """Page by the date of the receipt, newest first."""
    sort_columns = (ExpenseClaim.date, ExpenseClaim.created_at, ExpenseClaim.id)
    if query.cursor is not None:
        cursor_row = select(*sort_columns).filter_by(id=query.cursor).correlate(None)
        statement = statement.where(tuple_(*sort_columns) < cursor_row.scalar_subquery())
    statement = statement.where(ExpenseClaim.status.in_(query.status))
    statement = statement.order_by(*(column.desc() for column in sort_columns))
    return fetch_page(statement, query.limit, lambda claim: str(claim.id))


def list_own_claims(user: User, query: ClaimListQuery) -> Page[ExpenseClaim]:
    return fetch_claim_page(select(ExpenseClaim).filter_by(user_id=user.id), query)


def list_company_claims(admin: User, query: ClaimListQuery) -> Page[ExpenseClaim]:
    statement = select_claims_for_review().where(User.company_id == admin.company_id)
    return fetch_claim_page(statement, query)


def list_submitted_claims(limit: int) -> list[ExpenseClaim]:
    """List the claims of all companies that await review, oldest first."""
    statement = select_claims_for_review().where(ExpenseClaim.status == ClaimStatus.SUBMITTED)
    return list(db.session.scalars(statement.order_by(ExpenseClaim.created_at).limit(limit)))


def select_claims_for_review() -> Select[ExpenseClaim]:
    other_claim = aliased(ExpenseClaim)
    matching_claims = select(other_claim.id).where(
        other_claim.id != ExpenseClaim.id,
        other_claim.user_id == ExpenseClaim.user_id,
        other_claim.date == ExpenseClaim.date,
        other_claim.amount_cents == ExpenseClaim.amount_cents,
        other_claim.status.in_(PAYABLE_STATUSES),
    )
    matching_payments = select(Transaction.id).where(
        Transaction.user_id == ExpenseClaim.user_id,
        Transaction.amount_cents == ExpenseClaim.amount_cents,
        is_payment_on(ExpenseClaim.date),
    )
    has_match = or_(matching_claims.exists(), matching_payments.exists())
    return (
        select(ExpenseClaim)
        .join(ExpenseClaim.user)
        .where(ExpenseClaim.status != ClaimStatus.DRAFT)
        .options(
            contains_eager(ExpenseClaim.user),
            with_expression(ExpenseClaim.is_possible_duplicate, has_match),
        )
        .execution_options(populate_existing=True)
    )


def is_payment_on(date: SQLColumnExpression[dt.date]) -> ColumnElement[bool]:
    """Match what was paid with the card, the app or the charge token on an Amsterdam date."""
    return and_(
        # Lets the query use the index on (user_id, budget_month).
        Transaction.budget_month == func.date_trunc("month", date).cast(Date),
        func.timezone(BUSINESS_TIME_ZONE.key, Transaction.occurred_at).cast(Date) == date,
        Transaction.source != TransactionSource.EXPENSE,
        Transaction.status.in_(SPENT_STATUSES),
    )


def find_duplicate(user: User, query: DuplicateQuery) -> DuplicateCheckResponse:
    """Find a payment or a claim of `user` with the same amount on the same date."""
    payment = db.session.scalar(
        select(Transaction)
        .filter_by(user_id=user.id, amount_cents=query.amount_cents)
        .where(is_payment_on(literal(query.date)))
    )
    if payment is not None:
        return DuplicateCheckResponse(duplicate_of="payment", merchant_name=payment.merchant_name)
    claim_id = db.session.scalar(
        select(ExpenseClaim.id)
        .filter_by(user_id=user.id, amount_cents=query.amount_cents, date=query.date)
        .where(ExpenseClaim.status.in_(PAYABLE_STATUSES))
    )
    return DuplicateCheckResponse(duplicate_of="claim" if claim_id else None, merchant_name=None)


def get_claim_totals(user: User) -> ClaimTotalsResponse:
    period_start = get_month_start(get_current_time())
    rows = db.session.execute(
        select(ExpenseClaim.status, func.sum(ExpenseClaim.amount_cents))
        .filter_by(user_id=user.id)
        .where(
            or_(
                ExpenseClaim.status == ClaimStatus.SUBMITTED,
                ExpenseClaim.reviewed_at >= get_day_start(period_start),
            )
        )
        .group_by(ExpenseClaim.status)
    )
    cents_by_status = dict(rows.all())
    return ClaimTotalsResponse(
        awaiting_approval_cents=cents_by_status.get(ClaimStatus.SUBMITTED, 0),
        approved_cents=cents_by_status.get(ClaimStatus.APPROVED, 0),
        period_start=period_start,
    )
