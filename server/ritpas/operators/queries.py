from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import any_, bindparam, select

from ritpas.core.crypto import hash_token
from ritpas.core.database import db
from ritpas.operators.models import Operator, OperatorParty

SELECT_PARTY_OWNER = select(OperatorParty.operator_id).filter_by(
    country_code=bindparam("country_code"), party_id=bindparam("party_id")
)
# Every inbound request runs this statement, so it is built once and also checks the URL's party.
SELECT_CALLER = select(Operator, SELECT_PARTY_OWNER.scalar_subquery()).where(
    (Operator.inbound_token_hash == any_(bindparam("token_hashes")))
    | (Operator.pending_token_hash == any_(bindparam("token_hashes")))
)


class Caller(NamedTuple):
    operator: Operator
    has_party: bool


def list_registered_operators() -> list[Operator]:
    statement = select(Operator).where(Operator.registered_at.is_not(None)).order_by(Operator.name)
    return list(db.session.scalars(statement))


def find_operator_by_name(name: str) -> Operator | None:
    return db.session.scalar(select(Operator).filter_by(name=name))


def build_party_key(country_code: str, party_id: str) -> dict[str, str]:
    return {"country_code": country_code.upper(), "party_id": party_id.upper()}


def find_caller(candidate_tokens: Iterable[str], country_code: str, party_id: str) -> Caller | None:
    """Return the operator that has one of the tokens, and whether it has the party."""
    token_hashes = [hash_token(token) for token in candidate_tokens]
    parameters = {"token_hashes": token_hashes, **build_party_key(country_code, party_id)}
    row = db.session.execute(SELECT_CALLER, parameters).first()
    if row is None:
        return None
    operator, party_owner_id = row
    return Caller(operator, has_party=party_owner_id == operator.id)


def has_party(operator: Operator, country_code: str, party_id: str) -> bool:
    party_key = build_party_key(country_code, party_id)
    return db.session.scalar(SELECT_PARTY_OWNER, party_key) == operator.id


def list_party_keys(operator: Operator) -> set[tuple[str, str]]:
    parties = db.session.scalars(select(OperatorParty).filter_by(operator_id=operator.id))
    return {(party.country_code, party.party_id) for party in parties}
