from ritpas.memberships.service import delete_account
from tests.factories.accounts import UserFactory
from tests.support.database import record_queries


def list_names(client, **query):
    return [item["name"] for item in client.get("/admin/users", query_string=query).json["items"]]


def test_list_has_only_the_own_company_ordered_by_name(admin_client):
    UserFactory(name="Bram of another company")

    assert list_names(admin_client) == ["Daan de Boer", "Sanne Visser"]


def test_list_continues_after_the_cursor(admin_client):
    cursor = admin_client.get("/admin/users?limit=1").json["nextCursor"]

    assert list_names(admin_client, cursor=cursor) == ["Sanne Visser"]


def test_search_ignores_case(admin_client):
    assert list_names(admin_client, search="VISS ") == ["Sanne Visser"]


def test_search_treats_a_wildcard_as_text(admin_client):
    assert list_names(admin_client, search="%") == []


def test_list_omits_deleted_accounts(user, admin_client):
    delete_account(user)

    assert list_names(admin_client) == ["Daan de Boer"]


def test_list_executes_two_queries(admin, admin_client):
    UserFactory.create_batch(5, company=admin.company)

    with record_queries() as statements:
        admin_client.get("/admin/users")

    assert len(statements) == 2


def test_deactivation_returns_the_inactive_user(user, admin_client):
    assert admin_client.post(f"/admin/users/{user.id}/deactivate").json["isActive"] is False


def test_admin_cannot_deactivate_their_own_account(admin, admin_client):
    response = admin_client.post(f"/admin/users/{admin.id}/deactivate")

    assert response.json["code"] == "self_deactivation"


def test_deleted_account_is_not_found(user, admin_client):
    delete_account(user)

    assert admin_client.post(f"/admin/users/{user.id}/deactivate").status_code == 404
