"""Sign-in, account creation and password reset through an e-mailed single-use code."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from ritpas.accounts.auth_sessions import create_auth_session
from ritpas.accounts.errors import InvalidMagicLinkError
from ritpas.accounts.models import Locale, MagicLink, MagicLinkPurpose, User
from ritpas.accounts.schemas import MagicLinkSignInResponse
from ritpas.accounts.tasks import send_magic_link
from ritpas.core.clock import get_current_time
from ritpas.core.crypto import hash_token
from ritpas.core.database import atomic, db


@atomic()
def create_magic_link(email: str, purpose: MagicLinkPurpose, locale: Locale) -> None:
    """Do the same work for known and unknown addresses, so that timing reveals no account."""
    magic_link = MagicLink(email=email, purpose=purpose, locale=locale)
    db.session.add(magic_link)
    db.session.flush()
    send_magic_link.enqueue(magic_link.id)


def get_or_create_user(email: str, locale: Locale) -> User:
    db.session.execute(insert(User).values(email=email, locale=locale).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


@atomic()
def sign_in_with_code(code: str) -> MagicLinkSignInResponse:
    # DELETE ... RETURNING gives the row to exactly one of several concurrent redemptions.
    magic_link = db.session.scalar(
        delete(MagicLink)
        .where(MagicLink.code_hash == hash_token(code), MagicLink.expires_at > get_current_time())
        .returning(MagicLink)
    )
    if magic_link is None:
        raise InvalidMagicLinkError
    user = get_or_create_user(magic_link.email, magic_link.locale)
    is_reset = magic_link.purpose == MagicLinkPurpose.RESET_PASSWORD
    tokens = create_auth_session(user, allow_password_reset=is_reset)
    return MagicLinkSignInResponse(**tokens.model_dump(), purpose=magic_link.purpose)
