"""Finds the user and the session that an OCPI Session or CDR is about."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select

from ritpas.accounts.models import User
from ritpas.charge_tokens.ocpi_tokens import OcpiTokenType, find_user_by_token
from ritpas.core.database import db
from ritpas.locations.models import Connector, Location
from ritpas.locations.ocpi_ids import derive_connector_id, derive_evse_id, derive_location_id
from ritpas.operators.models import Operator
from ritpas.sessions.connectors import attach_connector
from ritpas.sessions.models import MobilitySession, SessionOrigin, SessionType
from ritpas.sessions.ocpi_schemas import MAX_TIME, ChargeReport, OcpiSession
from ritpas.sessions.queries import IS_OPEN
from ritpas.sessions.state_machine import UNCONFIRMED_PHASES, Phase

# Covers a charger that starts late, and the difference between its clock and ours.
TIME_TOLERANCE = timedelta(minutes=5)

# Another process may have changed a loaded session before the user's lock was taken.
SELECT_SESSION = select(MobilitySession).execution_options(populate_existing=True)


def get_origin(report: ChargeReport) -> SessionOrigin:
    is_app_token = report.cdr_token.type == OcpiTokenType.APP_USER
    return SessionOrigin.APP if is_app_token else SessionOrigin.TOKEN


def get_location_id(report: ChargeReport) -> UUID:
    return derive_location_id(report.country_code, report.party_id, report.location_id)


def get_evse_id(report: ChargeReport) -> UUID:
    return derive_evse_id(get_location_id(report), report.evse_uid)


def find_by_session_id(report: ChargeReport) -> MobilitySession | None:
    if report.session_id is None:
        return None
    return db.session.scalar(
        SELECT_SESSION.filter_by(
            party_country_code=report.country_code,
            party_id=report.party_id,
            operator_session_id=report.session_id,
        )
    )


def find_by_reference(operator: Operator, report: ChargeReport) -> MobilitySession | None:
    """START_SESSION sends the session's ID as `authorization_reference`."""
    try:
        session_id = UUID(report.authorization_reference or "")
    except ValueError:
        return None
    return db.session.scalar(SELECT_SESSION.filter_by(id=session_id, operator_id=operator.id))


def has_other_session_id(session: MobilitySession, report: ChargeReport) -> bool:
    known_ids = {session.operator_session_id, report.session_id} - {None}
    return len(known_ids) > 1


def is_same_period(session: MobilitySession, report: ChargeReport) -> bool:
    if has_other_session_id(session, report):
        # Different IDs suggest consecutive sessions, so only a reported overlap counts.
        session_end = session.ended_at or session.reported_at or session.started_at
        report_end = report.end_date_time or report.last_updated
    elif session.phase in UNCONFIRMED_PHASES:
        return True
    else:
        session_end = session.ended_at or MAX_TIME
        report_end = report.end_date_time or MAX_TIME
    return session.started_at == report.start_date_time or (
        session.started_at < report_end and report.start_date_time < session_end
    )


def find_by_evse_and_time(user: User, report: ChargeReport) -> MobilitySession | None:
    window_start = report.start_date_time - TIME_TOLERANCE
    window_end = (report.end_date_time or report.last_updated) + TIME_TOLERANCE
    statement = (
        SELECT_SESSION.filter_by(
            user_id=user.id, origin=get_origin(report), evse_id=get_evse_id(report)
        )
        .where(MobilitySession.started_at <= window_end)
        .where(or_(IS_OPEN, MobilitySession.ended_at >= window_start))
    )
    if isinstance(report, OcpiSession):
        # Two OCPI Sessions never share a MobilitySession: each needs its own STOP_SESSION.
        statement = statement.where(MobilitySession.reported_at.is_(None))
    sessions = [
        session for session in db.session.scalars(statement) if is_same_period(session, report)
    ]
    if report.end_date_time is None:
        # A running session belongs to the retry that the user awaits, not to the failed attempt.
        sessions = [
            session for session in sessions if session.phase != Phase.START_FAILED
        ] or sessions
    return min(
        sessions, key=lambda session: abs(session.started_at - report.start_date_time), default=None
    )


def create_reported_session(
    operator: Operator, user: User, report: ChargeReport
) -> MobilitySession:
    evse_id = get_evse_id(report)
    session = MobilitySession(
        user_id=user.id,
        type=SessionType.CHARGE,
        origin=get_origin(report),
        started_at=report.start_date_time,
        currency=report.currency,
        operator_id=operator.id,
        location=db.session.get(Location, get_location_id(report)),
        evse_id=evse_id,
    )
    if connector := db.session.get(Connector, derive_connector_id(evse_id, report.connector_id)):
        attach_connector(session, connector)
    db.session.add(session)
    db.session.flush()
    return session


def find_report_user(operator: Operator, report: ChargeReport) -> User | None:
    """A known token decides who pays, but an OCPI Session keeps the user of its first version."""
    session = find_by_session_id(report)
    if session and isinstance(report, OcpiSession):
        return session.user
    if user := find_user_by_token(report.cdr_token.uid, report.cdr_token.type):
        return user
    session = session or find_by_reference(operator, report)
    return session.user if session else None


def resolve_session_id(operator: Operator, user: User, report: ChargeReport) -> UUID:
    """Match the report to a session of `user`, or create one. The caller holds the user's lock."""
    identified_session = find_by_session_id(report)
    if identified_session and identified_session.user_id == user.id:
        return identified_session.id

    session = find_by_reference(operator, report)
    # A repeated START_SESSION can start a second session under the same reference.
    if session is None or session.user_id != user.id or has_other_session_id(session, report):
        session = find_by_evse_and_time(user, report)
    session = session or create_reported_session(operator, user, report)
    if identified_session is None and session.reported_at is None:
        session.party_country_code = report.country_code
        session.party_id = report.party_id
        session.operator_session_id = report.session_id or session.operator_session_id
    return session.id
