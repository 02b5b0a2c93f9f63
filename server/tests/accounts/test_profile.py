def test_get_me_returns_the_user(user, client):
    assert client.get("/me").json == {
        "id": str(user.id),
        "email": "sanne@voorbeeld.example",
        "name": "Sanne Visser",
        "companyId": str(user.company_id),
        "companyName": "Voorbeeld B.V.",
        "role": "driver",
        "locale": "nl",
        "bgLocation": False,
        "hasPassword": True,
    }


def test_update_changes_only_the_given_fields(user, client):
    client.patch("/me", json={"locale": "en", "bgLocation": True})

    assert (user.locale, user.bg_location, user.name) == ("en", True, "Sanne Visser")


def test_update_collapses_whitespace_in_the_name(client):
    assert client.patch("/me", json={"name": " Zoë \n de  Wit "}).json["name"] == "Zoë de Wit"


def test_blank_name_is_refused(client):
    response = client.patch("/me", json={"name": "  "})

    assert response.json["fieldErrors"] == {"name": "must not be blank"}


def test_user_cannot_change_their_role(client):
    assert client.patch("/me", json={"role": "admin"}).json["role"] == "driver"
