"""Probes for the app and the load balancer."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response
from redis import Redis, RedisError
from sqlalchemy import select

from ritpas.core.config import get_settings
from ritpas.core.database import db
from ritpas.core.redis_options import REDIS_TIMEOUT_OPTIONS
from ritpas.core.schemas import ResponseModel

blueprint = APIBlueprint("health", __name__)


class ReadinessResponse(ResponseModel):
    is_redis_reachable: bool


def ping_redis() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as client:
            return bool(client.ping())
    except RedisError:
        return False


@blueprint.get("/health")
@blueprint.output(EmptySchema, status_code=204)
def check_health() -> Response:
    """Report that the process answers. The app probes its connection with this."""
    return Response(status=204)


@blueprint.get("/ready")
@blueprint.output(ReadinessResponse)
def check_readiness() -> ReadinessResponse:
    """Report whether this instance can serve requests.

    Answers 503 without PostgreSQL. Without Redis it stays ready, because payments still work.
    """
    db.session.execute(select(1))
    return ReadinessResponse(is_redis_reachable=ping_redis())
