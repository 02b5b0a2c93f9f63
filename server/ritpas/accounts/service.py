"""Changes to a user's own account."""

from sqlalchemy import delete, select

from ritpas.accounts.auth_sessions import revoke_auth_sessions
from ritpas.accounts.errors import AccountDeactivatedError, IncorrectPasswordError
from ritpas.accounts.models import AuthSession, MagicLink, User
from ritpas.accounts.passwords import hash_password, verify_password
from ritpas.accounts.schemas import SetPasswordRequest, UpdateUserRequest
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, lock_row, release_connection
from ritpas.core.errors import UnauthenticatedError
from ritpas.core.realtime import CacheTag, publish_invalidation


def lock_active_user(user: User) -> None:
    """Serialize with deactivation and deletion, which hold the same row lock."""
    lock_row(user)
    if not user.is_active:
        raise AccountDeactivatedError


@atomic()
def update_user(user: User, changes: UpdateUserRequest) -> User:
    lock_active_user(user)
    for field_name, value in changes.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)
    publish_invalidation(user.id, CacheTag.ME, CacheTag.CARD)
    return user


def is_current_password_required(auth_session: AuthSession) -> bool:
    reset_expires_at = auth_session.password_reset_expires_at
    may_reset = reset_expires_at is not None and reset_expires_at > get_current_time()
    return auth_session.user.has_password and not may_reset


def change_password(auth_session: AuthSession, passwords: SetPasswordRequest) -> None:
    """Store the new password, and revoke the user's other devices and unused links."""
    user = auth_session.user
    release_connection()
    if is_current_password_required(auth_session) and not verify_password(
        user.password_hash, passwords.current_password or ""
    ):
        raise IncorrectPasswordError
    password_hash = hash_password(passwords.new_password)

    with atomic():
        lock_active_user(user)
        # Another device's password change may have revoked this one during hashing.
        if db.session.scalar(select(AuthSession.id).filter_by(id=auth_session.id)) is None:
            raise UnauthenticatedError
        user.password_hash = password_hash
        auth_session.password_reset_expires_at = None
        revoke_auth_sessions(AuthSession.user_id == user.id, AuthSession.id != auth_session.id)
        delete_magic_links(user)


def delete_magic_links(user: User) -> None:
    db.session.execute(delete(MagicLink).where(MagicLink.email == user.email))


def erase_personal_data(user: User) -> None:
    delete_magic_links(user)
    user.email = None
    user.name = None
    user.password_hash = None
    user.bg_location = False
