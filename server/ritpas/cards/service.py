"""A user's card: issuing, blocking and its wallet flag."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ritpas.accounts.models import User
from ritpas.accounts.service import lock_active_user
from ritpas.cards.issuer_sync import sync_card
from ritpas.cards.models import Card, CardStatus
from ritpas.core.database import atomic, db, lock_row
from ritpas.core.errors import NotFoundError
from ritpas.core.realtime import CacheTag, publish_invalidation


def find_card(user: User) -> Card | None:
    return db.session.scalar(select(Card).where(Card.user_id == user.id))


def get_card(user: User) -> Card:
    card = find_card(user)
    if card is None:
        raise NotFoundError
    return card


@atomic()
def issue_card(user: User) -> None:
    """Give a linked user a card, unless they have one. The caller holds the user's row lock."""
    card_id = db.session.scalar(
        insert(Card).values(user_id=user.id).on_conflict_do_nothing().returning(Card.id)
    )
    if card_id is not None:
        sync_card.enqueue(card_id)
        publish_invalidation(user.id, CacheTag.CARD)


def change_status(card: Card, status: CardStatus) -> None:
    """The status applies to authorizations on commit; the issuer follows through the outbox."""
    lock_row(card)
    if card.status != status:
        card.status = status
        sync_card.enqueue(card.id)
        publish_invalidation(card.user_id, CacheTag.CARD)


@atomic()
def set_card_status(user: User, status: CardStatus) -> Card:
    # The lock keeps an unblock from lifting the block of a concurrent deactivation.
    lock_active_user(user)
    card = get_card(user)
    change_status(card, status)
    return card


@atomic()
def block_cards_of_user(user: User) -> None:
    """Part of deactivation. The caller holds the user's row lock."""
    if card := find_card(user):
        change_status(card, CardStatus.BLOCKED)


@atomic()
def set_wallet_added(user: User, wallet_added: bool) -> Card:
    card = get_card(user)
    card.wallet_added = wallet_added
    publish_invalidation(user.id, CacheTag.CARD)
    return card
