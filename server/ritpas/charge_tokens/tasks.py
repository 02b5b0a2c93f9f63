"""Tells every charge operator whether a physical token is valid."""

from ritpas.charge_tokens.models import ChargeToken
from ritpas.core.clock import get_current_time


def publish_token(token: ChargeToken) -> None:
    token.published_at = get_current_time()
