"""Stores the issuer's messages and their transactions. The card's row lock serializes both."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from ritpas.cards.derivation import derive_transactions
from ritpas.cards.issuer_schemas import IssuerPayload, Purchase
from ritpas.cards.merchants import resolve_service
from ritpas.cards.models import Card, IssuerMessage, MessageType
from ritpas.core.clock import get_current_time
from ritpas.core.database import db, select_for_update
from ritpas.transactions.service import save_transaction

PAYMENT_ID_NAMESPACE = UUID("5b0c7c4e-3f4a-4d0e-9a55-0d6f1c2b8e71")

LOCK_CARD = select_for_update(Card).where(Card.issuer_card_id == bindparam("issuer_card_id"))
SELECT_MESSAGES = select(IssuerMessage).where(IssuerMessage.payment_id == bindparam("payment_id"))
INSERT_MESSAGE = insert(IssuerMessage).on_conflict_do_nothing().returning(IssuerMessage.id)


def lock_card(issuer_card_id: str) -> Card | None:
    return db.session.scalar(LOCK_CARD, {"issuer_card_id": issuer_card_id})


def list_messages(payment_id: UUID) -> Sequence[IssuerMessage]:
    return db.session.scalars(SELECT_MESSAGES, {"payment_id": payment_id}).all()


def build_message(
    message_id: str, message_type: MessageType, payload: IssuerPayload, card: Card | None
) -> IssuerMessage:
    card_namespace = uuid5(PAYMENT_ID_NAMESPACE, payload.card_id)
    return IssuerMessage(
        id=message_id,
        type=message_type,
        # A clearing or refund without an authorization is a payment of its own.
        payment_id=uuid5(card_namespace, payload.authorization_id or message_id),
        issuer_card_id=payload.card_id,
        card_id=card.id if card else None,
        authorization_id=payload.authorization_id,
        request_id=payload.request_id,
        amount_cents=payload.amount_cents,
        is_final=payload.is_final,
        occurred_at=payload.occurred_at,
        received_at=get_current_time(),
        merchant_id=payload.merchant.id,
        terminal_id=payload.merchant.terminal_id,
        mcc=payload.merchant.mcc,
        merchant_name=payload.merchant.name,
        address=payload.merchant.address,
        city=payload.merchant.city,
        country_code=payload.merchant.country_code,
        service=resolve_service(payload.merchant),
        **(payload.purchase or Purchase()).model_dump(),
        approved_amount_cents=0,
    )


def insert_message(message: IssuerMessage) -> bool:
    """Return False if a message with the same `id` is already stored."""
    return db.session.scalar(INSERT_MESSAGE, message.get_column_values()) is not None


def book_payment(card: Card, messages: Sequence[IssuerMessage]) -> None:
    """Create or update the transactions of one payment from all of its `messages`."""
    is_new_payment = len(messages) == 1
    for transaction in derive_transactions(card.user_id, messages):
        save_transaction(transaction if is_new_payment else db.session.merge(transaction))
