"""Stores the CDRs that an operator pushes, or that are pulled from it."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ritpas.accounts.models import User
from ritpas.core.database import atomic, db, lock_row, select_for_update
from ritpas.core.errors import NotFoundError
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.models import Operator
from ritpas.sessions.cdr_billing import bill_cdrs_of_user, lock_waiting_credits
from ritpas.sessions.matching import find_report_user
from ritpas.sessions.models import ChargeDetailRecord
from ritpas.sessions.ocpi_schemas import OcpiCdr, build_object_key

logger = structlog.get_logger()


@atomic()
def receive_cdr(operator: Operator, document: dict[str, Any]) -> ChargeDetailRecord:
    """Store and bill a new CDR. A repeat changes nothing."""
    cdr = OcpiCdr.model_validate(document)
    record = db.session.scalar(
        insert(ChargeDetailRecord)
        .values(
            **cdr.get_key(),
            operator_id=operator.id,
            credited_external_id=cdr.credit_reference_id if cdr.credit else None,
            document=document,
        )
        .on_conflict_do_nothing()
        .returning(ChargeDetailRecord)
    )
    if record is None:
        return get_identical_record(cdr)

    if user := find_credited_user(record) or find_report_user(operator, cdr):
        assign_cdr(record.id, user)
    if record.transaction_id is None:
        logger.warning("cdr_not_billed", record_id=record.id, status=record.status)
    return record


def get_identical_record(cdr: OcpiCdr) -> ChargeDetailRecord:
    """Compare parsed values, because a push and a pull may format one CDR differently."""
    record = db.session.scalars(select(ChargeDetailRecord).filter_by(**cdr.get_key())).one()
    stored_cdr = OcpiCdr.model_validate(record.document)
    if stored_cdr.model_dump(exclude={"last_updated"}) != cdr.model_dump(exclude={"last_updated"}):
        message = f"id={cdr.id!r} was received with other content; a CDR is immutable"
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, message)
    return record


def find_credited_user(record: ChargeDetailRecord) -> User | None:
    """For a credit CDR, return the user of its original."""
    if record.credited_external_id is None:
        return None
    key = build_object_key(record.party_country_code, record.party_id, record.credited_external_id)
    return db.session.scalar(select(User).join(ChargeDetailRecord).filter_by(**key))


@atomic()
def assign_cdr(record_id: UUID, user: User) -> ChargeDetailRecord:
    """Bill an unassigned CDR, and the credits that await it, to `user`."""
    # Setting `user_id` before taking this lock would deadlock with an account deletion.
    lock_row(user)
    record = db.session.scalar(
        select_for_update(ChargeDetailRecord).filter_by(id=record_id, user_id=None)
    )
    if record is None:
        raise NotFoundError(f"No unassigned CDR has record_id={record_id}.")
    for assigned_record in (record, *lock_waiting_credits(record)):
        assigned_record.user_id = user.id
    bill_cdrs_of_user(user)
    return record


def get_cdr_document(operator: Operator, record_id: UUID) -> dict[str, Any]:
    record = db.session.get(ChargeDetailRecord, record_id)
    if record is None or record.operator_id != operator.id:
        message = f"record_id={record_id} is unknown"
        raise OcpiError(OcpiStatus.INVALID_PARAMETERS, message, HTTPStatus.NOT_FOUND)
    return record.document


def list_unbilled_cdrs() -> Sequence[ChargeDetailRecord]:
    return db.session.scalars(
        select(ChargeDetailRecord)
        .filter_by(transaction_id=None)
        .order_by(ChargeDetailRecord.received_at)
    ).all()
