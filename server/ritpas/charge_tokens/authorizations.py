"""Real-time decisions on a token that is presented at a charge point."""

from collections.abc import Sequence
from enum import StrEnum

from pydantic import BaseModel
from sqlalchemy import select

from ritpas.accounts.models import User
from ritpas.budgets.errors import BudgetExhaustedError, SpendingRefusedError
from ritpas.budgets.service import check_spending_allowed
from ritpas.charge_tokens.ocpi_tokens import OcpiToken, find_ocpi_token
from ritpas.core.database import atomic, db
from ritpas.locations.models import Location
from ritpas.locations.ocpi_ids import derive_location_id
from ritpas.operators.models import OperatorParty
from ritpas.policies.models import Service


class AllowedType(StrEnum):
    ALLOWED = "ALLOWED"
    BLOCKED = "BLOCKED"
    NO_CREDIT = "NO_CREDIT"
    NOT_ALLOWED = "NOT_ALLOWED"


class AuthorizationInfo(BaseModel):
    allowed: AllowedType
    token: OcpiToken


def resolve_country_codes(
    parties: Sequence[OperatorParty], ocpi_location_id: str | None
) -> set[str]:
    """Return the location's country, or the countries of `parties` if the location is unknown."""
    location_ids = [
        derive_location_id(party.country_code, party.party_id, ocpi_location_id)
        for party in parties
        if ocpi_location_id is not None
    ]
    statement = select(Location.country_code).where(Location.id.in_(location_ids))
    return set(db.session.scalars(statement)) or {party.country_code for party in parties}


def decide_charging(user: User, country_codes: set[str]) -> AllowedType:
    try:
        for country_code in country_codes:
            check_spending_allowed(user, Service.CHARGE, country_code)
    except BudgetExhaustedError:
        return AllowedType.NO_CREDIT
    except SpendingRefusedError:
        return AllowedType.NOT_ALLOWED
    return AllowedType.ALLOWED if country_codes else AllowedType.NOT_ALLOWED


@atomic()
def authorize_token(
    uid: str, token_type: str, parties: Sequence[OperatorParty], ocpi_location_id: str | None
) -> AuthorizationInfo | None:
    """Return None for an unknown token. One of `parties` operates the location."""
    match = find_ocpi_token(uid, token_type)
    if match is None:
        return None
    if not match.token.valid:
        return AuthorizationInfo(allowed=AllowedType.BLOCKED, token=match.token)
    allowed = decide_charging(match.user, resolve_country_codes(parties, ocpi_location_id))
    return AuthorizationInfo(allowed=allowed, token=match.token)
