from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from ritpas.accounts.emails import send_link_email
from ritpas.clients.registry import get_clients
from ritpas.core.clock import get_current_time
from ritpas.core.config import get_settings
from ritpas.core.crypto import generate_token, hash_token
from ritpas.core.database import atomic, db, release_connection
from ritpas.core.outbox import outbox_task
from ritpas.core.tasks import periodic_task
from ritpas.statements.content import load_content
from ritpas.statements.models import Statement
from ritpas.statements.periods import parse_period
from ritpas.statements.texts import Translator

STATEMENT_LIFETIME = timedelta(days=7)


def store_archive(statement: Statement) -> None:
    # Importing the PDF library takes a second, and only the worker needs it.
    from ritpas.statements.archive import write_archive

    content = load_content(statement.user, parse_period(statement.period))
    release_connection()
    with get_clients().file_storage.create_file(statement.archive_path) as output_file:
        write_archive(content, statement.file_stem, output_file)


@outbox_task("statements.send_statement", lease=timedelta(minutes=10))
def send_statement(statement_id: UUID) -> None:
    """Build the archive once, and e-mail its link. A redelivery replaces the earlier link."""
    statement = db.session.get(Statement, statement_id)
    if statement is None or statement.sent_at is not None:
        return
    user = statement.user
    if user.email is None or not user.is_active:
        return
    if statement.token_hash is None:
        store_archive(statement)

    token = generate_token()
    with atomic():
        statement.token_hash = hash_token(token)
        statement.expires_at = get_current_time() + STATEMENT_LIFETIME
    period = parse_period(statement.period)
    send_link_email(
        recipient=user.email,
        name=user.name,
        locale=user.locale,
        content=Translator(user.locale).build_email_content(period, STATEMENT_LIFETIME.days),
        url=f"{get_settings().public_url}/statements/download?token={token}",
    )
    with atomic():
        statement.sent_at = get_current_time()


@periodic_task("statements.delete_expired_statements", timedelta(hours=1))
def delete_expired_statements() -> None:
    is_expired = Statement.expires_at <= get_current_time()
    for statement in db.session.scalars(select(Statement).where(is_expired)).all():
        # In this order, an interrupted run leaves no file without its row.
        get_clients().file_storage.delete_file(statement.archive_path)
        with atomic():
            db.session.delete(statement)
