import shlex

from sqlalchemy import select

from ritpas.accounts.models import Company
from ritpas.core.database import db
from ritpas.policies.service import get_default_policy

CREATE_ARGUMENTS = shlex.split(
    "companies create --name 'De Boer Transport' --admin-email Daan@DeBoer.example"
    " --address 'Kade 4' --postal-code 8011ab --city Zwolle"
)


def get_company():
    return db.session.scalars(select(Company)).one()


def test_create_prints_the_invite_code(run_command):
    result = run_command(*CREATE_ARGUMENTS)

    assert f"Invite code: {get_company().invite_code}" in result.output


def test_create_normalizes_the_admin_address_and_postcode(run_command):
    run_command(*CREATE_ARGUMENTS)

    company = get_company()

    assert (company.pending_admin_email, company.postal_code) == ("daan@deboer.example", "8011 AB")


def test_create_stores_the_default_policy(run_command):
    run_command(*CREATE_ARGUMENTS, "--region", "benelux", "--budget", "fuel", "400")

    policy = get_default_policy(get_company().id)

    assert (policy.region, policy.limit_cents_by_service) == ("BENELUX", {"fuel": 40_000})


def test_create_names_an_invalid_value(run_command):
    result = run_command(*CREATE_ARGUMENTS, "--postal-code", "80")

    assert result.exit_code == 2
    assert "must be a Dutch postcode" in result.output


def test_create_refuses_an_admin_of_another_company(user, run_command):
    result = run_command(*CREATE_ARGUMENTS, "--admin-email", user.email)

    assert result.output == f"Error: {user.email} is linked to another company.\n"


def test_add_admin_promotes_a_linked_driver(user, run_command):
    run_command("companies", "add-admin", str(user.company_id), user.email)

    assert user.role == "admin"


def test_delete_user_erases_the_address(user, run_command):
    run_command("companies", "delete-user", user.email, "--yes")

    assert user.email is None
