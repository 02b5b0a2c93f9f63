from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update

from ritpas.accounts.models import User
from ritpas.cards import ledger
from ritpas.cards.models import Card, IssuerMessage, MessageType
from ritpas.cards.service import issue_card
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, lock_row, select_for_update
from ritpas.core.tasks import periodic_task
from ritpas.transactions.models import Transaction, TransactionStatus

ISSUE_BATCH_SIZE = 500
MAX_HOLD_AGE = timedelta(days=31)


@periodic_task("cards.issue_missing_cards", timedelta(minutes=1))
@atomic()
def issue_missing_cards() -> None:
    """Give a card to each active, linked user who has none."""
    users = db.session.scalars(
        select_for_update(User)
        .where(User.company_id.is_not(None), User.deactivated_at.is_(None))
        .where(~exists().where(Card.user_id == User.id))
        .order_by(User.id)
        .limit(ISSUE_BATCH_SIZE)
    )
    for user in users.all():
        issue_card(user)


@atomic()
def assign_messages(card: Card) -> None:
    lock_row(card)
    payment_ids = db.session.scalars(
        update(IssuerMessage)
        .filter_by(issuer_card_id=card.issuer_card_id, card_id=None)
        .values(card_id=card.id)
        .returning(IssuerMessage.payment_id)
    )
    for payment_id in set(payment_ids):
        ledger.book_payment(card, ledger.list_messages(payment_id))


@periodic_task("cards.book_unassigned_messages", timedelta(minutes=1))
def book_unassigned_messages() -> None:
    """Book the messages that arrived before their card's `issuer_card_id` was stored."""
    unassigned_card_ids = select(IssuerMessage.issuer_card_id).filter_by(card_id=None)
    cards = db.session.scalars(select(Card).where(Card.issuer_card_id.in_(unassigned_card_ids)))
    for card in cards.all():
        assign_messages(card)


@atomic()
def expire_hold(card: Card, payment_id: UUID) -> None:
    lock_row(card)
    now = get_current_time()
    last_message = max(ledger.list_messages(payment_id), key=lambda message: message.occurred_at)
    if now - last_message.occurred_at < MAX_HOLD_AGE:
        return
    expiry_values = last_message.get_column_values() | {
        "id": f"expiry:{last_message.id}",
        "type": MessageType.EXPIRED,
        "request_id": None,
        "amount_cents": 0,
        "approved_amount_cents": 0,
        "decline_reason": None,
        "occurred_at": now,
        "received_at": now,
    }
    ledger.insert_message(IssuerMessage(**expiry_values))
    ledger.book_payment(card, ledger.list_messages(payment_id))


@periodic_task("cards.expire_stale_holds", timedelta(hours=1))
def expire_stale_holds() -> None:
    """Release the holds whose expiry event was lost. A later clearing still settles."""
    rows = db.session.execute(
        select(Card, IssuerMessage.payment_id)
        .join(IssuerMessage, IssuerMessage.card_id == Card.id)
        .join(Transaction, Transaction.id == IssuerMessage.payment_id)
        .where(Transaction.status == TransactionStatus.PENDING)
        .where(Transaction.occurred_at < get_current_time() - MAX_HOLD_AGE)
    )
    for card, payment_id in rows.unique().all():
        expire_hold(card, payment_id)
