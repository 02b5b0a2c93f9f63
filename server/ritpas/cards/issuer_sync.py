"""Brings the issuer's copy of a card up to date."""

from uuid import UUID

from ritpas.cards.models import Card
from ritpas.clients.registry import get_clients
from ritpas.core.database import atomic, db, release_connection
from ritpas.core.outbox import outbox_task
from ritpas.core.realtime import CacheTag, publish_invalidation


def create_issuer_card(card: Card) -> str:
    holder_name, company_name = card.holder_name, card.company_name
    release_connection()
    issued_card = get_clients().card_issuer.issue_card(card.id, holder_name, company_name)
    with atomic():
        card.issuer_card_id = issued_card.id
        card.last4 = issued_card.last4
        card.network = issued_card.network
        publish_invalidation(card.user_id, CacheTag.CARD)
    return issued_card.id


@outbox_task("cards.sync_card")
def sync_card(card_id: UUID) -> None:
    """Send the current status until it is stable, so that deliveries converge in any order."""
    card = db.session.get_one(Card, card_id)
    issuer_card_id = card.issuer_card_id or create_issuer_card(card)
    sent_status = None
    while card.status != sent_status:
        sent_status = card.status
        release_connection()
        get_clients().card_issuer.set_card_status(issuer_card_id, sent_status)
        db.session.refresh(card)
