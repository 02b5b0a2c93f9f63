import json

import httpx
import pytest

from ritpas.cards.service import issue_card

APPLE_REQUEST = {
    "wallet": "apple",
    "nonce": "bm9uY2U=",
    "nonceSignature": "c2lnbmF0dXJl",
    "certificates": ["bGVhZg==", "cm9vdA=="],
}
GOOGLE_REQUEST = {"wallet": "google", "deviceId": "device_1", "walletAccountId": "account_1"}


def get_provisioning_error(client, body=APPLE_REQUEST):
    response = client.post("/card/wallet-provision", json=body)
    return response.status_code, response.json["code"]


def test_apple_provisioning_returns_the_issuers_pass_data(client, card):
    assert client.post("/card/wallet-provision", json=APPLE_REQUEST).json == {
        "apple": {
            "encryptedPassData": "cGFzcw==",
            "activationData": "YWN0aXZhdGlvbg==",
            "ephemeralPublicKey": "a2V5",
        },
        "google": None,
    }


def test_apple_provisioning_forwards_the_challenge_to_the_issuer(client, card, clients):
    client.post("/card/wallet-provision", json=APPLE_REQUEST)

    assert json.loads(clients.card_issuer.requests[0].content) == {
        "nonce": "bm9uY2U=",
        "nonce_signature": "c2lnbmF0dXJl",
        "certificates": ["bGVhZg==", "cm9vdA=="],
    }


def test_google_provisioning_returns_the_card_with_the_company_address(client, card):
    assert client.post("/card/wallet-provision", json=GOOGLE_REQUEST).json["google"] == {
        "network": "visa",
        "opaquePaymentCard": "b3BhcXVl",
        "cardHolderName": "Sanne Visser",
        "lastDigits": "4821",
        "userAddress": {
            "name": "Sanne Visser",
            "addressOne": "Stationsplein 1",
            "addressTwo": "",
            "locality": "Utrecht",
            "administrativeArea": "",
            "countryCode": "NL",
            "postalCode": "3511 ED",
            "phoneNumber": "",
        },
    }


def test_provisioning_alone_does_not_set_wallet_added(client, card):
    client.post("/card/wallet-provision", json=APPLE_REQUEST)

    assert client.get("/card").json["walletAdded"] is False


def test_update_card_stores_wallet_added(client, card):
    client.patch("/card", json={"walletAdded": True})

    assert client.get("/card").json["walletAdded"] is True


def test_blocked_card_cannot_be_provisioned(client, card):
    client.post("/card/block")

    assert get_provisioning_error(client) == (422, "card_blocked")


def test_card_cannot_be_provisioned_before_the_issuer_has_created_it(client, user):
    issue_card(user)

    assert get_provisioning_error(client) == (422, "card_not_issued")


@pytest.mark.parametrize(
    ("issuer_response", "expected_error"),
    [
        (httpx.Response(422), (422, "wallet_provisioning_refused")),
        (httpx.Response(401), (503, "card_issuer_unavailable")),
        (httpx.Response(500), (503, "card_issuer_unavailable")),
        (httpx.Response(200, text="<html>"), (503, "card_issuer_unavailable")),
    ],
)
def test_issuer_failure_has_its_own_code(client, card, clients, issuer_response, expected_error):
    clients.card_issuer.forced_response = issuer_response

    assert get_provisioning_error(client) == expected_error


def test_provisioning_requires_the_fields_of_its_wallet(client, card):
    body = GOOGLE_REQUEST | {"wallet": "apple"}

    assert get_provisioning_error(client, body) == (422, "invalid_input")
