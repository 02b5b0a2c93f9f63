"""What a user does with a session."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from ritpas.accounts.models import User
from ritpas.accounts.service import lock_active_user
from ritpas.budgets.service import check_spending_allowed
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.core.errors import IdempotencyKeyReusedError, NotFoundError
from ritpas.locations.models import Location
from ritpas.policies.models import Service
from ritpas.sessions.connectors import attach_connector, get_startable_connector
from ritpas.sessions.errors import (
    ConnectorOccupiedError,
    InvalidEndTimeError,
    SessionAlreadyOpenError,
    SessionNotActiveError,
)
from ritpas.sessions.license_plates import save_license_plate
from ritpas.sessions.lifecycle import (
    edit_session,
    enforce_deadlines,
    enqueue_command,
    request_stop,
)
from ritpas.sessions.models import MobilitySession, SavedLicensePlate, SessionType
from ritpas.sessions.queries import IS_OPEN, get_session, list_session_ids
from ritpas.sessions.schemas import StartSessionRequest
from ritpas.sessions.state_machine import Phase

MAX_END_TIME_OFFSET = timedelta(days=7)


@atomic()
def start_session(user: User, request: StartSessionRequest) -> MobilitySession:
    """Create a starting session, or return the one that has the request's idempotency key."""
    lock_active_user(user)
    is_own_session = MobilitySession.user_id == user.id
    enforce_deadlines(is_own_session)
    if repeated_session := find_repeated_session(user, request):
        return repeated_session

    service = Service(request.type)
    location = db.session.get(Location, request.location_id)
    if location is None or not location.is_visible or location.type.service != service:
        raise NotFoundError
    check_spending_allowed(user, service, location.country_code)
    if list_session_ids(IS_OPEN, is_own_session, MobilitySession.type == request.type):
        raise SessionAlreadyOpenError

    session = build_session(user, location, request)
    insert_session(session)
    with edit_session(session.id):
        enqueue_command(session)
    return session


def find_repeated_session(user: User, request: StartSessionRequest) -> MobilitySession | None:
    session = db.session.scalar(
        select(MobilitySession).filter_by(user_id=user.id, idempotency_key=request.idempotency_key)
    )
    if session and StartSessionRequest.model_validate(session.start_request) != request:
        raise IdempotencyKeyReusedError
    return session


def build_session(user: User, location: Location, request: StartSessionRequest) -> MobilitySession:
    session = MobilitySession(
        user_id=user.id,
        type=request.type,
        location_id=location.id,
        idempotency_key=request.idempotency_key,
        start_request=request.model_dump(mode="json"),
    )
    if request.type == SessionType.CHARGE:
        assert request.connector_id is not None
        attach_connector(session, get_startable_connector(location, request.connector_id))
    else:
        assert request.license_plate is not None
        plate = save_license_plate(user, request.license_plate, request.license_plate_country_code)
        session.license_plate = plate.license_plate
        session.license_plate_country_code = plate.country_code
        session.tariff_cents_per_hour = location.tariff_cents_per_hour
        session.ends_at = validate_end_time(request.ends_at)
    return session


def insert_session(session: MobilitySession) -> None:
    db.session.add(session)
    try:
        db.session.flush()
    except IntegrityError as error:
        # Under the user's lock, only another user's start on the same EVSE can conflict.
        if isinstance(error.orig, UniqueViolation):
            raise ConnectorOccupiedError from error
        raise


def validate_end_time(ends_at: datetime | None) -> datetime | None:
    if ends_at is None:
        return None
    now = get_current_time()
    if not now < ends_at <= now + MAX_END_TIME_OFFSET:
        raise InvalidEndTimeError
    return ends_at.astimezone(UTC)


def stop_session(user: User, session_id: UUID) -> MobilitySession:
    """Neither policy nor budget blocks a stop, and a repeat changes nothing."""
    with edit_session(get_session(user, session_id).id) as session:
        request_stop(session)
    return session


def set_end_time(user: User, session_id: UUID, ends_at: datetime | None) -> MobilitySession:
    with edit_session(get_session(user, session_id).id) as session:
        if session.type != SessionType.PARK or session.phase not in (Phase.STARTING, Phase.ACTIVE):
            raise SessionNotActiveError
        session.ends_at = validate_end_time(ends_at)
    return session


@atomic()
def stop_open_sessions(user: User) -> None:
    for session_id in list_session_ids(IS_OPEN, MobilitySession.user_id == user.id):
        stop_session(user, session_id)


@atomic()
def erase_personal_data(user: User) -> None:
    """Erase the user's licence plates. Sessions and CDRs are financial records, and stay."""
    db.session.execute(delete(SavedLicensePlate).filter_by(user_id=user.id))
    db.session.execute(
        update(MobilitySession)
        .filter_by(user_id=user.id)
        .values(license_plate=None, license_plate_country_code=None, start_request=None)
    )
