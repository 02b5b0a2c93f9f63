from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, text
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from ritpas.core.clock import get_month_start
from ritpas.core.database import Base, UuidPrimaryKey
from ritpas.policies.models import Service


class TransactionSource(StrEnum):
    CARD = "card"
    APP = "app"
    CHARGE_TOKEN = "charge_token"
    EXPENSE = "expense"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SETTLED = "settled"
    DECLINED = "declined"
    REVERSED = "reversed"


class DeclineReason(StrEnum):
    BUDGET_EXHAUSTED = "budget_exhausted"
    CARD_BLOCKED = "card_blocked"
    ISSUER_DECLINED = "issuer_declined"
    MERCHANT_NOT_SUPPORTED = "merchant_not_supported"
    REGION_NOT_ALLOWED = "region_not_allowed"
    SERVICE_NOT_ALLOWED = "service_not_allowed"


SPENT_STATUSES = (TransactionStatus.PENDING, TransactionStatus.SETTLED)


def get_default_budget_month(context: DefaultExecutionContext) -> date:
    parameters = context.get_current_parameters()  # type: ignore[no-untyped-call]
    return get_month_start(parameters["occurred_at"])


class Transaction(Base):
    """An amount in euro cents, including VAT. A refund or credit is negative.

    The merchant's name and address are copies, so the record outlives its Location.
    """

    __tablename__ = "transactions"
    __table_args__ = (
        # Each index serves both the pages and, by an index-only scan, the sums.
        Index(
            "ix_transactions_user_month",
            *("user_id", "budget_month", "occurred_at", "id"),
            postgresql_include=["service", "status", "amount_cents"],
        ),
        Index(
            "ix_transactions_user_service_month",
            *("user_id", "service", "budget_month", "occurred_at", "id"),
            postgresql_include=["status", "amount_cents"],
        ),
        Index(None, "occurred_at", postgresql_where=text("status = 'pending'")),
        Index(None, "session_id", postgresql_where=text("session_id IS NOT NULL")),
        Index(None, "claim_id", postgresql_where=text("claim_id IS NOT NULL")),
    )

    currency = "EUR"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # NULL for a card payment at a merchant that matches no service.
    service: Mapped[Service | None]
    source: Mapped[TransactionSource]
    status: Mapped[TransactionStatus]
    decline_reason: Mapped[DeclineReason | None]
    amount_cents: Mapped[int]
    # NULL unless the operator or issuer supplied it.
    vat_cents: Mapped[int | None]
    occurred_at: Mapped[datetime]
    # First day of the Amsterdam month in which the amount counts. A linked refund or a credit
    # takes the month of the original spend.
    budget_month: Mapped[date] = mapped_column(default=get_default_budget_month)

    location_id: Mapped[UUID | None]
    merchant_name: Mapped[str | None]
    address: Mapped[str | None]
    city: Mapped[str | None]
    country_code: Mapped[str | None]

    kwh: Mapped[Decimal | None] = mapped_column(Numeric(12, 3))
    litres: Mapped[Decimal | None] = mapped_column(Numeric(12, 3))
    fuel_type: Mapped[str | None]
    duration_seconds: Mapped[int | None]
    session_id: Mapped[UUID | None]
    claim_id: Mapped[UUID | None]
    claim_category: Mapped[str | None]
