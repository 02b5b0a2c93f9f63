"""Socket.IO events to a user's open apps.

Delivery is best-effort: the app refetches after it reconnects, and polls an open session.
"""

import logging
from enum import StrEnum
from typing import Any, cast
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import RedisManager

from ritpas.core.config import Settings
from ritpas.core.database import run_after_commit
from ritpas.core.redis_options import REDIS_TIMEOUT_OPTIONS
from ritpas.core.threads import is_gevent_worker

# The only message that a client sends is the connection request with its access token.
MAX_SOCKET_MESSAGE_BYTES = 4096


class CacheTag(StrEnum):
    """An OpenAPI tag, which is also the app's cache tag for the operations that carry it."""

    ADMIN = "Admin"
    AUTH = "Auth"
    BUDGETS = "Budgets"
    CARD = "Card"
    CHARGE_TOKEN = "ChargeToken"
    CLAIMS = "Claims"
    GEO = "Geo"
    LICENSE_PLATES = "LicensePlates"
    LOCATIONS = "Locations"
    ME = "Me"
    POLICY = "Policy"
    SESSIONS = "Sessions"
    STATEMENTS = "Statements"
    TRANSACTIONS = "Transactions"


def configure_realtime(app: Flask, settings: Settings) -> SocketIO:
    channel = f"{settings.redis_key_prefix}:socketio"
    # Publishing has its own connection because the subscriber cannot have a read timeout.
    app.extensions["realtime_publisher"] = RedisManager(
        settings.redis_url, channel=channel, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS
    )
    return SocketIO(
        app,
        message_queue=settings.redis_url,
        channel=channel,
        async_mode="gevent" if is_gevent_worker() else "threading",
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # The default loggers add a plain-text handler beside the JSON one.
        logger=logging.getLogger("socketio.server"),
        engineio_logger=logging.getLogger("engineio.server"),
        # Sockets authenticate with a bearer token, never a cookie, so Origin grants nothing.
        cors_allowed_origins="*",
    )


def get_socket_server() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_event(user_id: UUID, event_name: str, payload: dict[str, Any]) -> None:
    """Emit the event to the user's room after the enclosing `atomic` block commits."""
    publisher = current_app.extensions["realtime_publisher"]
    run_after_commit(lambda: publisher.emit(event_name, payload, room=get_user_room(user_id)))


def publish_invalidation(user_id: UUID, *tags: CacheTag) -> None:
    """Make the user's open apps refetch the queries that carry one of `tags`."""
    publish_event(user_id, "invalidate", {"tags": list(tags)})
