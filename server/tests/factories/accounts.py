import factory

from ritpas.accounts.models import Company, Locale, Role, User
from ritpas.accounts.passwords import hash_password
from ritpas.memberships.companies import generate_invite_code
from ritpas.policies.models import Service
from ritpas.policies.schemas import PolicySettings
from ritpas.policies.service import set_default_policy, set_policy
from tests.factories.base import ModelFactory

DEFAULT_LIMITS = dict.fromkeys(Service, 50_000)
PASSWORD = "correct horse battery"


def build_policy_settings(region="EUROPE", limits=DEFAULT_LIMITS):
    """`limits` maps each enabled service to its limit in cents."""
    return PolicySettings(services=list(limits), region=region, limit_cents_by_service=limits)


class CompanyFactory(ModelFactory):
    """Accepts `default_policy__region` and `default_policy__limits`."""

    class Meta:
        model = Company

    name = "Voorbeeld B.V."
    address = "Stationsplein 1"
    postal_code = "3511 ED"
    city = "Utrecht"
    invite_code = factory.LazyFunction(generate_invite_code)

    @factory.post_generation
    def default_policy(self, _create, _extracted, **overrides):
        set_default_policy(self.id, build_policy_settings(**overrides))


class UnlinkedUserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"driver{index}@voorbeeld.example")
    name = "Sanne Visser"
    locale = Locale.NL


class UserFactory(UnlinkedUserFactory):
    """A linked driver without a card. Accepts `policy__region` and `policy__limits`."""

    company = factory.SubFactory(CompanyFactory)

    @factory.post_generation
    def policy(self, _create, _extracted, **overrides):
        set_policy(self.id, build_policy_settings(**overrides))


class AdminFactory(UserFactory):
    name = "Daan de Boer"
    role = Role.ADMIN


class PasswordUserFactory(UserFactory):
    email = "sanne@voorbeeld.example"
    password_hash = hash_password(PASSWORD)
