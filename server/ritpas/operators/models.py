from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritpas.core.database import Base, UuidPrimaryKey


class Operator(Base):
    """An OCPI peer: a charge point operator, or a hub that represents many."""

    __tablename__ = "operators"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    # Applies to prices and CDRs that omit VAT.
    vat_percent: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    # Hash of the token that the peer sends.
    inbound_token_hash: Mapped[str | None] = mapped_column(unique=True)
    # Hash of the token offered in a handshake that the peer has not answered. Both are valid.
    pending_token_hash: Mapped[str | None] = mapped_column(unique=True)
    encrypted_outbound_token: Mapped[str | None]
    is_token_base64_encoded: Mapped[bool] = mapped_column(default=True)
    # The peer's URLs by module, then by interface role.
    endpoints: Mapped[dict[str, dict[str, str]]] = mapped_column(JSONB, default=dict)
    # While None, the inbound token is valid only for the versions and credentials modules.
    registered_at: Mapped[datetime | None]

    parties: Mapped[list["OperatorParty"]] = relationship(cascade="all, delete-orphan")


class OperatorParty(Base):
    """A CPO whose objects the operator may send. The key is uppercase and has one owner."""

    __tablename__ = "operator_parties"

    country_code: Mapped[str] = mapped_column(primary_key=True)
    party_id: Mapped[str] = mapped_column(primary_key=True)
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"), index=True)


class PullCursor(Base):
    """The start time of the last complete pull of one module."""

    __tablename__ = "operator_pull_cursors"

    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"), primary_key=True)
    module: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
