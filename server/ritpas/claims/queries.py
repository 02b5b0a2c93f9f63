from uuid import UUID

from sqlalchemy import Select, func, or_, select, tuple_
from sqlalchemy.orm import contains_eager, with_expression

from ritpas.accounts.models import Role, User
from ritpas.claims.duplicates import build_duplicate_condition
from ritpas.claims.models import ClaimStatus, ExpenseClaim
from ritpas.claims.schemas import ClaimListQuery, ClaimTotalsResponse
from ritpas.core.clock import get_current_time, get_day_start, get_month_start
from ritpas.core.database import db
from ritpas.core.errors import NotFoundError
from ritpas.core.pagination import Page, fetch_page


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
        cursor_row = statement.with_only_columns(*sort_columns).where(
            ExpenseClaim.id == query.cursor
        )
        cursor_values = cursor_row.correlate(None).scalar_subquery()
        statement = statement.where(tuple_(*sort_columns) < cursor_values)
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
    return (
        select(ExpenseClaim)
        .join(ExpenseClaim.user)
        .where(ExpenseClaim.status != ClaimStatus.DRAFT)
        .options(
            contains_eager(ExpenseClaim.user),
            with_expression(ExpenseClaim.is_possible_duplicate, build_duplicate_condition()),
        )
        .execution_options(populate_existing=True)
    )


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
