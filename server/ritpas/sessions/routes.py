from uuid import UUID

from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, linked_user_auth
from ritpas.core.realtime import CacheTag
from ritpas.sessions import queries, service
from ritpas.sessions.schemas import (
    SessionEndTimeRequest,
    SessionListQuery,
    SessionListResponse,
    SessionResponse,
    StartSessionRequest,
)

blueprint = APIBlueprint("sessions", __name__, tag=CacheTag.SESSIONS)


@blueprint.post("/sessions")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(StartSessionRequest, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
def start_session(body: StartSessionRequest) -> SessionResponse:
    """Start charging or parking.

    The session is `starting` until the operator confirms it. A repeated `idempotencyKey` returns
    the same session.
    """
    return SessionResponse.model_validate(service.start_session(get_current_user(), body))


@blueprint.get("/sessions")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(SessionListQuery, location="query", arg_name="query")
@blueprint.output(SessionListResponse)
def list_sessions(query: SessionListQuery) -> SessionListResponse:
    """List the user's sessions, newest first. `open=true` lists those that may be running."""
    return SessionListResponse.model_validate(queries.list_sessions(get_current_user(), query))


@blueprint.get("/sessions/<uuid:session_id>")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(SessionResponse)
def get_session(session_id: UUID) -> SessionResponse:
    """Get one of the user's sessions."""
    return SessionResponse.model_validate(queries.get_session(get_current_user(), session_id))


@blueprint.post("/sessions/<uuid:session_id>/stop")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(SessionResponse)
def stop_session(session_id: UUID) -> SessionResponse:
    """Stop a session, retry a failed stop, or cancel a start. Never refused."""
    return SessionResponse.model_validate(service.stop_session(get_current_user(), session_id))


@blueprint.put("/sessions/<uuid:session_id>/end-time")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(SessionEndTimeRequest, arg_name="body")
@blueprint.output(SessionResponse)
def set_session_end_time(session_id: UUID, body: SessionEndTimeRequest) -> SessionResponse:
    """Set, move or clear the time at which the server stops a parking session."""
    session = service.set_end_time(get_current_user(), session_id, body.ends_at)
    return SessionResponse.model_validate(session)
