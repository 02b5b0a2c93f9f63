from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritpas.accounts.models import User
from ritpas.core.database import Base, CreationTime, UuidPrimaryKey


class ChargeTokenState(StrEnum):
    # NONE is never stored: it describes a user who has no token.
    NONE = "none"
    REQUESTED = "requested"
    SHIPPED = "shipped"
    ACTIVE = "active"
    REPORTED_LOST = "reported_lost"
    REPLACED = "replaced"


class ReportReason(StrEnum):
    LOST = "lost"
    STOLEN = "stolen"


class AddressKind(StrEnum):
    COMPANY = "company"
    HOME = "home"


class ChargeAccount(Base):
    """A user's identity towards charge operators, created on first use."""

    __tablename__ = "charge_accounts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    contract_number: Mapped[int] = mapped_column(Identity(), unique=True)
    # The uid of the OCPI APP_USER token, in upper case.
    app_token_uid: Mapped[str] = mapped_column(unique=True)
    is_prompt_shown: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class ChargeToken(Base):
    """A physical RFID token. A user's current token is the one that has not been reported."""

    __tablename__ = "charge_tokens"
    __table_args__ = (
        Index(
            "uq_charge_tokens_current",
            "user_id",
            unique=True,
            postgresql_where=text("reported_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("charge_accounts.user_id"), index=True)
    state: Mapped[ChargeTokenState]
    replaced_token_id: Mapped[UUID | None] = mapped_column(ForeignKey("charge_tokens.id"))
    # The chip's uid in upper-case hexadecimal, and the number on the token; set on shipment.
    uid: Mapped[str | None] = mapped_column(unique=True)
    printed_number: Mapped[str | None] = mapped_column(unique=True)

    address_kind: Mapped[AddressKind]
    # NULL after account deletion.
    address: Mapped[str | None]
    postal_code: Mapped[str | None]
    city: Mapped[str | None]

    requested_at: Mapped[CreationTime]
    shipped_at: Mapped[datetime | None]
    activated_at: Mapped[datetime | None]
    reported_at: Mapped[datetime | None]
    reason: Mapped[ReportReason | None]
    incident_date: Mapped[date | None]
    # OCPI's `last_updated`: the last change that operators can see.
    published_at: Mapped[datetime | None]

    account: Mapped[ChargeAccount] = relationship(lazy="joined", innerjoin=True)
    replaced_token: Mapped["ChargeToken | None"] = relationship(remote_side="ChargeToken.id")

    @property
    def is_valid(self) -> bool:
        return self.state == ChargeTokenState.ACTIVE and self.account.user.is_active
