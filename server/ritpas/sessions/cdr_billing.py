"""Turns each CDR into exactly one transaction, in whichever order the CDRs arrive."""

from collections.abc import Sequence

import pycountry
from sqlalchemy import select

from ritpas.accounts.models import User
from ritpas.core.database import atomic, db, lock_row, select_for_update
from ritpas.sessions.billing import FinalCost, bill_final_cost
from ritpas.sessions.cdr_costs import calculate_credit_cost, calculate_debit_cost
from ritpas.sessions.exchange_rates import find_units_per_euro
from ritpas.sessions.lifecycle import edit_session
from ritpas.sessions.matching import resolve_session_id
from ritpas.sessions.models import CdrStatus, ChargeDetailRecord, MobilitySession
from ritpas.sessions.ocpi_schemas import OcpiCdr, OcpiCdrLocation, build_object_key
from ritpas.sessions.state_machine import Event
from ritpas.transactions.models import Transaction


@atomic()
def bill_cdrs_of_user(user: User) -> None:
    """Bill every CDR of the user that can be billed. A billed CDR can unblock another."""
    lock_row(user)
    has_progress = True
    while has_progress:
        records = lock_records(user_id=user.id, transaction_id=None)
        for record in records:
            cdr = OcpiCdr.model_validate(record.document)
            record.status = (
                bill_credit(record, cdr) if cdr.credit else bill_debit(record, cdr, user)
            )
        has_progress = any(record.transaction_id for record in records)


def bill_cdrs_awaiting_rate() -> None:
    user_ids = select(ChargeDetailRecord.user_id).filter_by(status=CdrStatus.AWAITING_RATE)
    for user in db.session.scalars(select(User).where(User.id.in_(user_ids))).all():
        bill_cdrs_of_user(user)


def lock_records(**column_values: object) -> Sequence[ChargeDetailRecord]:
    statement = select_for_update(ChargeDetailRecord).filter_by(**column_values)
    return db.session.scalars(statement.order_by(ChargeDetailRecord.received_at)).all()


def bill_debit(record: ChargeDetailRecord, cdr: OcpiCdr, user: User) -> CdrStatus:
    record.session_id = record.session_id or resolve_session_id(record.operator, user, cdr)
    if is_period_billed(record, cdr) and not lock_waiting_credits(record):
        return CdrStatus.AWAITING_CREDIT

    with edit_session(record.session_id) as session:
        if not session.is_settled:
            session.apply_event(Event.END)
            session.started_at = cdr.start_date_time
            session.ended_at = max(cdr.end_date_time, cdr.start_date_time)
            session.kwh = cdr.total_energy
        units_per_euro = find_units_per_euro(cdr.currency, session.started_at)
        if units_per_euro is None:
            return CdrStatus.AWAITING_RATE
        cost = calculate_debit_cost(cdr, record.operator, units_per_euro)
        create_cdr_transaction(session, record, cdr, cost)
    return CdrStatus.BILLED


def bill_credit(record: ChargeDetailRecord, cdr: OcpiCdr) -> CdrStatus:
    assert cdr.credit_reference_id is not None
    originals = lock_records(
        **build_object_key(cdr.country_code, cdr.party_id, cdr.credit_reference_id),
        user_id=record.user_id,
        status=CdrStatus.BILLED,
        credited_external_id=None,
    )
    if not originals:
        return CdrStatus.AWAITING_ORIGINAL

    [original] = originals
    assert original.session_id is not None
    original.status = CdrStatus.CREDITED
    record.session_id = original.session_id
    with edit_session(original.session_id) as session:
        create_cdr_transaction(session, record, cdr, calculate_credit_cost(cdr, original))
    return CdrStatus.BILLED


def is_period_billed(record: ChargeDetailRecord, cdr: OcpiCdr) -> bool:
    """Whether an uncredited CDR of the same session covers part of this CDR's period."""
    billed_records = lock_records(
        session_id=record.session_id, status=CdrStatus.BILLED, credited_external_id=None
    )
    billed_cdrs = [OcpiCdr.model_validate(billed.document) for billed in billed_records]
    return any(
        billed.start_date_time == cdr.start_date_time
        or max(billed.start_date_time, cdr.start_date_time)
        < min(billed.end_date_time, cdr.end_date_time)
        for billed in billed_cdrs
    )


def lock_waiting_credits(original: ChargeDetailRecord) -> Sequence[ChargeDetailRecord]:
    return lock_records(
        transaction_id=None,
        party_country_code=original.party_country_code,
        party_id=original.party_id,
        credited_external_id=original.external_id,
    )


def create_cdr_transaction(
    session: MobilitySession, record: ChargeDetailRecord, cdr: OcpiCdr, cost: FinalCost
) -> None:
    transaction = bill_final_cost(session, cost)
    if session.location is None:
        copy_merchant(transaction, cdr.cdr_location)
    record.transaction_id = transaction.id
    record.units_per_euro = cost.units_per_euro


def copy_merchant(transaction: Transaction, location: OcpiCdrLocation) -> None:
    country = pycountry.countries.get(alpha_3=location.country)
    transaction.merchant_name = location.name or location.address
    transaction.address = location.address
    transaction.city = location.city
    transaction.country_code = country.alpha_2 if country else None
