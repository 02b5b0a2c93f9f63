from sqlalchemy import select

from ritpas.accounts.models import User
from ritpas.core.database import db


def find_user_by_email(email: str) -> User | None:
    """`email` must be normalized as `schemas.EmailAddress` does."""
    return db.session.scalar(select(User).where(User.email == email))
