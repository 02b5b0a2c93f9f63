"""What a statement reports. The PDF, the CSV file and the archive all render this."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import count

from sqlalchemy import Select, select

from ritpas.accounts.models import Company, User
from ritpas.claims.models import ExpenseClaim
from ritpas.core.clock import get_day_start
from ritpas.core.database import db
from ritpas.statements.periods import Period
from ritpas.statements.texts import Translator
from ritpas.transactions.models import SPENT_STATUSES, Transaction


@dataclass(frozen=True)
class StatementLine:
    transaction: Transaction
    claim: ExpenseClaim | None
    # Such as `bon-001.jpg`; None unless the line is a claim.
    receipt_file_name: str | None
    service_name: str
    description: str


@dataclass(frozen=True)
class StatementContent:
    user: User
    company: Company
    period: Period
    translator: Translator
    lines: Sequence[StatementLine]
    # Refunds and corrections that occurred in the period, but count in an earlier month.
    correction_lines: Sequence[StatementLine]


def convert_to_euros(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def load_content(user: User, period: Period) -> StatementContent:
    """Select by budget month and omit what was not spent, as the app's month totals do."""
    select_spent = (
        select(Transaction, ExpenseClaim)
        .outerjoin(ExpenseClaim, ExpenseClaim.id == Transaction.claim_id)
        .where(Transaction.user_id == user.id, Transaction.status.in_(SPENT_STATUSES))
        .order_by(Transaction.occurred_at, Transaction.id)
    )
    select_period = select_spent.where(
        Transaction.budget_month >= period.start_date, Transaction.budget_month < period.end_date
    )
    select_corrections = select_spent.where(
        Transaction.budget_month < period.start_date,
        Transaction.occurred_at >= get_day_start(period.start_date),
        Transaction.occurred_at < get_day_start(period.end_date),
    )
    translator = Translator(user.locale)
    return StatementContent(
        user=user,
        company=user.linked_company,
        period=period,
        translator=translator,
        lines=load_lines(translator, select_period),
        correction_lines=load_lines(translator, select_corrections),
    )


def load_lines(
    translator: Translator, select_rows: Select[Transaction, ExpenseClaim]
) -> list[StatementLine]:
    receipt_numbers = count(1)
    return [
        build_line(translator, transaction, claim, next(receipt_numbers) if claim else None)
        for transaction, claim in db.session.execute(select_rows)
    ]


def build_line(
    translator: Translator,
    transaction: Transaction,
    claim: ExpenseClaim | None,
    receipt_number: int | None,
) -> StatementLine:
    service_name = translator.get_text(f"service.{transaction.service or 'other'}")
    if claim is None:
        merchant = ", ".join(filter(None, [transaction.merchant_name, transaction.city]))
        return StatementLine(transaction, None, None, service_name, merchant or service_name)
    file_name = translator.get_text("receipt_file_name", number=receipt_number)
    category_name = translator.get_text(f"category.{claim.category}")
    return StatementLine(transaction, claim, file_name, service_name, category_name)
