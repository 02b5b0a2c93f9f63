"""A session's transactions. Call these functions inside `lifecycle.edit_session`."""

from dataclasses import dataclass
from decimal import Decimal

from ritpas.core.clock import get_current_time, get_month_start
from ritpas.core.database import db
from ritpas.policies.models import Service
from ritpas.sessions.estimates import round_cents
from ritpas.sessions.exchange_rates import find_units_per_euro
from ritpas.sessions.models import MobilitySession, SessionOrigin
from ritpas.sessions.state_machine import UNSETTLED_PHASES, Event, Phase
from ritpas.transactions.models import Transaction, TransactionSource, TransactionStatus
from ritpas.transactions.service import save_transaction

# Keeps a faulty meter value or tariff from overflowing `amount_cents`.
MAX_ESTIMATE_CENTS = 1_000_000

SOURCE_BY_ORIGIN = {
    SessionOrigin.APP: TransactionSource.APP,
    SessionOrigin.TOKEN: TransactionSource.CHARGE_TOKEN,
}


@dataclass(frozen=True)
class FinalCost:
    """The amounts of one operator record, in `currency`. They are negative for a credit."""

    currency: str
    units_per_euro: Decimal
    cents: Decimal
    vat_cents: Decimal | None = None
    kwh: Decimal | None = None


def build_transaction(session: MobilitySession) -> Transaction:
    transaction = Transaction(
        user_id=session.user_id,
        session_id=session.id,
        service=Service(session.type),
        source=SOURCE_BY_ORIGIN[session.origin],
        occurred_at=get_current_time(),
        budget_month=get_month_start(session.started_at),
    )
    if location := session.location:
        transaction.location_id = location.id
        transaction.merchant_name = location.merchant_name
        transaction.address = location.address
        transaction.city = location.city
        transaction.country_code = location.country_code
    return transaction


def prepare_main_transaction(session: MobilitySession) -> Transaction:
    """Return the closed session's first transaction, new or existing, with the session's period."""
    assert session.ended_at is not None
    if session.transaction_id is None:
        transaction = build_transaction(session)
    else:
        transaction = db.session.get_one(
            Transaction, session.transaction_id, populate_existing=True
        )
    transaction.occurred_at = session.started_at
    transaction.budget_month = get_month_start(session.started_at)
    transaction.duration_seconds = round((session.ended_at - session.started_at).total_seconds())
    return transaction


def sync_pending_transaction(session: MobilitySession) -> None:
    """Hold the estimate while the session awaits its record; release it on invalidation."""
    if session.phase in UNSETTLED_PHASES:
        rate = find_units_per_euro(session.currency, session.started_at)
        estimate_cents = round_cents((session.cost_cents or 0) / rate) if rate else 0
        transaction = prepare_main_transaction(session)
        transaction.status = TransactionStatus.PENDING
        transaction.amount_cents = max(0, min(estimate_cents, MAX_ESTIMATE_CENTS))
        transaction.kwh = session.kwh
        session.transaction_id = save_transaction(transaction).id
    elif session.phase == Phase.INVALIDATED and session.transaction_id is not None:
        transaction = prepare_main_transaction(session)
        transaction.status = TransactionStatus.REVERSED
        save_transaction(transaction)


def save_settled_transaction(transaction: Transaction, cost: FinalCost) -> Transaction:
    transaction.status = TransactionStatus.SETTLED
    transaction.amount_cents = round_cents(cost.cents / cost.units_per_euro)
    if cost.vat_cents is not None:
        transaction.vat_cents = round_cents(cost.vat_cents / cost.units_per_euro)
    transaction.kwh = cost.kwh
    return save_transaction(transaction)


def bill_final_cost(session: MobilitySession, cost: FinalCost) -> Transaction:
    """The first record settles the session's transaction. Each later one adds a transaction."""
    if session.apply_event(Event.SETTLE):
        transaction = save_settled_transaction(prepare_main_transaction(session), cost)
        session.transaction_id = transaction.id
        session.operator_cost_cents = round_cents(cost.cents)
        session.kwh = cost.kwh
    else:
        transaction = save_settled_transaction(build_transaction(session), cost)
        session.operator_cost_cents = (session.operator_cost_cents or 0) + round_cents(cost.cents)
        session.kwh = (session.kwh or Decimal(0)) + (cost.kwh or 0)
    session.currency = cost.currency
    return transaction
