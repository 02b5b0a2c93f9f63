import json
from typing import BinaryIO
from uuid import UUID

import click
from flask.cli import AppGroup

from ritpas.claims import queries, repayments, review
from ritpas.claims.models import ExpenseClaim
from ritpas.claims.receipts import read_receipt
from ritpas.claims.schemas import RejectClaimRequest
from ritpas.core.commands import report_errors
from ritpas.core.database import db

command_group = AppGroup("claims", help="Review and repay expense claims.")


def format_claim(claim: ExpenseClaim) -> str:
    euros, cents = divmod(claim.amount_cents, 100)
    columns = [
        claim.id,
        claim.date,
        f"EUR {euros}.{cents:02}",
        claim.category,
        claim.user.email or claim.user_id,
        # repr escapes the line breaks and terminal control codes that a note can contain.
        repr(claim.note),
    ]
    if claim.is_possible_duplicate:
        columns.append("possible duplicate")
    return "\t".join(map(str, columns))


@command_group.command("list")
@click.option("--limit", type=click.IntRange(1, 100_000), default=1000, show_default=True)
def list_claims(limit: int) -> None:
    """List the claims that await review, oldest first."""
    claims = queries.list_submitted_claims(limit)
    for claim in claims:
        click.echo(format_claim(claim))
    if not claims:
        click.echo("No claims await review.", err=True)


@command_group.command("receipt")
@click.argument("claim_id", type=click.UUID)
@click.argument("output_file", type=click.File("wb"))
def export_receipt(claim_id: UUID, output_file: BinaryIO) -> None:
    """Write a claim's receipt, a JPEG image, to OUTPUT_FILE."""
    claim = db.session.get(ExpenseClaim, claim_id)
    if claim is None or claim.receipt_id is None:
        raise click.ClickException(f"No receipt exists for claim_id={claim_id}.")
    output_file.write(read_receipt(claim.receipt_id))


@command_group.command("approve")
@click.argument("claim_id", type=click.UUID)
@click.option(
    "--amount-cents", type=int, help="The reviewed amount. Required if the driver has changed it."
)
@report_errors()
def approve_claim(claim_id: UUID, amount_cents: int | None) -> None:
    """Approve a submitted claim."""
    review.approve_claim(claim_id, amount_cents)
    click.echo(f"Approved claim {claim_id}")


@command_group.command("reject")
@click.argument("claim_id", type=click.UUID)
@click.option("--reason", required=True, help="Shown to the driver.")
@report_errors()
def reject_claim(claim_id: UUID, reason: str) -> None:
    """Reject a submitted claim, and release its amount from the budget."""
    review.reject_claim(claim_id, RejectClaimRequest(reason=reason).reason)
    click.echo(f"Rejected claim {claim_id}")


@command_group.command("export-repayments")
@click.argument("batch_name")
def export_repayments(batch_name: str) -> None:
    """Print the claims to repay as JSON Lines.

    A new BATCH_NAME takes every approved claim that is in no batch yet. An existing one prints its
    claims again.
    """
    if not repayments.create_repayment_batch(batch_name):
        click.echo(f"Batch {batch_name!r} was exported before. Do not transfer it twice.", err=True)
    for claim in repayments.list_batch_claims(batch_name):
        record = {
            "claimId": str(claim.id),
            "amountCents": claim.amount_cents,
            "date": claim.date.isoformat(),
            "userId": str(claim.user_id),
            "name": claim.user.name,
            "email": claim.user.email,
            "companyId": str(claim.user.company_id),
            "companyName": claim.user.company_name,
        }
        click.echo(json.dumps(record))


@command_group.command("list-batches")
def list_repayment_batches() -> None:
    """Print the repayment batches and their totals as JSON Lines, oldest first."""
    for name, created_at, claim_count, total_cents in repayments.list_batch_totals():
        record = {
            "name": name,
            "createdAt": created_at.isoformat(),
            "claimCount": claim_count,
            "totalCents": total_cents,
        }
        click.echo(json.dumps(record))
