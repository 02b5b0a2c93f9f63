from tests.factories.accounts import UnlinkedUserFactory
from tests.support.api_client import create_signed_in_client


def test_rotation_replaces_the_working_invite_code(admin_client):
    new_client = create_signed_in_client(UnlinkedUserFactory())
    old_company = admin_client.get("/admin/company").json

    new_company = admin_client.post("/admin/company/rotate-invite-code").json

    assert new_client.post("/auth/link-company", json=old_company).status_code == 422
    assert new_client.post("/auth/link-company", json=new_company).status_code == 200
