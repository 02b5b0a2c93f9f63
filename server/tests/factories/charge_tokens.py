import factory

from ritpas.charge_tokens.models import AddressKind, ChargeToken, ChargeTokenState
from ritpas.charge_tokens.ocpi_tokens import get_or_create_account
from ritpas.core.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory


class RequestedTokenFactory(ModelFactory):
    class Meta:
        model = ChargeToken

    class Params:
        user = factory.SubFactory(UserFactory)

    account = factory.LazyAttribute(lambda token: get_or_create_account(token.user))
    state = ChargeTokenState.REQUESTED
    address_kind = AddressKind.HOME
    address = "Lindelaan 12"
    postal_code = "3581 AB"
    city = "Utrecht"


class ShippedTokenFactory(RequestedTokenFactory):
    state = ChargeTokenState.SHIPPED
    uid = factory.Sequence(lambda index: f"04AB{index:010X}")
    printed_number = factory.Sequence(lambda index: f"NL-RIT-{index:06d}")
    shipped_at = factory.LazyFunction(get_current_time)
    published_at = factory.LazyFunction(get_current_time)


class ActiveTokenFactory(ShippedTokenFactory):
    state = ChargeTokenState.ACTIVE
    activated_at = factory.LazyFunction(get_current_time)
