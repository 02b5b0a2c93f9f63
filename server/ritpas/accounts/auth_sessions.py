"""Signs devices in, rotates their refresh tokens and revokes them."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from ritpas.accounts.errors import AccountDeactivatedError, InvalidCredentialsError
from ritpas.accounts.models import AuthSession, SocketConnection, User
from ritpas.accounts.passwords import verify_password
from ritpas.accounts.queries import find_user_by_email
from ritpas.accounts.schemas import TokenPairResponse
from ritpas.accounts.tasks import disconnect_socket
from ritpas.accounts.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims, create_token_pair
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, lock_row, release_connection, select_for_update
from ritpas.core.errors import UnauthenticatedError

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


@atomic()
def create_auth_session(user: User, *, allow_password_reset: bool = False) -> TokenPairResponse:
    if not user.is_active:
        raise AccountDeactivatedError
    now = get_current_time()
    auth_session = AuthSession(
        user_id=user.id,
        expires_at=now + REFRESH_TOKEN_LIFETIME,
        password_reset_expires_at=now + PASSWORD_RESET_WINDOW if allow_password_reset else None,
    )
    db.session.add(auth_session)
    db.session.flush()
    return create_token_pair(auth_session)


def sign_in_with_password(email: str, password: str) -> TokenPairResponse:
    user = find_user_by_email(email)
    password_hash = user.password_hash if user else None
    release_connection()
    if not verify_password(password_hash, password) or user is None:
        raise InvalidCredentialsError
    with atomic():
        # A password change during verification must not leave this device signed in.
        lock_row(user)
        if user.password_hash != password_hash:
            raise InvalidCredentialsError
        return create_auth_session(user)


def rotate_tokens(claims: TokenClaims) -> TokenPairResponse:
    """Exchange a refresh token for a new pair.

    The previous token stays valid until its successor is used, because a reply can be lost.
    An older token indicates theft and revokes the AuthSession.
    """
    with atomic():
        auth_session = db.session.scalar(
            select_for_update(AuthSession).where(AuthSession.id == claims.auth_session_id)
        )
        if auth_session is None or not auth_session.user.is_active:
            raise UnauthenticatedError
        if claims.refresh_generation >= auth_session.refresh_generation - 1:
            auth_session.refresh_generation = claims.refresh_generation + 1
            auth_session.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
            return create_token_pair(auth_session)
        revoke_auth_session(auth_session)
    # Raised outside the block, so that the revocation commits.
    raise UnauthenticatedError


def revoke_auth_session(auth_session: AuthSession) -> None:
    revoke_auth_sessions(AuthSession.id == auth_session.id)


@atomic()
def revoke_auth_sessions(*conditions: ColumnElement[bool]) -> None:
    """End the tokens and sockets of every AuthSession that matches `conditions`."""
    # FOR UPDATE blocks new SocketConnection rows, so none is missed below.
    session_ids = db.session.scalars(
        select(AuthSession.id).where(*conditions).with_for_update()
    ).all()
    socket_ids = db.session.scalars(
        select(SocketConnection.socket_id).where(SocketConnection.auth_session_id.in_(session_ids))
    )
    for socket_id in socket_ids.all():
        disconnect_socket.enqueue(socket_id)
    db.session.execute(delete(AuthSession).where(AuthSession.id.in_(session_ids)))
