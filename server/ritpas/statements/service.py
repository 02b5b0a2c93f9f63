from sqlalchemy import select

from ritpas.accounts.models import User
from ritpas.accounts.service import lock_active_user
from ritpas.core.clock import get_business_date, get_current_time
from ritpas.core.crypto import hash_token
from ritpas.core.database import atomic, db
from ritpas.statements.errors import StatementPeriodInFutureError
from ritpas.statements.models import Statement
from ritpas.statements.periods import parse_period
from ritpas.statements.tasks import STATEMENT_LIFETIME, send_statement


@atomic()
def request_statement(user: User, period: str) -> Statement:
    """Queue the export. A request for a period that is still being exported joins that export."""
    now = get_current_time()
    if parse_period(period).start_date > get_business_date(now):
        raise StatementPeriodInFutureError

    lock_active_user(user)
    statement = db.session.scalar(
        select(Statement).filter_by(user_id=user.id, period=period, sent_at=None)
    )
    if statement is None:
        statement = Statement(user=user, period=period, expires_at=now + STATEMENT_LIFETIME)
        db.session.add(statement)
        db.session.flush()
        send_statement.enqueue(statement.id)
    return statement


def find_downloadable_statement(token: str) -> Statement | None:
    statement = db.session.scalar(
        select(Statement).where(
            Statement.token_hash == hash_token(token), Statement.expires_at > get_current_time()
        )
    )
    return statement if statement and statement.user.is_active else None
