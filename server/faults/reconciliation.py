"""Compares the database with what the providers and the drivers have recorded."""

from collections import Counter
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from benchmarks.measurements import Measurement
from faults.deployment import Deployment
from faults.workflows import Driver
from ritpas.cards.models import Card
from ritpas.claims.models import ClaimStatus, ExpenseClaim
from ritpas.claims.receipts import read_receipt
from ritpas.core.database import atomic, db
from ritpas.core.outbox import OutboxMessage
from ritpas.policies.models import Service
from ritpas.sessions.models import MobilitySession
from ritpas.sessions.state_machine import Phase
from ritpas.transactions.models import Transaction, TransactionSource, TransactionStatus

FINAL_PHASES = (Phase.SETTLED, Phase.START_FAILED)


def convert_to_cents(euros: float) -> int:
    return int((Decimal(str(euros)) * 100).to_integral_value(ROUND_HALF_UP))


def count_rows(condition: ColumnElement[bool]) -> int:
    return db.session.scalar(select(func.count()).where(condition))


def compare_rows(name: str, expected_rows: Iterable[tuple], statement: Select) -> Measurement:
    expected, actual = Counter(expected_rows), Counter(map(tuple, db.session.execute(statement)))
    missing, unexpected = expected - actual, actual - expected
    detail = f"{expected.total()} compared"
    if missing or unexpected:
        detail += f"; missing {list(missing)[:3]}, unexpected {list(unexpected)[:3]}"
    difference_count = missing.total() + unexpected.total()
    return Measurement(name, difference_count, "differences", at_most=0, detail=detail)


def compare_sessions(name: str, service: Service, costs: list[tuple[str, float]]) -> Measurement:
    """`costs` holds the session ID and the amount in euros of each of the operator's records."""
    expected_rows = (
        (UUID(session_id), cents, TransactionStatus.SETTLED)
        for session_id, euros in costs
        if (cents := convert_to_cents(euros))
    )
    statement = select(Transaction.session_id, Transaction.amount_cents, Transaction.status).where(
        Transaction.service == service, Transaction.amount_cents != 0
    )
    return compare_rows(name, expected_rows, statement)


def reconcile_sessions(deployment: Deployment) -> list[Measurement]:
    charging = deployment.read_provider_records("chargeOperator")
    parking = deployment.read_provider_records("parkingOperator")
    charging_costs = [
        (cdr["authorization_reference"], cdr["total_cost"]["incl_vat"]) for cdr in charging["cdrs"]
    ]
    right_by_session_id = {
        session_id: parking["rights"][session["segments"][0]["assignedRight"]["id"]]
        for session_id, session in parking["sessions"].items()
    }
    parking_costs = [
        (session_id, right["monetaryValue"]["value"]["currencyValue"])
        for session_id, right in right_by_session_id.items()
        if "monetaryValue" in right
    ]
    running_count = sum(session["status"] == "ACTIVE" for session in charging["sessions"])
    running_count += sum(not session.get("actualEnd") for session in parking["sessions"].values())
    return [
        compare_sessions("CDRs billed once", Service.CHARGE, charging_costs),
        compare_sessions("Parking fees billed once", Service.PARK, parking_costs),
        Measurement("Still running at an operator", running_count, "sessions", at_most=0),
        Measurement(
            "Open or unsettled",
            count_rows(MobilitySession.phase.not_in(FINAL_PHASES)),
            "sessions",
            at_most=0,
            detail=f"{count_rows(MobilitySession.phase == Phase.START_FAILED)} starts failed",
        ),
    ]


def reconcile_cards(deployment: Deployment, drivers: list[Driver]) -> list[Measurement]:
    issuer = deployment.read_provider_records("cardIssuer")
    payments = (
        (driver.user_id, cents, TransactionStatus.SETTLED)
        for driver in drivers
        for cents in driver.payment_amounts
    )
    statement = select(Transaction.user_id, Transaction.amount_cents, Transaction.status).where(
        Transaction.source == TransactionSource.CARD,
        Transaction.status != TransactionStatus.DECLINED,
    )
    cards = ((UUID(card["reference"]), card["id"]) for card in issuer["cards"])
    return [
        compare_rows("Card payments billed once", payments, statement),
        compare_rows("Cards issued once", cards, select(Card.id, Card.issuer_card_id)),
        Measurement("Still queued at the issuer", len(issuer["queuedEvents"]), "events", at_most=0),
    ]


def has_receipt_file(receipt_id: UUID) -> bool:
    try:
        return bool(read_receipt(receipt_id))
    except FileNotFoundError:
        return False


def reconcile_claims(drivers: list[Driver]) -> list[Measurement]:
    claims = (
        (key, cents, ClaimStatus.SUBMITTED)
        for driver in drivers
        for key, cents in driver.claim_amount_by_key.items()
    )
    statement = select(
        ExpenseClaim.idempotency_key, Transaction.amount_cents, ExpenseClaim.status
    ).outerjoin(Transaction, Transaction.claim_id == ExpenseClaim.id)
    receipt_ids = filter(None, db.session.scalars(select(ExpenseClaim.receipt_id)))
    missing_count = sum(not has_receipt_file(receipt_id) for receipt_id in receipt_ids)
    return [
        compare_rows("Claims submitted and billed once", claims, statement),
        Measurement("Missing from the file storage", missing_count, "receipts", at_most=0),
    ]


@atomic()
def reconcile_records(deployment: Deployment, drivers: list[Driver]) -> list[Measurement]:
    undelivered_count = count_rows(OutboxMessage.delivered_at.is_(None))
    return [
        *reconcile_sessions(deployment),
        *reconcile_cards(deployment, drivers),
        *reconcile_claims(drivers),
        Measurement("Undelivered in the outbox", undelivered_count, "messages", at_most=0),
    ]
