from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritpas.accounts.models import User
from ritpas.clients.card_issuer import CardNetwork
from ritpas.core.database import Base, CreationTime, UuidPrimaryKey
from ritpas.policies.models import Service
from ritpas.transactions.models import DeclineReason


class CardStatus(StrEnum):
    ACTIVE = "active"
    BLOCKED = "blocked"


class MessageType(StrEnum):
    """In life cycle order, which breaks ties between messages with the same `occurred_at`."""

    REQUESTED = "authorization.requested"
    INCREMENTED = "authorization.incremented"
    DECLINED = "authorization.declined"
    ADJUSTED = "authorization.adjusted"
    REVERSED = "authorization.reversed"
    EXPIRED = "authorization.expired"
    CLEARED = "transaction.cleared"
    REFUNDED = "transaction.refunded"


class Card(Base):
    """`issuer_card_id`, `last4` and `network` are NULL until the issuer has created the card."""

    __tablename__ = "cards"
    __table_args__ = (CheckConstraint("last4 ~ '^[0-9]{4}$'", name="last4_has_four_digits"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    issuer_card_id: Mapped[str | None] = mapped_column(unique=True)
    last4: Mapped[str | None]
    network: Mapped[CardNetwork | None]
    status: Mapped[CardStatus] = mapped_column(default=CardStatus.ACTIVE)
    wallet_added: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def company_name(self) -> str:
        return self.user.linked_company.name

    @property
    def holder_name(self) -> str:
        return self.user.name or self.company_name


class IssuerMessage(Base):
    """An authorization request with its decision, or an event. Transactions derive from these."""

    __tablename__ = "issuer_messages"
    __table_args__ = (Index(None, "issuer_card_id", postgresql_where=text("card_id IS NULL")),)

    # `request:<request_id>`, `event:<event_id>`, or `expiry:<message ID>` for a local expiry.
    id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[MessageType]
    # Shared by the messages of one authorization, and the ID of their Transaction.
    payment_id: Mapped[UUID] = mapped_column(index=True)
    issuer_card_id: Mapped[str]
    # NULL while `issuer_card_id` matches no card.
    card_id: Mapped[UUID | None] = mapped_column(ForeignKey("cards.id"))
    authorization_id: Mapped[str | None]
    request_id: Mapped[str | None]
    amount_cents: Mapped[int]
    is_final: Mapped[bool]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]

    merchant_id: Mapped[str]
    terminal_id: Mapped[str | None]
    mcc: Mapped[str]
    merchant_name: Mapped[str]
    address: Mapped[str | None]
    city: Mapped[str | None]
    country_code: Mapped[str]
    service: Mapped[Service | None]

    vat_cents: Mapped[int | None]
    litres: Mapped[Decimal | None] = mapped_column(Numeric(12, 3))
    kwh: Mapped[Decimal | None] = mapped_column(Numeric(12, 3))
    fuel_type: Mapped[str | None]

    # The decision on a request; 0 and NULL for an event.
    approved_amount_cents: Mapped[int]
    decline_reason: Mapped[DeclineReason | None]

    def get_column_values(self) -> dict[str, Any]:
        return {column.key: getattr(self, column.key) for column in self.__table__.columns}


class MerchantOverride(Base):
    """Replaces the service that a merchant's category code implies."""

    __tablename__ = "merchant_overrides"
    __table_args__ = (
        UniqueConstraint("merchant_id", "terminal_id", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[UuidPrimaryKey]
    merchant_id: Mapped[str]
    # NULL covers each terminal that has no override of its own.
    terminal_id: Mapped[str | None]
    # NULL declines the payments.
    service: Mapped[Service | None]
