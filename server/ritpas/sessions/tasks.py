from datetime import timedelta
from uuid import UUID

import structlog

from ritpas.core.outbox import outbox_task
from ritpas.core.tasks import periodic_task
from ritpas.sessions.lifecycle import (
    SEND_COMMAND_TASK_NAME,
    edit_session,
    enforce_deadlines,
    enqueue_command,
    load_current_session,
)
from ritpas.sessions.models import MobilitySession, SessionType
from ritpas.sessions.ocpi_commands import send_charging_command
from ritpas.sessions.ocpi_pull import pull_sessions_and_cdrs
from ritpas.sessions.parking_operator import poll_parking_sessions, sync_parking_session
from ritpas.sessions.queries import list_session_ids
from ritpas.sessions.state_machine import Phase

logger = structlog.get_logger()


@outbox_task(SEND_COMMAND_TASK_NAME)
def send_command(session_id: UUID, command_id: UUID) -> None:
    session = load_current_session(session_id)
    if session.command_id != command_id:
        return
    if session.type == SessionType.CHARGE:
        send_charging_command(session, command_id)
    else:
        sync_parking_session(session)


@periodic_task("sessions.advance_overdue_sessions", timedelta(seconds=2))
def advance_overdue_sessions() -> None:
    enforce_deadlines()


@periodic_task("sessions.retry_failed_stops", timedelta(minutes=1))
def retry_failed_stops() -> None:
    for session_id in list_session_ids(MobilitySession.phase == Phase.STOP_FAILED):
        with edit_session(session_id) as session:
            enqueue_command(session)


@periodic_task("sessions.pull_charge_operators", timedelta(minutes=1))
def pull_charge_operators() -> None:
    for failure in pull_sessions_and_cdrs():
        logger.error("ocpi_pull_failed", reason=failure)


@periodic_task("sessions.poll_parking_operator", timedelta(minutes=2))
def poll_parking_operator() -> None:
    poll_parking_sessions()
