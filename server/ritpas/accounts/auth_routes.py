from apiflask import APIBlueprint, EmptySchema
from flask import Response, request
from flask_limiter.util import get_remote_address
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from ritpas.accounts import auth_sessions, magic_links
from ritpas.accounts.authentication import (
    get_current_auth_session,
    get_refresh_claims,
    refresh_auth,
    user_auth,
)
from ritpas.accounts.schemas import (
    AccountRequest,
    MagicLinkRequest,
    MagicLinkSignInResponse,
    RedeemMagicLinkRequest,
    SignInRequest,
    TokenPairResponse,
)
from ritpas.core.crypto import hash_token
from ritpas.core.rate_limits import is_rejected_attempt, limiter
from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("auth", __name__, tag=CacheTag.AUTH, url_prefix="/auth")


def get_account_key() -> str:
    """A `key_func` for rate limits per normalized address, whether or not it has an account."""
    try:
        email = AccountRequest.model_validate(request.get_json(force=True, silent=True)).email
    except (HTTPException, ValidationError):
        # Flask-Limiter treats an exception as a Redis outage, and would start new counters.
        return get_remote_address()
    return hash_token(email)


@blueprint.post("/login")
@limiter.limit("600 per minute")
@limiter.limit("100 per 15 minutes", deduct_when=is_rejected_attempt)
@limiter.limit("60 per minute", key_func=get_account_key)
@limiter.limit("10 per 15 minutes", key_func=get_account_key, deduct_when=is_rejected_attempt)
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(TokenPairResponse)
def sign_in(body: SignInRequest) -> TokenPairResponse:
    """Sign in with an e-mail address and password."""
    return auth_sessions.sign_in_with_password(body.email, body.password)


@blueprint.post("/magic")
@limiter.limit("200 per hour", deduct_when=lambda response: response.status_code == 204)
@limiter.limit("5 per 15 minutes", key_func=get_account_key)
@blueprint.input(MagicLinkRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_magic_link(body: MagicLinkRequest) -> Response:
    """E-mail a single-use sign-in link. The reply is the same for unknown addresses."""
    magic_links.create_magic_link(body.email, body.purpose, body.locale)
    return Response(status=204)


@blueprint.post("/magic/redeem")
@limiter.limit("100 per 15 minutes", deduct_when=is_rejected_attempt)
@blueprint.input(RedeemMagicLinkRequest, arg_name="body")
@blueprint.output(MagicLinkSignInResponse)
def redeem_magic_link(body: RedeemMagicLinkRequest) -> MagicLinkSignInResponse:
    """Sign in with a link's code. An unknown address gets a new account."""
    return magic_links.sign_in_with_code(body.code)


@blueprint.post("/refresh")
@blueprint.auth_required(refresh_auth)
@blueprint.output(TokenPairResponse)
def refresh_tokens() -> TokenPairResponse:
    """Exchange the refresh token, sent as the bearer token, for a new pair."""
    return auth_sessions.rotate_tokens(get_refresh_claims())


@blueprint.post("/logout")
@blueprint.auth_required(user_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> Response:
    """Revoke this device's tokens and close its sockets."""
    auth_sessions.revoke_auth_session(get_current_auth_session())
    return Response(status=204)
