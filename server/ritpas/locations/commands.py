from typing import BinaryIO

import click
from flask.cli import AppGroup

from ritpas.clients.ocpi import OcpiRequestError
from ritpas.locations.cells import apply_cell_changes
from ritpas.locations.importer import ImportResult, InvalidFileError, LocationImporter, Rejection
from ritpas.locations.ocpi_pull import pull_operator
from ritpas.operators.commands import get_operator_by_name
from ritpas.operators.queries import list_registered_operators

command_group = AppGroup("locations", help="Load locations from files and from charge operators.")


def print_rejection(rejection: Rejection) -> None:
    feature_number, feature_id, reason = rejection
    click.echo(f"Rejected feature {feature_number} (id={feature_id!r}): {reason}")


def print_progress(result: ImportResult) -> None:
    click.echo(f"Read {result.feature_count} features", err=True)


@command_group.command("import")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--source", default="default", show_default=True, help="Names the supplier. IDs are per source."
)
@click.option(
    "--prune",
    is_flag=True,
    help="Hide the source's locations that FILE lacks, for the types that FILE contains.",
)
def import_locations(file: BinaryIO, source: str, prune: bool) -> None:
    """Add or update fuel stations, parking zones, garages and washes from a GeoJSON FILE."""
    importer = LocationImporter(source, print_rejection, print_progress)
    try:
        result = importer.import_file(file, prunes=prune)
    except InvalidFileError as error:
        raise click.ClickException(f"Nothing was imported: {error}") from error
    apply_cell_changes()
    click.echo(
        f"Features: {result.feature_count}, imported: {result.imported_count}, "
        f"duplicates: {result.duplicate_count}, rejected: {result.rejected_count}, "
        f"removed: {result.removed_count}"
    )


@command_group.command("pull")
@click.option("--operator", "operator_name", help="Defaults to all registered operators.")
@click.option("--full", "is_full", is_flag=True, help="Include the unchanged objects.")
def pull_locations(operator_name: str | None, is_full: bool) -> None:
    """Pull the tariffs and charge locations that changed since the last pull."""
    operators = (
        [get_operator_by_name(operator_name)] if operator_name else list_registered_operators()
    )
    if not any(operator.registered_at for operator in operators):
        raise click.ClickException("Register an operator first: flask operators register")
    failures = []
    for operator in operators:
        try:
            counts = pull_operator(operator, is_full=is_full)
        except OcpiRequestError as error:
            failures.append(f"{operator.name}: {error}")
        else:
            click.echo(
                f"{operator.name}: tariffs: {counts['tariffs']}, locations: {counts['locations']}, "
                f"skipped: {counts['skipped']}"
            )
    apply_cell_changes()
    if failures:
        raise click.ClickException("\n".join(failures))
