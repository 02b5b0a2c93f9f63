import socket

import pytest
from socketio import RedisManager

from tests.support.card_issuer import get_total_spent_cents


@pytest.fixture
def unreachable_redis_url():
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{closed_socket.getsockname()[1]}?socket_connect_timeout=0.5"


def test_authorization_works_while_redis_is_down(
    app, client, payment, unreachable_redis_url, monkeypatch
):
    publisher = RedisManager(unreachable_redis_url, write_only=True)
    monkeypatch.setitem(app.extensions, "realtime_publisher", publisher)

    reply = payment.request_authorization(7484)

    assert reply["decision"] == "approved"
    assert get_total_spent_cents(client) == 7484
