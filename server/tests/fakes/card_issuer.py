from ritpas.clients.card_issuer import CardIssuerClient


class FakeCardIssuerClient(CardIssuerClient):
    pass
