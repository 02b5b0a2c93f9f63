import pytest

from tests.factories.accounts import CompanyFactory, UnlinkedUserFactory
from tests.support.api_client import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.outbox import deliver_outbox


@pytest.fixture
def user():
    return UnlinkedUserFactory()


@pytest.fixture(autouse=True)
def company():
    return CompanyFactory(
        invite_code="ABCD-EFGH-2345",
        pending_admin_email="daan@voorbeeld.example",
        default_policy__region="NL",
        default_policy__limits={"fuel": 40_000, "charge": 25_000},
    )


def link_company(client, invite_code="ABCD-EFGH-2345"):
    return client.post("/auth/link-company", json={"inviteCode": invite_code})


@pytest.mark.parametrize(
    "invite_code",
    ["ABCD-EFGH-2345", "abcdefgh2345", " abcd efgh 2345 ", "ABCD\u2013EFGH\u00a02345"],
)
def test_code_is_accepted_as_typed(client, company, invite_code):
    assert link_company(client, invite_code).json["companyId"] == str(company.id)


def test_linking_applies_the_default_policy(client):
    link_company(client)

    policy = client.get("/me/policy").json

    assert (policy["services"], policy["region"]) == (["fuel", "charge"], "NL")


@pytest.mark.parametrize(
    ("email", "expected_role"),
    [("daan@voorbeeld.example", "admin"), ("sanne@voorbeeld.example", "driver")],
)
def test_only_the_named_address_becomes_admin(email, expected_role):
    client = create_signed_in_client(UnlinkedUserFactory(email=email))

    assert link_company(client).json["role"] == expected_role


@pytest.mark.parametrize("invite_code", ["ABCD-EFGH-2346", ""])
def test_unknown_code_returns_422(client, invite_code):
    response = link_company(client, invite_code)

    assert (response.status_code, response.json["code"]) == (422, "invalid_invite_code")


def test_concurrent_repeats_all_succeed(client):
    responses = run_concurrently([lambda: link_company(client)] * 5)

    assert [response.status_code for response in responses] == [200] * 5


def test_linked_user_cannot_move_to_another_company(client):
    link_company(client)

    assert link_company(client, CompanyFactory().invite_code).json["code"] == "already_linked"


def test_eleventh_attempt_of_one_user_is_refused(client):
    statuses = [link_company(client, "WRONG").status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


def test_100_wrong_codes_limit_the_ip_address(client):
    for other_user in UnlinkedUserFactory.create_batch(10):
        other_client = create_signed_in_client(other_user)
        for _ in range(10):
            link_company(other_client, "WRONG")

    assert link_company(client).status_code == 429


def test_linking_issues_a_card(client):
    link_company(client)
    deliver_outbox()

    assert len(client.get("/card").json["last4"]) == 4
