"""The companies and users behind the sign-in details in dev/accounts.json."""

import json
from dataclasses import dataclass
from pathlib import Path

from ritpas.accounts.models import Locale, User
from ritpas.accounts.passwords import hash_password
from ritpas.accounts.queries import find_user_by_email
from ritpas.core.database import db
from ritpas.memberships.companies import create_company
from ritpas.memberships.schemas import CompanyDetails
from ritpas.memberships.service import link_company
from ritpas.policies.models import Service
from ritpas.policies.regions import Region
from ritpas.policies.schemas import PolicySettings
from ritpas.policies.service import set_policy

ACCOUNT_BY_KEY = json.loads((Path(__file__).parents[1] / "accounts.json").read_bytes())


@dataclass(frozen=True)
class SampleUser:
    account_key: str
    name: str
    # None keeps the company's default policy.
    policy: PolicySettings | None = None


@dataclass(frozen=True)
class SampleCompany:
    details: CompanyDetails
    default_policy: PolicySettings
    users: list[SampleUser]


def build_policy(region: Region, **limit_euros: int) -> PolicySettings:
    limits = {Service(service): euros * 100 for service, euros in limit_euros.items()}
    return PolicySettings(services=list(limits), region=region, limit_cents_by_service=limits)


SAMPLE_COMPANIES = [
    SampleCompany(
        CompanyDetails(
            name="Voorbeeld B.V.",
            admin_email=ACCOUNT_BY_KEY["admin"]["email"],
            address="Stationsplein 12",
            postal_code="3511 ED",
            city="Utrecht",
        ),
        build_policy(Region.EUROPE, fuel=250, charge=150, park=80, garage=60, wash=30, expense=250),
        [
            SampleUser("admin", "Daan de Boer"),
            SampleUser("driver", "Sanne Visser"),
            SampleUser(
                "evDriver",
                "Yasmin El Amrani",
                build_policy(Region.BENELUX, charge=250, park=100, garage=100),
            ),
            SampleUser(
                "exhaustedBudgetDriver",
                "Bram Jansen",
                build_policy(Region.NL, fuel=150, charge=50, park=20),
            ),
        ],
    ),
    SampleCompany(
        CompanyDetails(
            name="Yıldız Montage",  # noqa: RUF001
            admin_email=ACCOUNT_BY_KEY["freelancer"]["email"],
            address="Ambachtsweg 48",
            postal_code="3542 DG",
            city="Utrecht",
        ),
        build_policy(Region.NL, fuel=700, park=120, garage=60, wash=40, expense=200),
        [SampleUser("freelancer", "Özgür Yıldız")],  # noqa: RUF001
    ),
    SampleCompany(
        CompanyDetails(
            name="Noordkade Advies",
            admin_email="beheer@noordkade.example",
            address="Noordkade 7",
            postal_code="9712 VA",
            city="Groningen",
        ),
        build_policy(Region.NL, fuel=300, charge=200, park=75, garage=75, wash=25, expense=150),
        [SampleUser("otherCompanyDriver", "Femke Dijkstra")],
    ),
]


def has_sample_accounts() -> bool:
    return any(find_user_by_email(account["email"]) for account in ACCOUNT_BY_KEY.values())


def create_user(sample: SampleUser, invite_code: str) -> User:
    account = ACCOUNT_BY_KEY[sample.account_key]
    user = User(
        email=account["email"],
        name=sample.name,
        locale=Locale.NL,
        password_hash=hash_password(account["password"]),
    )
    db.session.add(user)
    link_company(user, invite_code)
    if sample.policy is not None:
        set_policy(user.id, sample.policy)
    return user


def create_accounts() -> dict[str, User]:
    """Return the users by their key in dev/accounts.json."""
    user_by_key = {}
    for sample_company in SAMPLE_COMPANIES:
        company = create_company(sample_company.details, sample_company.default_policy)
        for sample_user in sample_company.users:
            user_by_key[sample_user.account_key] = create_user(sample_user, company.invite_code)
    return user_by_key
