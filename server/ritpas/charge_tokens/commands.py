import json
from uuid import UUID

import click
from flask.cli import AppGroup

from ritpas.charge_tokens import queries, service
from ritpas.charge_tokens.schemas import TokenShipment
from ritpas.core.commands import report_errors

command_group = AppGroup("charge-tokens", help="Fulfil requests for charge tokens.")


@command_group.command("list-requested")
def list_requested_tokens() -> None:
    """Print the tokens that await shipment as JSON Lines, oldest first."""
    for token in queries.list_requested_tokens():
        user = token.account.user
        record = {
            "id": str(token.id),
            "requestedAt": token.requested_at.isoformat(),
            "email": user.email,
            "name": user.name,
            "companyName": user.company_name,
            "addressKind": token.address_kind,
            "address": token.address,
            "postalCode": token.postal_code,
            "city": token.city,
        }
        click.echo(json.dumps(record))


@command_group.command("ship")
@click.argument("token_id", type=click.UUID)
@click.option("--uid", required=True, help="The RFID chip's uid, in hexadecimal.")
@click.option("--printed-number", required=True, help="The driver enters it to activate the token.")
@report_errors()
def ship_token(token_id: UUID, uid: str, printed_number: str) -> None:
    """Record which physical token was sent for a request."""
    service.ship_token(token_id, TokenShipment(uid=uid, printed_number=printed_number))
    click.echo(f"Marked token {token_id} as shipped.")
