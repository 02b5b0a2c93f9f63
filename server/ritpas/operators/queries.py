from collections.abc import Iterable

from sqlalchemy import select

from ritpas.core.crypto import hash_token
from ritpas.core.database import db
from ritpas.operators.models import Operator, OperatorParty


def list_registered_operators() -> list[Operator]:
    statement = select(Operator).where(Operator.registered_at.is_not(None)).order_by(Operator.name)
    return list(db.session.scalars(statement))


def find_operator_by_name(name: str) -> Operator | None:
    return db.session.scalar(select(Operator).filter_by(name=name))


def find_operator_by_token(candidate_tokens: Iterable[str]) -> Operator | None:
    token_hashes = [hash_token(token) for token in candidate_tokens]
    is_current_token = Operator.inbound_token_hash.in_(token_hashes)
    is_pending_token = Operator.pending_token_hash.in_(token_hashes)
    return db.session.scalar(select(Operator).where(is_current_token | is_pending_token))


def has_party(operator: Operator, country_code: str, party_id: str) -> bool:
    party = db.session.get(OperatorParty, (country_code.upper(), party_id.upper()))
    return party is not None and party.operator_id == operator.id


def list_party_keys(operator: Operator) -> set[tuple[str, str]]:
    parties = db.session.scalars(select(OperatorParty).filter_by(operator_id=operator.id))
    return {(party.country_code, party.party_id) for party in parties}
