from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritpas.core.database import Base, CreationTime, UuidPrimaryKey


class Role(StrEnum):
    DRIVER = "driver"
    ADMIN = "admin"


class Locale(StrEnum):
    NL = "nl"
    EN = "en"


class MagicLinkPurpose(StrEnum):
    SIGN_IN = "sign_in"
    CREATE_ACCOUNT = "create_account"
    RESET_PASSWORD = "reset_password"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    address: Mapped[str]
    postal_code: Mapped[str]
    city: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    # The user who links with this address becomes an admin; the column is then cleared.
    pending_admin_email: Mapped[str | None]
    created_at: Mapped[CreationTime]


class User(Base):
    """The row outlives account deletion, without personal data, for the financial records."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    password_hash: Mapped[str | None]
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    role: Mapped[Role] = mapped_column(default=Role.DRIVER)
    locale: Mapped[Locale]
    bg_location: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    deactivated_at: Mapped[datetime | None]

    company: Mapped[Company | None] = relationship()

    @property
    def is_active(self) -> bool:
        return self.deactivated_at is None

    @property
    def is_deleted(self) -> bool:
        return self.email is None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def company_name(self) -> str | None:
        return self.company.name if self.company else None

    @property
    def linked_company(self) -> Company:
        if self.company is None:
            raise ValueError(f"user_id={self.id} is not linked to a company")
        return self.company


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Sequence number of the newest refresh token.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    # Until then, this device may set a password without the current one.
    password_reset_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SocketConnection(Base):
    """An open Socket.IO connection, recorded so that any process can end it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )


class MagicLink(Base):
    """A requested sign-in link. Redemption deletes the row."""

    __tablename__ = "magic_links"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[MagicLinkPurpose]
    locale: Mapped[Locale]
    # NULL until the worker generates the code, which exists only in the e-mail.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime | None]
