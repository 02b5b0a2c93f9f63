"""The bearer token schemes that routes pass to `blueprint.auth_required`."""

from typing import cast

from apiflask import HTTPTokenAuth

from ritpas.accounts.errors import AdminRequiredError, CompanyNotLinkedError
from ritpas.accounts.models import AuthSession, Role, User
from ritpas.accounts.tokens import TokenClaims, decode_claims
from ritpas.core.database import db

user_auth = HTTPTokenAuth(name="User", description="Any access token.")
linked_user_auth = HTTPTokenAuth(
    name="LinkedUser", description="The access token of a user who is linked to a company."
)
admin_auth = HTTPTokenAuth(name="Admin", description="The access token of a company's admin.")
refresh_auth = HTTPTokenAuth(name="Refresh", description="A refresh token.")


def find_auth_session(access_token: str) -> AuthSession | None:
    """Read the AuthSession on every request, so that revocation takes effect at once."""
    claims = decode_claims(access_token, "access")
    if claims is None:
        return None
    auth_session = db.session.get(AuthSession, claims.auth_session_id)
    return auth_session if auth_session and auth_session.user.is_active else None


def find_linked_auth_session(access_token: str) -> AuthSession | None:
    auth_session = find_auth_session(access_token)
    if auth_session and auth_session.user.company_id is None:
        raise CompanyNotLinkedError
    return auth_session


def find_admin_auth_session(access_token: str) -> AuthSession | None:
    auth_session = find_linked_auth_session(access_token)
    if auth_session and auth_session.user.role != Role.ADMIN:
        raise AdminRequiredError
    return auth_session


user_auth.verify_token(find_auth_session)
linked_user_auth.verify_token(find_linked_auth_session)
admin_auth.verify_token(find_admin_auth_session)
refresh_auth.verify_token(lambda token: decode_claims(token, "refresh"))


def get_current_auth_session() -> AuthSession:
    # All schemes store their result in the same request-scoped variable.
    return cast(AuthSession, user_auth.current_user)


def get_current_user() -> User:
    return get_current_auth_session().user


def get_current_user_key() -> str:
    """A `key_func` for rate limits per user."""
    return str(get_current_user().id)


def get_refresh_claims() -> TokenClaims:
    return cast(TokenClaims, refresh_auth.current_user)
