def test_landing_page_does_not_consume_the_code(request_code, redeem_code, anonymous_client):
    code = request_code()

    anonymous_client.get("/sign-in", query_string={"code": code})

    assert redeem_code(code).status_code == 200


def test_landing_page_links_to_the_app_with_the_encoded_code(anonymous_client):
    page = anonymous_client.get("/sign-in", query_string={"code": '"><b>'}).text

    assert 'href="ritpas://sign-in?code=%22%3E%3Cb%3E"' in page


def test_landing_page_follows_the_browser_language(anonymous_client):
    page = anonymous_client.get("/sign-in", headers={"Accept-Language": "en-GB"}).text

    assert "Continue in the app" in page


def test_apple_site_association_claims_the_sign_in_path(anonymous_client):
    association = anonymous_client.get("/.well-known/apple-app-site-association").json

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAMID1234.nl.ritpas.app"], "components": [{"/": "/sign-in"}]}
    ]


def test_apple_site_association_enables_password_autofill(anonymous_client):
    association = anonymous_client.get("/.well-known/apple-app-site-association").json

    assert association["webcredentials"] == {"apps": ["TEAMID1234.nl.ritpas.app"]}


def test_android_asset_links_name_the_signing_certificate(anonymous_client):
    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
