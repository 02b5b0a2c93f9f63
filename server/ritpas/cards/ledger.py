"""Stores the issuer's messages and their transactions. The card's row lock serializes both."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import any_, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from ritpas.cards.derivation import derive_transactions
from ritpas.cards.issuer_schemas import IssuerPayload, Purchase
from ritpas.cards.merchants import resolve_service
from ritpas.cards.models import Card, IssuerMessage, MessageType
from ritpas.core.clock import get_current_time
from ritpas.core.database import db, select_for_update
from ritpas.transactions.models import Transaction
from ritpas.transactions.service import save_transaction

PAYMENT_ID_NAMESPACE = UUID("5b0c7c4e-3f4a-4d0e-9a55-0d6f1c2b8e71")

LOCK_CARD = select_for_update(Card).where(Card.issuer_card_id == bindparam("issuer_card_id"))
SELECT_MESSAGES = select(IssuerMessage).where(
    IssuerMessage.payment_id == any_(bindparam("payment_ids"))
)
INSERT_MESSAGE = insert(IssuerMessage).on_conflict_do_nothing().returning(IssuerMessage.id)


def lock_card(issuer_card_id: str) -> Card | None:
    return db.session.scalar(LOCK_CARD, {"issuer_card_id": issuer_card_id})


def list_messages(*payment_ids: UUID) -> Sequence[IssuerMessage]:
    return db.session.scalars(SELECT_MESSAGES, {"payment_ids": list(payment_ids)}).all()


def build_request_message_id(request_id: str) -> str:
    return f"request:{request_id}"


def derive_payment_id(issuer_card_id: str, reference: str) -> UUID:
    return uuid5(uuid5(PAYMENT_ID_NAMESPACE, issuer_card_id), reference)


def resolve_payment_id(message_id: str, payload: IssuerPayload) -> UUID:
    if payload.authorization_id is not None:
        return derive_payment_id(payload.card_id, payload.authorization_id)
    if payload.request_id is None:
        # A clearing or refund without an authorization is a payment of its own.
        return derive_payment_id(payload.card_id, message_id)
    request_message_id = build_request_message_id(payload.request_id)
    request = db.session.get(IssuerMessage, request_message_id)
    if request is not None and request.issuer_card_id == payload.card_id:
        return request.payment_id
    # A provisional payment, whose messages are moved when the request arrives.
    return derive_payment_id(payload.card_id, request_message_id)


def build_message(
    message_id: str, message_type: MessageType, payload: IssuerPayload, card: Card | None
) -> IssuerMessage:
    return IssuerMessage(
        id=message_id,
        type=message_type,
        payment_id=resolve_payment_id(message_id, payload),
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


def move_messages(card: Card, messages: Sequence[IssuerMessage], payment_id: UUID) -> None:
    """Move all `messages` of one payment to another, and delete the transactions derived so far."""
    outdated_ids = [transaction.id for transaction in derive_transactions(card.user_id, messages)]
    db.session.execute(delete(Transaction).where(Transaction.id.in_(outdated_ids)))
    for message in messages:
        message.payment_id = payment_id


def book_payment(card: Card, messages: Sequence[IssuerMessage]) -> None:
    """Create or update the transactions of one payment from all of its `messages`."""
    is_new_payment = len(messages) == 1
    for transaction in derive_transactions(card.user_id, messages):
        save_transaction(transaction if is_new_payment else db.session.merge(transaction))
