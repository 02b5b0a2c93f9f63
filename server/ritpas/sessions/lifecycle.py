"""Moves a session through the state machine, with the side effects of each transition.

Every function that takes a session must be called inside `edit_session`.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, or_

from ritpas.accounts.models import User
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, select_for_update
from ritpas.core.outbox import outbox_task_by_name
from ritpas.core.realtime import CacheTag, publish_event, publish_invalidation
from ritpas.sessions.billing import sync_pending_transaction
from ritpas.sessions.models import FailureReason, MobilitySession, SessionOrigin, SessionType
from ritpas.sessions.queries import IS_OPEN, RESPONSE_LOAD_OPTIONS, list_session_ids
from ritpas.sessions.schemas import SessionResponse
from ritpas.sessions.state_machine import Event, Phase

# The handler is in tasks.py, which imports this module.
SEND_COMMAND_TASK_NAME = "sessions.send_command"


@contextmanager
def edit_session(session_id: UUID) -> Iterator[MobilitySession]:
    """Lock the session and yield it; then update its transaction and notify the user's apps.

    The user's row lock serializes all changes to that user's sessions and CDRs.
    """
    is_requested_session = MobilitySession.id == session_id
    with atomic():
        db.session.scalar(select_for_update(User).join(MobilitySession).where(is_requested_session))
        session = db.session.scalars(
            select_for_update(MobilitySession)
            .options(*RESPONSE_LOAD_OPTIONS)
            .where(is_requested_session)
        ).one()
        previous_phase = session.phase
        enforce_deadline(session)

        yield session

        sync_pending_transaction(session)
        session.revision += 1
        payload = SessionResponse.model_validate(session).model_dump(mode="json", by_alias=True)
        publish_event(session.user_id, "session", payload)
        if session.phase != previous_phase or session.revision == 1:
            publish_invalidation(session.user_id, CacheTag.SESSIONS)


def enforce_deadline(session: MobilitySession) -> None:
    if session.deadline_at is None or session.deadline_at > get_current_time():
        return
    match session.phase:
        case Phase.STARTING:
            session.apply_event(Event.FAIL_START, FailureReason.TIMEOUT)
        case Phase.ACTIVE:
            request_stop(session, session.ends_at)
        case Phase.STOPPING:
            session.apply_event(Event.FAIL_STOP, FailureReason.TIMEOUT)
        case Phase.STOP_FAILED:
            assume_end(session)


def enforce_deadlines(*conditions: ColumnElement[bool]) -> None:
    """Advance the overdue sessions that match `conditions`."""
    is_overdue = MobilitySession.deadline_at <= get_current_time()
    for session_id in list_session_ids(IS_OPEN, is_overdue, *conditions):
        # Entering the block enforces the deadline.
        with edit_session(session_id):
            pass


def load_current_session(session_id: UUID) -> MobilitySession:
    """Enforce the deadline first, so that an overdue start never reaches the operator."""
    enforce_deadlines(MobilitySession.id == session_id)
    return db.session.get_one(
        MobilitySession, session_id, options=RESPONSE_LOAD_OPTIONS, populate_existing=True
    )


def enqueue_command(session: MobilitySession) -> None:
    """Have the worker send the start or stop that the phase calls for at delivery time."""
    session.command_id = uuid4()
    outbox_task_by_name[SEND_COMMAND_TASK_NAME].enqueue(session.id, session.command_id)


def request_stop(session: MobilitySession, requested_at: datetime | None = None) -> None:
    """Stop a confirmed session. Cancel an unconfirmed one, which stops it if it starts later."""
    if session.phase in (Phase.STARTING, Phase.START_FAILED, Phase.ACTIVE):
        session.stop_requested_at = requested_at or get_current_time()
    session.apply_event(Event.FAIL_START, FailureReason.CANCELLED)
    if session.apply_event(Event.REQUEST_STOP):
        enqueue_command(session)


def is_start_abandoned(session: MobilitySession) -> bool:
    """Whether the user now charges at another EVSE, or another user at this one.

    A session of the same user at the same EVSE is a retry, which the operator will refuse.
    """
    user_id, evse_id = MobilitySession.user_id, MobilitySession.evse_id
    is_conflicting = or_(
        and_(user_id == session.user_id, evse_id != session.evse_id),
        and_(user_id != session.user_id, evse_id == session.evse_id),
    )
    return bool(list_session_ids(IS_OPEN, is_conflicting))


def confirm_start(session: MobilitySession) -> None:
    """Make the session active, and stop it at once if it must not continue."""
    if not session.apply_event(Event.CONFIRM_START):
        return
    is_late = session.is_reopened and session.origin == SessionOrigin.APP
    if is_late and session.type == SessionType.PARK:
        # The user was told that parking had not started, and may have paid in another way.
        request_stop(session, session.started_at)
    elif (
        session.stop_requested_at is not None
        or not session.user.is_active
        or (is_late and is_start_abandoned(session))
    ):
        request_stop(session)


def end_session(session: MobilitySession, ended_at: datetime) -> None:
    """Apply the end that the operator reports, or its correction of `ended_at`."""
    session.apply_event(Event.END)
    if session.phase == Phase.ENDED:
        session.ended_at = max(ended_at, session.started_at)


def assume_end(session: MobilitySession) -> None:
    """Close a session whose stop the operator does not confirm, at the time of the stop request."""
    if session.apply_event(Event.ASSUME_END):
        assert session.stop_requested_at is not None
        session.ended_at = max(session.stop_requested_at, session.started_at)
