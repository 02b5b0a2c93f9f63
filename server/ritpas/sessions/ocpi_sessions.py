"""Applies the OCPI Sessions that an operator pushes, or that are pulled from it."""

from http import HTTPStatus
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from ritpas.charge_tokens.ocpi_tokens import find_ocpi_token
from ritpas.core.database import atomic, db, lock_row, select_for_update
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.models import Operator
from ritpas.sessions.estimates import round_cents
from ritpas.sessions.lifecycle import confirm_start, edit_session, end_session, request_stop
from ritpas.sessions.matching import find_report_user, resolve_session_id
from ritpas.sessions.models import FailureReason, MobilitySession, OperatorSession
from ritpas.sessions.ocpi_schemas import OcpiSession, OcpiSessionPatch, OcpiSessionStatus
from ritpas.sessions.state_machine import UNCONFIRMED_PHASES, Event, Phase

MAX_PATCHED_PERIOD_COUNT = 500


def lock_operator_session(key: dict[str, str]) -> OperatorSession:
    stored_session = db.session.scalar(select_for_update(OperatorSession).filter_by(**key))
    if stored_session is None:
        message = f"session_id={key['external_id']!r} is unknown"
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, message, HTTPStatus.NOT_FOUND)
    return stored_session


@atomic()
def get_session_document(key: dict[str, str]) -> dict[str, Any]:
    return lock_operator_session(key).document


@atomic()
def receive_session_patch(operator: Operator, key: dict[str, str], changes: dict[str, Any]) -> None:
    """Replace the supplied fields, except `charging_periods`, which are appended."""
    added_periods = OcpiSessionPatch.model_validate(changes).charging_periods
    document = lock_operator_session(key).document
    stored_periods = document.get("charging_periods") or []
    periods = stored_periods + [period for period in added_periods if period not in stored_periods]
    merged_periods = {"charging_periods": periods[-MAX_PATCHED_PERIOD_COUNT:]}
    receive_session(operator, document | changes | merged_periods)


@atomic()
def receive_session(operator: Operator, document: dict[str, Any]) -> None:
    report = OcpiSession.model_validate(document)
    db.session.execute(
        insert(OperatorSession)
        .values(**report.get_key(), last_updated=report.last_updated, document={})
        .on_conflict_do_nothing()
    )
    stored_session = lock_operator_session(report.get_key())
    if stored_session.document == document:
        return
    is_newest = report.last_updated >= stored_session.last_updated
    if is_newest:
        stored_session.document = document
        stored_session.last_updated = report.last_updated

    user = find_report_user(operator, report)
    if user is None or report.status == OcpiSessionStatus.RESERVATION:
        return
    lock_row(user)
    with edit_session(resolve_session_id(operator, user, report)) as session:
        if is_newest:
            session.reported_at = report.last_updated
        if is_newest and not session.is_settled:
            copy_meter_values(session, operator, report)
        # An outdated PATCH can be the only message that carries a status change.
        apply_status(session, report)


def copy_meter_values(session: MobilitySession, operator: Operator, report: OcpiSession) -> None:
    session.started_at = report.start_date_time
    session.ended_at = session.ended_at and max(session.ended_at, session.started_at)
    session.kwh = report.kwh
    session.power_kw = report.find_latest_volume("POWER")
    battery_percent = report.find_latest_volume("STATE_OF_CHARGE")
    if battery_percent is not None and 0 <= battery_percent <= 100:
        session.battery_percent = round(battery_percent)
    if session.tariff_cents_per_kwh is None and report.total_cost is not None:
        session.currency = report.currency
        gross_cents = report.total_cost.get_gross_cents(operator.vat_percent)
        session.operator_cost_cents = round_cents(gross_cents)


def was_token_blocked_at_start(report: OcpiSession) -> bool:
    match = find_ocpi_token(report.cdr_token.uid, report.cdr_token.type)
    if match is None or match.token.valid:
        return False
    return match.token.last_updated <= report.start_date_time


def apply_active_status(session: MobilitySession, report: OcpiSession) -> None:
    if session.phase in UNCONFIRMED_PHASES:
        confirm_start(session)
        # A charger that is offline or has cached an approval starts without asking.
        if was_token_blocked_at_start(report):
            request_stop(session)
    elif session.phase == Phase.END_ASSUMED and report.last_updated > session.state_changed_at:
        session.apply_event(Event.REOPEN)
        request_stop(session)


def apply_status(session: MobilitySession, report: OcpiSession) -> None:
    match report.status:
        case OcpiSessionStatus.ACTIVE:
            apply_active_status(session, report)
        case OcpiSessionStatus.COMPLETED if report.end_date_time is not None:
            end_session(session, report.end_date_time)
        case OcpiSessionStatus.COMPLETED if session.phase != Phase.ENDED:
            end_session(session, report.last_updated)
        case OcpiSessionStatus.INVALID:
            session.apply_event(Event.INVALIDATE, FailureReason.INVALIDATED)
