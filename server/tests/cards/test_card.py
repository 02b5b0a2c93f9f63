from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
import time_machine
from pydantic import ValidationError

from ritpas.cards.issuer_sync import sync_card
from ritpas.cards.service import find_card, issue_card
from ritpas.cards.tasks import issue_missing_cards
from ritpas.core.clock import get_current_time
from ritpas.memberships.service import deactivate_user
from tests.factories.accounts import CompanyFactory, UnlinkedUserFactory, UserFactory
from tests.support.api_client import create_signed_in_client
from tests.support.outbox import deliver_outbox


def test_get_card_returns_the_masked_card(client, user, card):
    assert client.get("/card").json == {
        "id": str(card.id),
        "userId": str(user.id),
        "last4": "4821",
        "network": "visa",
        "status": "active",
        "walletAdded": False,
        "holderName": "Sanne Visser",
        "companyName": "Voorbeeld B.V.",
    }


def test_linking_issues_a_card():
    client = create_signed_in_client(UnlinkedUserFactory())

    client.post("/auth/link-company", json={"inviteCode": CompanyFactory().invite_code})
    deliver_outbox()

    assert client.get("/card").json["last4"] == "4821"


def test_card_has_no_digits_until_the_issuer_has_created_it(client, user):
    issue_card(user)

    assert client.get("/card").json["last4"] is None


def test_issuing_is_retried_after_an_issuer_outage(user, clients):
    clients.card_issuer.forced_response = httpx.Response(503)
    issue_card(user)
    deliver_outbox()

    clients.card_issuer.forced_response = None
    with time_machine.travel(timedelta(minutes=1)):
        deliver_outbox()

    assert find_card(user).last4 == "4821"


def test_repeated_issuing_and_redelivery_create_one_card(user, clients):
    issue_card(user)
    issue_card(user)
    deliver_outbox()

    sync_card.handler(find_card(user).id)

    assert [request.url.path for request in clients.card_issuer.requests].count("/cards") == 1


def test_full_card_number_from_the_issuer_is_refused_without_quoting_it(clients):
    reply = {"id": "card_1", "last4": "4111111111111111", "network": "visa"}
    clients.card_issuer.forced_response = httpx.Response(201, json=reply)

    with pytest.raises(ValidationError) as error_info:
        clients.card_issuer.issue_card(uuid4(), "Sanne Visser", "Voorbeeld B.V.")

    assert "4111111111111111" not in str(error_info.value)


def test_issuer_requests_carry_the_api_key(user, clients):
    issue_card(user)

    deliver_outbox()

    assert clients.card_issuer.requests[0].headers["Authorization"] == "Bearer test-only-issuer-key"


def test_only_active_linked_users_get_a_missing_card(user):
    users = [user, UnlinkedUserFactory(), UserFactory(deactivated_at=get_current_time())]

    issue_missing_cards()

    assert [find_card(user) is not None for user in users] == [True, False, False]


def test_block_reaches_the_issuer(client, card, clients):
    response = client.post("/card/block")
    deliver_outbox()

    assert response.json["status"] == "blocked"
    assert clients.card_issuer.status_by_card_id == {card.issuer_card_id: "blocked"}


def test_block_reaches_the_users_other_devices(client, user, card, realtime):
    client.post("/card/block")

    assert realtime.get_invalidated_tags(user.id) == {"Card"}


def test_unblocked_card_pays_again(client, payment):
    client.post("/card/block")

    client.post("/card/unblock")

    assert payment.request_authorization(1000)["decision"] == "approved"


def test_issuer_converges_when_an_unblock_overtakes_the_block(client, card, clients):
    def unblock_card():
        client.post("/card/unblock")
        deliver_outbox()

    client.post("/card/block")
    clients.card_issuer.in_flight_callbacks.append(unblock_card)

    deliver_outbox()

    assert clients.card_issuer.status_by_card_id == {card.issuer_card_id: "active"}


def test_deactivation_blocks_the_card_at_the_issuer(user, card, clients):
    deactivate_user(user)
    deliver_outbox()

    assert clients.card_issuer.status_by_card_id == {card.issuer_card_id: "blocked"}


def test_block_by_deactivation_cannot_be_lifted(client, user, card):
    deactivate_user(user)

    response = client.post("/card/unblock")

    assert response.status_code == 401
    assert card.status == "blocked"
