import json
from uuid import UUID

import click
from flask.cli import AppGroup

from ritpas.accounts.queries import find_user_by_email
from ritpas.accounts.schemas import AccountRequest
from ritpas.core.commands import report_errors
from ritpas.sessions import cdrs
from ritpas.sessions.cdr_billing import bill_cdrs_awaiting_rate
from ritpas.sessions.exchange_rates import ExchangeRateInput, save_exchange_rate
from ritpas.sessions.ocpi_pull import pull_sessions_and_cdrs

LISTED_CDR_FIELDS = ("id", "start_date_time", "cdr_token", "currency", "total_cost")

command_group = AppGroup("sessions", help="Reconcile charging sessions with their operators.")


@command_group.command("pull")
@click.option("--full", "is_full", is_flag=True, help="Ignore the time of the last pull.")
def pull_records(is_full: bool) -> None:
    """Fetch Sessions and CDRs from every operator. Known ones are not billed again."""
    if failures := pull_sessions_and_cdrs(is_full=is_full):
        raise click.ClickException("\n".join(failures))
    click.echo("Pulled Sessions and CDRs.")


@command_group.command("list-unbilled")
def list_unbilled_cdrs() -> None:
    """Print each CDR that has no transaction, as one JSON object per line."""
    for record in cdrs.list_unbilled_cdrs():
        summary = {
            "record_id": str(record.id),
            "status": record.status,
            "operator": record.operator.name,
            "cdr": {name: record.document[name] for name in LISTED_CDR_FIELDS},
        }
        click.echo(json.dumps(summary))


@command_group.command("assign-cdr")
@click.argument("record_id", type=click.UUID)
@click.argument("email")
@report_errors()
def assign_cdr(record_id: UUID, email: str) -> None:
    """Bill an unassigned CDR to the user with EMAIL."""
    user = find_user_by_email(AccountRequest(email=email).email)
    if user is None or user.company_id is None:
        raise click.ClickException(f"No linked user has email={email}.")
    click.echo(f"Status: {cdrs.assign_cdr(record_id, user).status}")


@command_group.command("set-rate")
@click.argument("currency")
@click.argument("units_per_euro")
@click.option("--valid-from", required=True, metavar="YYYY-MM-DD")
@report_errors()
def set_exchange_rate(currency: str, units_per_euro: str, valid_from: str) -> None:
    """Store the price of one euro in CURRENCY, and bill the CDRs that awaited it."""
    rate = ExchangeRateInput(
        currency=currency, units_per_euro=units_per_euro.replace(",", "."), valid_from=valid_from
    )
    save_exchange_rate(rate)
    bill_cdrs_awaiting_rate()
    click.echo(f"1 EUR = {rate.units_per_euro} {rate.currency} from {rate.valid_from}")
