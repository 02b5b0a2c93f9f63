from collections.abc import Iterable

from sqlalchemy import any_, bindparam, select

from ritpas.core.crypto import hash_token
from ritpas.core.database import db
from ritpas.operators.models import Operator, OperatorParty

# Every inbound request runs these two, so they are built once.
SELECT_OPERATOR_BY_TOKEN = select(Operator).where(
    (Operator.inbound_token_hash == any_(bindparam("token_hashes")))
    | (Operator.pending_token_hash == any_(bindparam("token_hashes")))
)
SELECT_PARTY_OWNER = select(OperatorParty.operator_id).filter_by(
    country_code=bindparam("country_code"), party_id=bindparam("party_id")
)


def list_registered_operators() -> list[Operator]:
    statement = select(Operator).where(Operator.registered_at.is_not(None)).order_by(Operator.name)
    return list(db.session.scalars(statement))


def find_operator_by_name(name: str) -> Operator | None:
    return db.session.scalar(select(Operator).filter_by(name=name))


def find_operator_by_token(candidate_tokens: Iterable[str]) -> Operator | None:
    token_hashes = [hash_token(token) for token in candidate_tokens]
    return db.session.scalar(SELECT_OPERATOR_BY_TOKEN, {"token_hashes": token_hashes})


def has_party(operator: Operator, country_code: str, party_id: str) -> bool:
    party_key = {"country_code": country_code.upper(), "party_id": party_id.upper()}
    return db.session.scalar(SELECT_PARTY_OWNER, party_key) == operator.id


def list_party_keys(operator: Operator) -> set[tuple[str, str]]:
    parties = db.session.scalars(select(OperatorParty).filter_by(operator_id=operator.id))
    return {(party.country_code, party.party_id) for party in parties}
