from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_

from ritpas.core.database import db
from ritpas.core.errors import NotFoundError
from ritpas.core.pagination import fetch_page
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


def get_transaction(user_id: UUID, transaction_id: UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None or transaction.user_id != user_id:
        raise NotFoundError
    return transaction


def list_transactions(user_id: UUID, query: TransactionQuery) -> TransactionListResponse:
    conditions = [Transaction.user_id == user_id]
    if query.service is not None:
        conditions.append(Transaction.service == query.service)

    statement = (
        select(Transaction).where(*conditions).order_by(*(column.desc() for column in SORT_COLUMNS))
    )
    if query.cursor is not None:
        cursor_row = select(*SORT_COLUMNS).filter_by(id=query.cursor, user_id=user_id)
        statement = statement.where(
            tuple_(*SORT_COLUMNS) < cursor_row.correlate(None).scalar_subquery()
        )
    page = fetch_page(statement, query.limit, lambda transaction: str(transaction.id))
    return TransactionListResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        month_totals=list_month_totals(conditions, page.items),
    )


def list_month_totals(
    conditions: Sequence[ColumnElement[bool]], transactions: Sequence[Transaction]
) -> list[MonthTotalResponse]:
    budget_months = {transaction.budget_month for transaction in transactions}
    rows = db.session.execute(
        select(Transaction.budget_month, SPENT_CENTS)
        .where(*conditions, Transaction.budget_month.in_(budget_months))
        .group_by(Transaction.budget_month)
        .order_by(Transaction.budget_month.desc())
    )
    return [MonthTotalResponse.model_validate(row) for row in rows]
