"""Keeps a parking session and its APDS counterpart in agreement. Call outside `atomic`."""

from datetime import timedelta
from uuid import UUID

import httpx
import structlog
from sqlalchemy import and_, or_

from ritpas.clients.apds import ParkingRequest
from ritpas.clients.registry import get_clients
from ritpas.core.clock import get_current_time
from ritpas.core.database import release_connection
from ritpas.sessions.billing import FinalCost, bill_final_cost
from ritpas.sessions.exchange_rates import find_units_per_euro
from ritpas.sessions.lifecycle import (
    assume_end,
    confirm_start,
    edit_session,
    end_session,
    load_current_session,
    request_stop,
)
from ritpas.sessions.models import FailureReason, MobilitySession, SessionType
from ritpas.sessions.queries import list_session_ids
from ritpas.sessions.state_machine import UNSETTLED_PHASES, Event, Phase

logger = structlog.get_logger()

LATE_START_POLL_PERIOD = timedelta(hours=24)
FEE_POLL_PERIOD = timedelta(days=60)


def build_parking_request(session: MobilitySession) -> ParkingRequest:
    assert session.location is not None
    assert session.license_plate is not None
    assert session.license_plate_country_code is not None
    return ParkingRequest(
        session_id=session.id,
        zone_id=session.location.external_id,
        license_plate=session.license_plate,
        country_code=session.license_plate_country_code,
        started_at=session.started_at,
    )


def start_parking(session: MobilitySession) -> None:
    apds = get_clients().apds
    parking = build_parking_request(session)
    has_right = apds.assign_right(parking)
    # The start can be cancelled or time out during that request.
    if load_current_session(session.id).phase != Phase.STARTING:
        return
    release_connection()
    is_registered = has_right and apds.start_session(parking)
    with edit_session(session.id):
        if is_registered:
            confirm_start(session)
        else:
            session.apply_event(Event.FAIL_START, FailureReason.REFUSED)


def detect_late_start(session_id: UUID) -> None:
    if get_clients().apds.fetch_session(session_id) is not None:
        with edit_session(session_id) as session:
            confirm_start(session)


def detect_operator_end(session_id: UUID) -> None:
    """The operator ends a session itself, for example at the zone's maximum duration."""
    apds_session = get_clients().apds.fetch_session(session_id)
    if apds_session is None or apds_session.actual_end is not None:
        with edit_session(session_id) as session:
            request_stop(session)


def stop_parking(session: MobilitySession) -> None:
    assert session.stop_requested_at is not None
    apds_session = get_clients().apds.stop_session(session.id, session.stop_requested_at)
    with edit_session(session.id):
        if apds_session is None:
            assume_end(session)
        elif apds_session.actual_end is not None:
            end_session(session, apds_session.actual_end)
        else:
            session.apply_event(Event.FAIL_STOP, FailureReason.REFUSED)
            return
    settle_parking(session.id)


def settle_parking(session_id: UUID) -> None:
    fee = get_clients().apds.fetch_fee(session_id)
    if fee is None:
        return
    with edit_session(session_id) as session:
        rate = find_units_per_euro(fee.currency_type, session.started_at)
        if rate is not None and not session.is_settled:
            bill_final_cost(session, FinalCost(fee.currency_type, rate, fee.currency_value * 100))


def sync_parking_session(session: MobilitySession) -> None:
    release_connection()
    match session.phase:
        case Phase.STARTING:
            start_parking(session)
        case Phase.START_FAILED:
            detect_late_start(session.id)
        case Phase.ACTIVE:
            detect_operator_end(session.id)
        case Phase.STOPPING | Phase.STOP_FAILED | Phase.END_ASSUMED:
            stop_parking(session)
        case Phase.ENDED:
            settle_parking(session.id)


def poll_parking_sessions() -> None:
    """Synchronize the sessions that await the operator and have no command in progress."""
    now = get_current_time()
    phase, ended_at = MobilitySession.phase, MobilitySession.ended_at
    awaits_operator = or_(
        phase == Phase.ACTIVE,
        and_(phase == Phase.START_FAILED, ended_at > now - LATE_START_POLL_PERIOD),
        and_(phase.in_(UNSETTLED_PHASES), ended_at > now - FEE_POLL_PERIOD),
    )
    for session_id in list_session_ids(MobilitySession.type == SessionType.PARK, awaits_operator):
        try:
            sync_parking_session(load_current_session(session_id))
        except (httpx.HTTPError, ValueError):
            logger.exception("parking_poll_failed", session_id=session_id)
