from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import joinedload

from ritpas.accounts.models import User
from ritpas.core.database import db
from ritpas.core.errors import NotFoundError
from ritpas.core.pagination import Page, fetch_page
from ritpas.locations.models import Connector
from ritpas.sessions.models import MobilitySession
from ritpas.sessions.schemas import SessionListQuery

IS_OPEN = MobilitySession.ended_at.is_(None)
# Loads what SessionResponse reads in the same statement.
RESPONSE_LOAD_OPTIONS = (
    joinedload(MobilitySession.location),
    joinedload(MobilitySession.connector).joinedload(Connector.evse),
)


def list_session_ids(*conditions: ColumnElement[bool]) -> Sequence[UUID]:
    return db.session.scalars(select(MobilitySession.id).where(*conditions)).all()


def get_session(user: User, session_id: UUID) -> MobilitySession:
    session = db.session.get(MobilitySession, session_id, options=RESPONSE_LOAD_OPTIONS)
    if session is None or session.user_id != user.id:
        raise NotFoundError
    return session


def list_sessions(user: User, query: SessionListQuery) -> Page[MobilitySession]:
    statement = (
        select(MobilitySession)
        .options(*RESPONSE_LOAD_OPTIONS)
        .filter_by(user_id=user.id)
        .order_by(MobilitySession.created_at.desc(), MobilitySession.id.desc())
    )
    if query.open:
        statement = statement.where(IS_OPEN)
    if query.cursor is not None:
        previous_session = get_session(user, query.cursor)
        sort_key = tuple_(MobilitySession.created_at, MobilitySession.id)
        statement = statement.where(sort_key < (previous_session.created_at, previous_session.id))
    return fetch_page(statement, query.limit, lambda session: str(session.id))
