from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritpas.accounts.models import User
from ritpas.core.database import Base, CreationTime, UuidPrimaryKey
from ritpas.statements.texts import Translator


class Statement(Base):
    """A requested export. The row and its archive are deleted after `expires_at`."""

    __tablename__ = "statements"
    __table_args__ = (
        Index(None, "user_id", "period", unique=True, postgresql_where=text("sent_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # `2027-01` or `2027-Q1`.
    period: Mapped[str]
    # NULL until the archive is stored. The download token exists only in the e-mail.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    sent_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def archive_path(self) -> str:
        return f"statements/{self.id}.zip"

    @property
    def file_stem(self) -> str:
        return Translator(self.user.locale).get_text("file_stem", period=self.period)

    @property
    def email(self) -> str | None:
        return self.user.email
