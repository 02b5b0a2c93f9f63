"""What the issuer reports as having happened. An event is never refused by a policy."""

import structlog

from ritpas.cards import ledger
from ritpas.cards.issuer_schemas import IssuerEvent
from ritpas.cards.models import MessageType
from ritpas.core.database import atomic

logger = structlog.get_logger()


@atomic()
def record_event(event: IssuerEvent) -> None:
    """Store the event and update its payment. A repeated `event_id` changes nothing."""
    card = ledger.lock_card(event.card_id)
    message = ledger.build_message(f"event:{event.event_id}", MessageType(event.type), event, card)
    if not ledger.insert_message(message):
        return
    if card is None:
        logger.warning("issuer_event_unassigned", event_id=event.event_id)
        return
    ledger.book_payment(card, ledger.list_messages(message.payment_id))
