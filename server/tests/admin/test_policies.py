import pytest

POLICY = {"services": ["fuel"], "region": "NL", "limitCentsByService": {"fuel": 12_345}}


@pytest.fixture
def set_policy(user, admin_client):
    return lambda **changes: admin_client.put(
        f"/admin/users/{user.id}/policy", json=POLICY | changes
    )


def test_driver_gets_the_new_policy(client, set_policy):
    set_policy()

    policy = client.get("/me/policy").json

    assert (policy["services"], policy["region"]) == (["fuel"], "NL")


def test_admin_sees_the_policy_as_the_driver_does(user, client, admin_client):
    assert admin_client.get(f"/admin/users/{user.id}/policy").json == client.get("/me/policy").json


def test_change_reaches_the_open_app_of_the_driver(user, set_policy, realtime):
    set_policy()

    assert "Policy" in realtime.get_invalidated_tags(user.id)


def test_enabled_service_without_a_limit_is_refused(set_policy):
    response = set_policy(services=["fuel", "wash"])

    assert response.json["fieldErrors"] == {"_schema": "limitCentsByService has no entry for wash"}


@pytest.mark.parametrize("limit_cents", [-1, 12.5, "100", 100_000_001])
def test_invalid_limit_is_refused(set_policy, limit_cents):
    assert set_policy(limitCentsByService={"fuel": limit_cents}).status_code == 422


def test_default_policy_is_stored(admin_client):
    admin_client.put("/admin/company/default-policy", json=POLICY)

    assert admin_client.get("/admin/company/default-policy").json == POLICY


def test_default_policy_does_not_change_linked_users(client, admin_client):
    admin_client.put("/admin/company/default-policy", json=POLICY)

    assert client.get("/me/policy").json["region"] == "EUROPE"


def test_driver_gets_only_the_new_budgets(client, set_policy):
    set_policy()

    budgets = client.get("/me/budgets").json["items"]

    assert [(budget["service"], budget["limitCents"]) for budget in budgets] == [("fuel", 12_345)]


def test_admin_sees_the_budgets_as_the_driver_does(user, client, admin_client):
    response = admin_client.get(f"/admin/users/{user.id}/budgets")

    assert response.json == client.get("/me/budgets").json
