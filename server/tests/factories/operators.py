import base64
from decimal import Decimal

import factory
from flask import current_app

from ritpas.core.clock import get_current_time
from ritpas.core.crypto import encrypt_secret, hash_token
from ritpas.core.database import db
from ritpas.operators.models import Operator, OperatorParty
from tests.factories.base import ModelFactory
from tests.fakes.ocpi import OPERATOR_URL

OPERATOR_ROLE_BY_MODULE = {
    "credentials": "SENDER",
    "locations": "SENDER",
    "tariffs": "SENDER",
    "sessions": "SENDER",
    "cdrs": "SENDER",
    "commands": "RECEIVER",
    "tokens": "RECEIVER",
}


def get_inbound_token(operator):
    return f"inbound-token-{operator.name}"


def build_parties(operator):
    if operator.party_keys is not None:
        keys = operator.party_keys
    elif db.session.get(OperatorParty, ("NL", "CPO")) is None:
        keys = [("NL", "CPO")]
    else:
        keys = [("NL", f"{operator.sequence_number % 1000:03}")]
    return [OperatorParty(country_code=key[0], party_id=key[1]) for key in keys]


class OperatorFactory(ModelFactory):
    """A registered operator. The first one of a test has the party NL/CPO.

    Accepts `party_keys=[(country_code, party_id), ...]` and `base_url`.
    """

    class Meta:
        model = Operator

    class Params:
        party_keys = None
        base_url = OPERATOR_URL
        sequence_number = factory.Sequence(int)

    name = factory.Sequence(lambda index: f"operator-{index}")
    vat_percent = Decimal(21)
    inbound_token_hash = factory.LazyAttribute(lambda self: hash_token(get_inbound_token(self)))
    encrypted_outbound_token = factory.LazyFunction(lambda: encrypt_secret("outbound-token"))
    registered_at = factory.LazyFunction(get_current_time)
    parties = factory.LazyAttribute(build_parties)

    @factory.lazy_attribute
    def endpoints(self):
        return {
            module: {role: f"{self.base_url}/{module}"}
            for module, role in OPERATOR_ROLE_BY_MODULE.items()
        }


def get_or_create_operator():
    """Return the operator of the party NL/CPO."""
    party = db.session.get(OperatorParty, ("NL", "CPO"))
    return db.session.get(Operator, party.operator_id) if party else OperatorFactory()


def create_token_client(token):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Token {base64.b64encode(token.encode()).decode()}"
    return client


def create_operator_client(operator):
    """Return an API client that calls the OCPI endpoints as `operator`."""
    return create_token_client(get_inbound_token(operator))
