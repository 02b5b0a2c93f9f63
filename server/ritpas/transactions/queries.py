from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, tuple_

from ritpas.core.database import db
from ritpas.core.errors import NotFoundError
from ritpas.transactions.models import SPENT_STATUSES, Transaction
from ritpas.transactions.schemas import (
    MonthTotalResponse,
    TransactionListResponse,
    TransactionQuery,
)

SPENT_CENTS = func.coalesce(
    func.sum(Transaction.amount_cents).filter(Transaction.status.in_(SPENT_STATUSES)), 0
).label("spent_cents")

SORT_COLUMNS = (Transaction.budget_month, Transaction.occurred_at, Transaction.id)
SELECT_NEWEST_FIRST = select(
    Transaction.__table__, literal(Transaction.currency).label("currency")
).order_by(*(column.desc() for column in SORT_COLUMNS))


def get_transaction(user_id: UUID, transaction_id: UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None or transaction.user_id != user_id:
        raise NotFoundError
    return transaction


def list_transactions(user_id: UUID, query: TransactionQuery) -> TransactionListResponse:
    conditions = [Transaction.user_id == user_id]
    if query.service is not None:
        conditions.append(Transaction.service == query.service)

    statement = SELECT_NEWEST_FIRST.where(*conditions).limit(query.limit + 1)
    if query.cursor is not None:
        cursor_row = select(*SORT_COLUMNS).filter_by(id=query.cursor, user_id=user_id)
        statement = statement.where(
            tuple_(*SORT_COLUMNS) < cursor_row.correlate(None).scalar_subquery()
        )
    # Dictionaries load and validate about three times as fast as model instances.
    result = db.session.execute(statement)
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]

    items = rows[: query.limit]
    return TransactionListResponse(
        items=items,
        next_cursor=str(items[-1]["id"]) if len(rows) > len(items) else None,
        month_totals=list_month_totals(conditions, {item["budget_month"] for item in items}),
    )


def list_month_totals(
    conditions: Sequence[ColumnElement[bool]], budget_months: set[date]
) -> list[MonthTotalResponse]:
    rows = db.session.execute(
        select(Transaction.budget_month, SPENT_CENTS)
        .where(*conditions, Transaction.budget_month.in_(budget_months))
        .group_by(Transaction.budget_month)
        .order_by(Transaction.budget_month.desc())
    )
    return [MonthTotalResponse(budget_month=month, spent_cents=cents) for month, cents in rows]
