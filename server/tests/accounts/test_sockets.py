"""Real websockets against the application on a loopback port, with Redis in between."""

from queue import Queue
from threading import Thread

import pytest
import socketio
from werkzeug.serving import make_server

from ritpas.core.database import atomic
from ritpas.core.realtime import CacheTag, get_user_room, publish_invalidation
from ritpas.memberships.service import deactivate_user
from tests.factories.accounts import UnlinkedUserFactory, UserFactory
from tests.support.api_client import create_signed_in_client
from tests.support.outbox import deliver_outbox
from tests.support.polling import wait_until

EVENT_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def server_url(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(server_url, settings, redis_client):
    """Connect with `auth`, and return the queue of received events."""
    socket = socketio.Client(reconnection=False)
    channel = f"{settings.redis_key_prefix}:socketio"

    def open_connection(auth):
        events = Queue()
        socket.on("invalidate", events.put)
        socket.on("disconnect", events.put)
        socket.connect(
            server_url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )
        wait_until(lambda: redis_client.pubsub_channels(channel))
        return events

    yield open_connection
    socket.disconnect()


def publish_tag(user, tag):
    with atomic():
        publish_invalidation(user.id, tag)


def test_socket_receives_the_events_of_its_user(user, client, connect_socket):
    events = connect_socket({"token": client.access_token})

    publish_tag(user, CacheTag.CARD)

    assert events.get(timeout=EVENT_TIMEOUT_SECONDS) == {"tags": ["Card"]}


@pytest.mark.parametrize("is_colleague", [True, False])
def test_socket_cannot_join_the_room_of_another_user(user, client, connect_socket, is_colleague):
    other_user = UserFactory(company=user.company) if is_colleague else UserFactory()
    foreign_ids = {"userId": str(other_user.id), "room": get_user_room(other_user.id)}
    events = connect_socket({"token": client.access_token, **foreign_ids})

    publish_tag(other_user, CacheTag.CLAIMS)
    publish_tag(user, CacheTag.CARD)

    assert events.get(timeout=EVENT_TIMEOUT_SECONDS) == {"tags": ["Card"]}


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}, {"token": 1}])
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(auth)


def test_socket_of_an_unlinked_user_is_refused(connect_socket):
    access_token = create_signed_in_client(UnlinkedUserFactory()).access_token

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket({"token": access_token})


def test_sign_out_disconnects_the_socket(client, connect_socket):
    events = connect_socket({"token": client.access_token})

    client.post("/auth/logout")
    deliver_outbox()

    assert events.get(timeout=EVENT_TIMEOUT_SECONDS) == "server disconnect"


def test_deactivation_disconnects_the_socket(user, client, connect_socket):
    events = connect_socket({"token": client.access_token})

    deactivate_user(user)
    deliver_outbox()

    assert "server disconnect" in iter(lambda: events.get(timeout=EVENT_TIMEOUT_SECONDS), None)
