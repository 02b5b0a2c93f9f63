"""Sends e-mail over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from urllib.parse import unquote, urlsplit

import structlog

from ritpas.core.config import LOOPBACK_HOSTS, Settings

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 10
SMTP_SUBMISSION_PORT = 587
MIN_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class MailClient:
    """`smtps://` uses implicit TLS. `smtp://` requires STARTTLS unless the host is loopback."""

    def __init__(self, settings: Settings) -> None:
        self._url = urlsplit(settings.smtp_url)
        self._sender = settings.mail_sender

    def send_email(self, email: Email) -> None:
        """Drop `email` if its recipient is refused permanently, since a retry cannot succeed."""
        try:
            self._submit_email(email)
        except smtplib.SMTPRecipientsRefused as error:
            reply_code, _ = error.recipients[email.recipient]
            if reply_code < MIN_PERMANENT_REPLY_CODE:
                # The original error contains the address, and errors are logged.
                raise smtplib.SMTPException(f"Recipient refused: {reply_code=}") from None
            logger.warning("email_recipient_refused", reply_code=reply_code)

    def _submit_email(self, email: Email) -> None:
        with self._open_connection() as connection:
            if self._url.scheme == "smtp" and self._url.hostname not in LOOPBACK_HOSTS:
                connection.starttls(context=ssl.create_default_context())
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(self._build_message(email), self._sender, [email.recipient])

    def _open_connection(self) -> smtplib.SMTP:
        host = self._url.hostname or ""
        if self._url.scheme == "smtps":
            port = self._url.port or smtplib.SMTP_SSL_PORT
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        port = self._url.port or SMTP_SUBMISSION_PORT
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr(("Ritpas", self._sender))
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._sender.partition("@")[2])
        message.set_content(email.text)
        message.add_alternative(email.html, subtype="html")
        return message
