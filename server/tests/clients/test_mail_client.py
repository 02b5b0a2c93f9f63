import smtplib
import traceback
from unittest.mock import create_autospec

import pytest

from ritpas.clients.mail import Email, MailClient

EMAIL = Email(recipient="sanne@voorbeeld.example", subject="Hello", text="Hi", html="<p>Hi</p>")


@pytest.fixture
def connection(monkeypatch):
    smtp_class = create_autospec(smtplib.SMTP)
    connection = smtp_class.return_value
    connection.__enter__.return_value = connection
    connection.__exit__.return_value = False
    monkeypatch.setattr(smtplib, "SMTP", smtp_class)
    return connection


@pytest.fixture
def mail_client(settings):
    return MailClient(settings.model_copy(update={"smtp_url": "smtp://ritpas:p%40ss@mail.test"}))


def refuse_recipient(connection, reply_code):
    replies = {EMAIL.recipient: (reply_code, b"Mailbox unavailable")}
    connection.send_message.side_effect = smtplib.SMTPRecipientsRefused(replies)


def test_credentials_are_sent_only_after_starttls(mail_client, connection):
    mail_client.send_email(EMAIL)

    assert [name for name, *_ in connection.method_calls] == ["starttls", "login", "send_message"]


def test_credentials_are_percent_decoded(mail_client, connection):
    mail_client.send_email(EMAIL)

    connection.login.assert_called_once_with("ritpas", "p@ss")


def test_permanent_refusal_is_logged_instead_of_retried(mail_client, connection, caplog):
    refuse_recipient(connection, 550)

    mail_client.send_email(EMAIL)

    assert "email_recipient_refused" in caplog.text


def test_temporary_refusal_raises_an_error_without_the_address(mail_client, connection):
    refuse_recipient(connection, 450)

    with pytest.raises(smtplib.SMTPException) as error_info:
        mail_client.send_email(EMAIL)

    assert EMAIL.recipient not in "".join(traceback.format_exception(error_info.value))
