from datetime import UTC, datetime
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.outbox import deliver_outbox


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 9, tzinfo=UTC), tick=True)


@pytest.fixture
def request_link(client, clients):
    def request_and_read_email(period="2027-01"):
        assert client.post("/statements", json={"period": period}).status_code == 202
        deliver_outbox()
        return clients.mail.get_last_url()

    return request_and_read_email


@pytest.fixture
def download_archive(request_link, anonymous_client):
    return lambda *period: ZipFile(BytesIO(anonymous_client.get(request_link(*period)).data))
