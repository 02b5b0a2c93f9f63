import pytest

from tests.factories.accounts import AdminFactory
from tests.support.api_client import create_signed_in_client

POLICY = {"services": ["wash"], "region": "NL", "limitCentsByService": {"wash": 3_000}}


def list_actions(client, **query):
    entries = client.get("/admin/audit-log", query_string=query).json["items"]
    return [entry["action"] for entry in entries]


@pytest.mark.parametrize(
    ("method", "path", "expected_action"),
    [
        ("PUT", "/admin/users/{user_id}/policy", "user.policy_set"),
        ("POST", "/admin/users/{user_id}/deactivate", "user.deactivated"),
        ("PUT", "/admin/company/default-policy", "company.default_policy_set"),
        ("POST", "/admin/company/rotate-invite-code", "company.invite_code_rotated"),
    ],
)
def test_each_change_is_logged(user, admin_client, method, path, expected_action):
    admin_client.open(path.format(user_id=user.id), method=method, json=POLICY)

    assert list_actions(admin_client) == [expected_action]


def test_entry_names_admin_target_and_new_values(user, admin, admin_client):
    admin_client.put(f"/admin/users/{user.id}/policy", json=POLICY)

    [entry] = admin_client.get("/admin/audit-log").json["items"]

    assert (entry["adminId"], entry["targetId"]) == (str(admin.id), str(user.id))
    assert entry["details"] == POLICY


def test_next_page_holds_older_entries(admin_client):
    admin_client.post("/admin/company/rotate-invite-code")
    admin_client.put("/admin/company/default-policy", json=POLICY)

    cursor = admin_client.get("/admin/audit-log?limit=1").json["nextCursor"]

    assert list_actions(admin_client, cursor=cursor) == ["company.invite_code_rotated"]


def test_another_company_sees_no_entries(admin_client):
    admin_client.post("/admin/company/rotate-invite-code")

    assert list_actions(create_signed_in_client(AdminFactory())) == []
