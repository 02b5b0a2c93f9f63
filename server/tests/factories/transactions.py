import factory

from ritpas.core.clock import get_current_time
from ritpas.policies.models import Service
from ritpas.transactions.models import Transaction, TransactionSource, TransactionStatus
from tests.factories.base import ModelFactory


class TransactionFactory(ModelFactory):
    """A settled card payment for fuel. Requires `user_id`."""

    class Meta:
        model = Transaction

    service = Service.FUEL
    source = TransactionSource.CARD
    status = TransactionStatus.SETTLED
    amount_cents = 5000
    occurred_at = factory.LazyFunction(get_current_time)
    merchant_name = "Tankpunt De Lucht"
