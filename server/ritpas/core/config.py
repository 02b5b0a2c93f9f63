"""Settings, read from environment variables and validated at start-up."""

import base64
from typing import Annotated, Literal, cast
from urllib.parse import urlsplit

from flask import current_app
from pydantic import AfterValidator, EmailStr, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(f"must be a random string of at least {MIN_SECRET_LENGTH} characters")
    return secret


def validate_webhook_secret(secret: SecretStr) -> SecretStr:
    base64.b64decode(secret.get_secret_value().removeprefix("whsec_"), validate=True)
    return secret


def validate_https(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme != "https" and parts.hostname not in LOOPBACK_HOSTS:
        raise ValueError("must use https unless the host is loopback")
    return url


def remove_trailing_slash(url: str) -> str:
    return url.rstrip("/")


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret_strength)]
HttpUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(remove_trailing_slash)]
HttpsUrl = Annotated[HttpUrl, AfterValidator(validate_https)]


class Settings(BaseSettings):
    """One field per environment variable; docs/deployment.md describes each."""

    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "ritpas"
    public_url: HttpsUrl
    trusted_proxy_count: int = Field(ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    jwt_secret_key: StrongSecret
    encryption_key: StrongSecret

    smtp_url: str = Field(pattern=r"^smtps?://", repr=False)
    mail_sender: EmailStr
    file_storage_url: str = Field(repr=False)

    ocpi_country_code: str = Field(pattern=r"^[A-Z]{2}$")
    ocpi_party_id: str = Field(pattern=r"^[A-Z0-9]{3}$")

    apds_url: HttpsUrl
    apds_token_url: HttpsUrl
    apds_client_id: str
    apds_client_secret: SecretStr

    card_issuer_url: HttpsUrl
    card_issuer_api_key: SecretStr
    card_issuer_webhook_secret: Annotated[StrongSecret, AfterValidator(validate_webhook_secret)]

    valhalla_url: HttpUrl
    photon_url: HttpUrl

    ios_app_id: str | None = None
    android_cert_fingerprints: list[str] = []


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
