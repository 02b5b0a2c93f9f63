from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from ritpas.accounts.emails import send_link_email
from ritpas.accounts.magic_link_texts import CONTENT_BY_LOCALE_AND_PURPOSE
from ritpas.accounts.models import AuthSession, MagicLink
from ritpas.accounts.queries import find_user_by_email
from ritpas.core.clock import get_current_time
from ritpas.core.config import get_settings
from ritpas.core.crypto import generate_token, hash_token
from ritpas.core.database import atomic, db
from ritpas.core.outbox import outbox_task
from ritpas.core.realtime import get_socket_server
from ritpas.core.tasks import periodic_task

MAGIC_LINK_LIFETIME = timedelta(minutes=10)
# After this long the user is no longer waiting for the e-mail.
MAGIC_LINK_SEND_TIMEOUT = timedelta(minutes=30)


@outbox_task("accounts.send_magic_link")
def send_magic_link(magic_link_id: UUID) -> None:
    """Generate the code and e-mail it. A redelivery replaces the earlier code."""
    code = generate_token()
    now = get_current_time()
    with atomic():
        magic_link = db.session.get(MagicLink, magic_link_id)
        if magic_link is None or now - magic_link.created_at > MAGIC_LINK_SEND_TIMEOUT:
            return
        magic_link.code_hash = hash_token(code)
        magic_link.expires_at = now + MAGIC_LINK_LIFETIME
        user = find_user_by_email(magic_link.email)

    locale = user.locale if user else magic_link.locale
    send_link_email(
        recipient=magic_link.email,
        name=user.name if user else None,
        locale=locale,
        content=CONTENT_BY_LOCALE_AND_PURPOSE[locale, magic_link.purpose],
        url=f"{get_settings().public_url}/sign-in?code={code}",
    )


@outbox_task("accounts.disconnect_socket")
def disconnect_socket(socket_id: str) -> None:
    get_socket_server().server.disconnect(socket_id)


@periodic_task("accounts.delete_expired_credentials", timedelta(minutes=10))
@atomic()
def delete_expired_credentials() -> None:
    now = get_current_time()
    link_cutoff = now - MAGIC_LINK_SEND_TIMEOUT - MAGIC_LINK_LIFETIME
    db.session.execute(delete(MagicLink).where(MagicLink.created_at < link_cutoff))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
