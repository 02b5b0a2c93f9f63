"""Authenticates Socket.IO connections. The server picks the room; a client cannot."""

from flask import request
from flask_socketio import SocketIO, join_room
from sqlalchemy import delete

from ritpas.accounts.authentication import find_auth_session
from ritpas.accounts.models import SocketConnection
from ritpas.core.database import atomic, db
from ritpas.core.realtime import get_user_room


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def accept_connection(auth: object = None) -> bool:
    access_token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(access_token, str):
        return False
    with atomic():
        auth_session = find_auth_session(access_token)
        if auth_session is None or auth_session.user.company_id is None:
            return False
        db.session.add(SocketConnection(socket_id=get_socket_id(), auth_session_id=auth_session.id))
    join_room(get_user_room(auth_session.user_id))
    return True


@atomic()
def delete_connection(_reason: str) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=get_socket_id()))


def register_socket_handlers(socket_server: SocketIO) -> None:
    socket_server.on_event("connect", accept_connection)
    socket_server.on_event("disconnect", delete_connection)
