"""The one e-mail layout: a greeting, a paragraph, a button and a footnote."""

from dataclasses import dataclass

from flask import render_template

from ritpas.accounts.models import Locale
from ritpas.clients.mail import Email
from ritpas.clients.registry import get_clients

SALUTATION_BY_LOCALE = {Locale.NL: "Hallo", Locale.EN: "Hello"}


@dataclass(frozen=True)
class EmailContent:
    subject: str
    body: str
    button_label: str
    footnote: str


def send_link_email(
    *, recipient: str, name: str | None, locale: Locale, content: EmailContent, url: str
) -> None:
    salutation = SALUTATION_BY_LOCALE[locale]
    greeting = f"{salutation} {name}," if name else f"{salutation},"
    context = {"locale": locale, "greeting": greeting, "content": content, "url": url}
    get_clients().mail.send_email(
        Email(
            recipient=recipient,
            subject=content.subject,
            text=render_template("link_email.txt", **context),
            html=render_template("link_email.html", **context),
        )
    )
