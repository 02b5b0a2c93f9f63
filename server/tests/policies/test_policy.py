from ritpas.policies.service import set_policy
from tests.factories.accounts import UserFactory, build_policy_settings
from tests.support.api_client import create_signed_in_client
from tests.support.database import record_queries


def test_get_policy_returns_services_and_region():
    user = UserFactory(policy__region="BENELUX", policy__limits={"charge": 100, "fuel": 100})

    policy = create_signed_in_client(user).get("/me/policy").json

    assert policy["services"] == ["fuel", "charge"]
    assert policy["region"] == "BENELUX"
    assert policy["countryCodes"] == ["BE", "LU", "NL"]


def test_europe_has_32_countries(client):
    assert len(set(client.get("/me/policy").json["countryCodes"])) == 32


def test_get_policy_executes_two_queries(client):
    with record_queries() as statements:
        client.get("/me/policy")

    assert len(statements) == 2


def test_set_policy_invalidates_everything_that_depends_on_it(user, realtime):
    set_policy(user.id, build_policy_settings(region="NL"))

    expected_tags = {"Policy", "Budgets", "Locations", "Geo", "ChargeToken"}
    assert realtime.get_invalidated_tags(user.id) == expected_tags
