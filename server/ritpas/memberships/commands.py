from uuid import UUID

import click
from flask.cli import AppGroup

from ritpas.accounts.models import Company
from ritpas.accounts.queries import find_user_by_email
from ritpas.accounts.schemas import AccountRequest
from ritpas.core.commands import report_errors
from ritpas.core.database import db
from ritpas.memberships import companies, service
from ritpas.memberships.schemas import CompanyDetails
from ritpas.policies.models import Service
from ritpas.policies.regions import Region
from ritpas.policies.schemas import PolicySettings

command_group = AppGroup("companies", help="Manage companies and their users.")


@command_group.command("create")
@click.option("--name", required=True)
@click.option("--admin-email", required=True, help="This user becomes the admin on linking.")
@click.option("--address", required=True, help="Street and number, for charge token delivery.")
@click.option("--postal-code", required=True)
@click.option("--city", required=True)
@click.option("--region", type=click.Choice(Region, case_sensitive=False), default=Region.NL)
@click.option(
    "--budget",
    "budgets",
    type=(click.Choice(Service, case_sensitive=False), click.IntRange(min=0)),
    multiple=True,
    metavar="SERVICE EUROS",
    help="Enables a service in the default policy, with its monthly limit. Repeatable.",
)
@report_errors()
def create_company(
    region: Region, budgets: tuple[tuple[Service, int], ...], **details: str
) -> None:
    """Create a company, and print its ID and invite code."""
    limits = {budget_service: euros * 100 for budget_service, euros in budgets}
    policy = PolicySettings(services=list(limits), region=region, limit_cents_by_service=limits)
    company = companies.create_company(CompanyDetails.model_validate(details), policy)
    click.echo(f"Company ID: {company.id}")
    click.echo(f"Invite code: {company.invite_code}")


@command_group.command("add-admin")
@click.argument("company_id", type=click.UUID)
@click.argument("email")
@report_errors()
def add_admin(company_id: UUID, email: str) -> None:
    """Make EMAIL an admin, now or on linking, and print the company's invite code."""
    company = db.session.get(Company, company_id)
    if company is None:
        raise click.ClickException(f"No company has company_id={company_id}.")
    companies.add_admin(company, AccountRequest(email=email).email)
    click.echo(f"Invite code: {company.invite_code}")


@command_group.command("delete-user")
@click.argument("email")
@click.confirmation_option(prompt="Erase this user's personal data?")
@report_errors()
def delete_user(email: str) -> None:
    """Delete an account on request, for a deactivated user who cannot do so in the app."""
    user = find_user_by_email(AccountRequest(email=email).email)
    if user is None:
        raise click.ClickException(f"No user has email={email}.")
    service.delete_account(user)
    click.echo(f"Deleted user {user.id}")
