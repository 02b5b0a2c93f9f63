"""Encodes and decodes the JWTs of an AuthSession."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError

from ritpas.accounts.models import AuthSession
from ritpas.accounts.schemas import TokenPairResponse
from ritpas.core.config import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    refresh_generation: int


def configure_tokens(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_SECRET_KEY=Key.load(settings.jwt_secret_key.get_secret_value(), "HS256"),
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        JWT_REFRESH_TOKEN_EXPIRES=REFRESH_TOKEN_LIFETIME,
        JWT_COOKIE_CSRF_PROTECT=False,
        # Tolerates clock differences between API machines.
        JWT_DECODE_LEEWAY=5,
    )
    JWTManager(app)


def create_token_pair(auth_session: AuthSession) -> TokenPairResponse:
    identity = str(auth_session.user_id)
    claims = {"sid": str(auth_session.id), "generation": auth_session.refresh_generation}
    return TokenPairResponse(
        access_token=create_access_token(identity, additional_claims=claims),
        refresh_token=create_refresh_token(identity, additional_claims=claims),
    )


def decode_claims(token: str, token_type: Literal["access", "refresh"]) -> TokenClaims | None:
    """Return None if `token` is malformed, forged, expired or not of `token_type`."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    if claims["type"] != token_type:
        return None
    return TokenClaims(UUID(claims["sid"]), claims["generation"])
