from ritpas.memberships.service import deactivate_user
from tests.factories.cards import CardFactory
from tests.factories.charge_tokens import ActiveTokenFactory
from tests.factories.operators import OperatorFactory, create_operator_client
from tests.factories.sessions import ActiveParkingSessionFactory
from tests.support.card_issuer import CardPayment


def test_deactivation_ends_the_access_token(user, client):
    deactivate_user(user)

    assert client.get("/me").status_code == 401


def test_deactivation_rotates_the_invite_code(user):
    old_invite_code = user.company.invite_code

    deactivate_user(user)

    assert user.company.invite_code != old_invite_code


def test_repeated_deactivation_keeps_the_invite_code(user):
    deactivate_user(user)
    invite_code = user.company.invite_code

    deactivate_user(user)

    assert user.company.invite_code == invite_code


def test_deactivation_stops_an_open_session(user):
    session = ActiveParkingSessionFactory(user_id=user.id)

    deactivate_user(user)

    assert session.state == "stopping"


def test_deactivation_blocks_the_card(user):
    card = CardFactory(user=user)

    deactivate_user(user)

    assert (
        CardPayment(card.issuer_card_id).request_authorization(1_000)["decline_reason"]
        == "card_blocked"
    )


def test_deactivation_blocks_the_charge_token(user):
    token = ActiveTokenFactory(user=user)
    operator_client = create_operator_client(OperatorFactory())

    deactivate_user(user)

    response = operator_client.post(f"/ocpi/2.2.1/tokens/{token.uid}/authorize")
    assert response.json["data"]["allowed"] == "BLOCKED"
