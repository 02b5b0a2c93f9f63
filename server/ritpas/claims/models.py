import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from ritpas.accounts.models import User
from ritpas.core.database import Base, CreationTime, UuidPrimaryKey


class ClaimCategory(StrEnum):
    FUEL = "fuel"
    PARKING = "parking"
    TOLL = "toll"
    TRANSIT = "transit"
    OTHER = "other"


class ClaimStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"


# A claim in one of these statuses counts against the budget, and can no longer be changed.
PAYABLE_STATUSES = (ClaimStatus.SUBMITTED, ClaimStatus.APPROVED)


class ExpenseClaim(Base):
    __tablename__ = "expense_claims"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint("amount_cents > 0", name="amount_positive"),
        CheckConstraint("status = 'draft' OR receipt_id IS NOT NULL", name="receipt_required"),
        Index(None, "user_id", "date", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str]
    # Idempotency key of the most recent correction.
    correction_key: Mapped[str | None]
    amount_cents: Mapped[int]
    date: Mapped[dt.date]
    category: Mapped[ClaimCategory]
    note: Mapped[str]
    status: Mapped[ClaimStatus] = mapped_column(default=ClaimStatus.DRAFT)
    reject_reason: Mapped[str | None]
    # Names the stored files. Each upload gets a new ID, so a stored file never changes.
    receipt_id: Mapped[UUID | None]
    # SHA-256 of the last uploaded file, which identifies a repeated upload. A correction clears it.
    upload_digest: Mapped[str | None]
    created_at: Mapped[CreationTime]
    submitted_at: Mapped[dt.datetime | None]
    reviewed_at: Mapped[dt.datetime | None]

    user: Mapped[User] = relationship()
    # Loaded only by the reviewers' queries.
    is_possible_duplicate: Mapped[bool] = query_expression()

    @property
    def is_editable(self) -> bool:
        return self.status not in PAYABLE_STATUSES

    @property
    def receipt_uri(self) -> str | None:
        return f"/claims/{self.id}/receipt" if self.receipt_id else None


class RepaymentBatch(Base):
    """One payment run of the provider. Its claims never change after its creation."""

    __tablename__ = "repayment_batches"

    name: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class Repayment(Base):
    """The primary key allows an approved claim in only one batch."""

    __tablename__ = "repayments"

    claim_id: Mapped[UUID] = mapped_column(ForeignKey("expense_claims.id"), primary_key=True)
    batch_name: Mapped[str] = mapped_column(ForeignKey("repayment_batches.name"), index=True)
