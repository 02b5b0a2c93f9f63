import json

import click
from flask.cli import AppGroup
from sqlalchemy import select

from ritpas.cards import merchants
from ritpas.cards.models import IssuerMessage
from ritpas.core.commands import report_errors
from ritpas.core.database import db

command_group = AppGroup("cards", help="Manage card acceptance and inspect issuer messages.")

SERVICE_BY_CHOICE = {
    **{service.value: service for service in merchants.SERVICE_BY_MCC.values()},
    "decline": None,
}

terminal_option = click.option(
    "--terminal-id", help="Limits the override to one terminal of the merchant."
)


@command_group.command("set-override")
@click.argument("merchant_id")
@click.argument("service", type=click.Choice(SERVICE_BY_CHOICE, case_sensitive=False))
@terminal_option
def set_override(merchant_id: str, service: str, terminal_id: str | None) -> None:
    """Book a merchant's payments as a service, or decline them, whatever its category code."""
    merchants.set_override(merchant_id, terminal_id, SERVICE_BY_CHOICE[service])
    click.echo("Saved the override.")


@command_group.command("delete-override")
@click.argument("merchant_id")
@terminal_option
@report_errors()
def delete_override(merchant_id: str, terminal_id: str | None) -> None:
    """Delete an override."""
    merchants.delete_override(merchant_id, terminal_id)
    click.echo("Deleted the override.")


@command_group.command("list-overrides")
def list_overrides() -> None:
    """Print each override's merchant ID, terminal ID and service."""
    for override in merchants.list_overrides():
        columns = (override.merchant_id, override.terminal_id or "*", override.service or "decline")
        click.echo("\t".join(columns))


@command_group.command("list-unassigned")
def list_unassigned_messages() -> None:
    """Print the issuer's messages that match no card, as JSON Lines."""
    statement = select(IssuerMessage).filter_by(card_id=None).order_by(IssuerMessage.occurred_at)
    for message in db.session.scalars(statement):
        click.echo(json.dumps(message.get_column_values(), default=str))
