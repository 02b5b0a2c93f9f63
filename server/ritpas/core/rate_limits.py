"""Rate limits, counted in Redis, or per process while Redis is unreachable."""

import math
import time

from flask import Flask, Response
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from ritpas.core.config import Settings
from ritpas.core.redis_options import REDIS_TIMEOUT_OPTIONS

limiter = Limiter(key_func=get_remote_address)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)


def is_rejected_attempt(response: Response) -> bool:
    """A `deduct_when` condition: only wrong credentials or codes count against the limit."""
    return response.status_code in {401, 403, 422}


def get_retry_after_seconds() -> int:
    exceeded_limit = limiter.current_limit
    assert exceeded_limit is not None
    return max(1, math.ceil(exceeded_limit.reset_at - time.time()))
