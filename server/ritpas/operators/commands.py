from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError

from ritpas.clients.ocpi import OcpiRequestError
from ritpas.core.database import atomic
from ritpas.operators import service
from ritpas.operators.errors import OcpiError
from ritpas.operators.models import Operator
from ritpas.operators.ocpi_types import describe_validation_error
from ritpas.operators.queries import find_operator_by_name, list_registered_operators
from ritpas.operators.schemas import OperatorSettings, PeerAccess, VatPercent
from ritpas.operators.urls import build_versions_url

command_group = AppGroup("operators", help="Manage the OCPI connections to charge operators.")

name_option = click.option("--name", required=True, help="Identifies the operator in commands.")
vat_option = click.option(
    "--vat-percent", default="21", show_default=True, help="For prices and CDRs that omit VAT."
)
encoding_option = click.option(
    "--base64-token/--plain-token",
    "is_token_base64_encoded",
    default=True,
    show_default=True,
    help="How the operator expects the Authorization header.",
)


@contextmanager
def report_ocpi_errors() -> Iterator[None]:
    """Unlike `report_errors`, this prints no invalid values, because they can be tokens."""
    try:
        yield
    except ValidationError as error:
        raise click.ClickException(describe_validation_error(error)) from error
    except (OcpiError, OcpiRequestError) as error:
        raise click.ClickException(str(error)) from error


def get_operator_by_name(name: str) -> Operator:
    operator = find_operator_by_name(name)
    if operator is None:
        raise click.ClickException(f"No operator has name={name!r}.")
    return operator


def describe_operator(operator: Operator) -> str:
    parties = ", ".join(sorted(f"{item.country_code}/{item.party_id}" for item in operator.parties))
    return f"{operator.name} (VAT {operator.vat_percent.normalize():f}%): {parties}"


@command_group.command("register")
@name_option
@click.option("--versions-url", required=True)
@click.option("--token", prompt=True, hide_input=True, help="Token A, from the operator.")
@vat_option
@encoding_option
@report_ocpi_errors()
def register_operator(versions_url: str, token: str, **settings: Any) -> None:
    """Start the handshake. The operator calls back, so the API must be running."""
    access = PeerAccess(url=versions_url, token=token)
    operator = service.register_operator(OperatorSettings(**settings), access)
    click.echo(f"Registered {describe_operator(operator)}")


@command_group.command("invite")
@name_option
@vat_option
@encoding_option
@report_ocpi_errors()
def invite_operator(**settings: Any) -> None:
    """Print the URL and token A for an operator that starts the handshake itself."""
    token = service.invite_operator(OperatorSettings(**settings))
    click.echo(f"Versions URL: {build_versions_url()}")
    click.echo(f"Token A: {token}")


@command_group.command("list")
def list_operators() -> None:
    """List the registered operators and their parties."""
    for operator in list_registered_operators():
        click.echo(describe_operator(operator))


@command_group.command("set-vat")
@click.argument("name")
@click.argument("vat_percent")
@report_ocpi_errors()
def set_vat_percent(name: str, vat_percent: str) -> None:
    """Set the VAT rate for NAME's prices and CDRs that omit VAT."""
    with atomic():
        operator = get_operator_by_name(name)
        operator.vat_percent = TypeAdapter(VatPercent).validate_python(vat_percent)
    click.echo(describe_operator(operator))


@command_group.command("rotate")
@click.argument("name")
@report_ocpi_errors()
def rotate_tokens(name: str) -> None:
    """Replace the tokens of both sides."""
    service.rotate_tokens(get_operator_by_name(name))
    click.echo(f"Rotated the tokens of {name}")


@command_group.command("unregister")
@click.argument("name")
@click.confirmation_option(prompt="Its sessions can no longer be stopped or billed. Continue?")
def unregister_operator(name: str) -> None:
    """End the connection and hide the operator's locations."""
    try:
        service.unregister_operator(get_operator_by_name(name))
    except OcpiRequestError as error:
        click.echo(f"The operator was not notified: {error}", err=True)
    click.echo(f"Unregistered {name}")
