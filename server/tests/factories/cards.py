import factory

from ritpas.cards.models import Card
from ritpas.clients.card_issuer import CardNetwork
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory


class CardFactory(ModelFactory):
    """An active card that the issuer has created."""

    class Meta:
        model = Card

    user = factory.SubFactory(UserFactory)
    issuer_card_id = factory.Sequence(lambda index: f"card_{index}")
    last4 = "4821"
    network = CardNetwork.VISA
