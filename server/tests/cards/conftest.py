import pytest

from tests.factories.cards import CardFactory
from tests.support.card_issuer import CardPayment


@pytest.fixture
def card(user):
    return CardFactory(user=user)


@pytest.fixture
def payment(card):
    """A payment at a Dutch fuel station."""
    return CardPayment(card.issuer_card_id)
