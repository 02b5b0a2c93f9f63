from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ritpas.core.database import Base, CreationTime


class AuditLogEntry(Base):
    """One change made through the admin API. Rows are never updated or deleted."""

    __tablename__ = "audit_log_entries"
    __table_args__ = (Index(None, "company_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    # ID of the user, company or claim that `action` changed.
    target_id: Mapped[UUID]
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]
