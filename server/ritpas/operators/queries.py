from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, or_, select

from ritpas.core.crypto import hash_token
from ritpas.core.database import db, execute_without_orm
from ritpas.operators.models import Operator, OperatorParty

SELECT_PARTY_OWNER = select(OperatorParty.operator_id).filter_by(
    country_code=bindparam("country_code"), party_id=bindparam("party_id")
)
HAS_TOKEN = or_(
    Operator.inbound_token_hash == any_(bindparam("token_hashes")),
    Operator.pending_token_hash == any_(bindparam("token_hashes")),
)
# Inbound requests run these two, so they are built once.
SELECT_OPERATOR_BY_TOKEN = select(Operator).where(HAS_TOKEN)
SELECT_CALLER = select(
    Operator.id,
    Operator.registered_at.is_not(None),
    SELECT_PARTY_OWNER.where(OperatorParty.operator_id == Operator.id).exists(),
).where(HAS_TOKEN)


class Caller(NamedTuple):
    operator_id: UUID
    is_registered: bool
    has_party: bool


def list_registered_operators() -> list[Operator]:
    statement = select(Operator).where(Operator.registered_at.is_not(None)).order_by(Operator.name)
    return list(db.session.scalars(statement))


def find_operator_by_name(name: str) -> Operator | None:
    return db.session.scalar(select(Operator).filter_by(name=name))


def build_party_key(country_code: str, party_id: str) -> dict[str, str]:
    return {"country_code": country_code.upper(), "party_id": party_id.upper()}


def build_token_parameters(candidate_tokens: Iterable[str]) -> dict[str, list[str]]:
    return {"token_hashes": [hash_token(token) for token in candidate_tokens]}


def find_operator_by_token(candidate_tokens: Iterable[str]) -> Operator | None:
    return db.session.scalar(SELECT_OPERATOR_BY_TOKEN, build_token_parameters(candidate_tokens))


def find_caller(candidate_tokens: Iterable[str], country_code: str, party_id: str) -> Caller | None:
    """Identify the operator that has one of the tokens, without loading it."""
    parameters = build_token_parameters(candidate_tokens) | build_party_key(country_code, party_id)
    row = execute_without_orm(SELECT_CALLER, parameters).first()
    return Caller._make(row) if row else None


def has_party(operator_id: UUID, country_code: str, party_id: str) -> bool:
    party_key = build_party_key(country_code, party_id)
    return db.session.scalar(SELECT_PARTY_OWNER, party_key) == operator_id


def list_party_keys(operator: Operator) -> set[tuple[str, str]]:
    parties = db.session.scalars(select(OperatorParty).filter_by(operator_id=operator.id))
    return {(party.country_code, party.party_id) for party in parties}
