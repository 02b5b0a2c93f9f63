"""Every test process has its own migrated database and Redis prefix. Tests really commit."""

from uuid import uuid4

import flask_migrate
import pytest
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from ritpas.app import create_app
from ritpas.clients.registry import Clients
from ritpas.core.database import db
from ritpas.core.rate_limits import limiter
from tests.factories.accounts import UserFactory
from tests.fakes.apds import FakeApdsClient
from tests.fakes.card_issuer import FakeCardIssuerClient
from tests.fakes.file_storage import FakeFileStorageClient
from tests.fakes.mail import FakeMailClient
from tests.fakes.ocpi import FakeOcpiClient
from tests.fakes.photon import FakePhotonClient
from tests.fakes.valhalla import FakeValhallaClient
from tests.support.api_client import ApiClient, create_signed_in_client
from tests.support.database import (
    create_maintenance_engine,
    create_temporary_database,
    delete_all_rows,
)
from tests.support.realtime import RealtimeRecorder
from tests.support.settings import build_test_settings


def pytest_sessionstart():
    settings = build_test_settings("postgres")
    try:
        create_maintenance_engine(settings.database_url).connect().close()
        Redis.from_url(settings.redis_url).ping()
    except OperationalError:
        pytest.exit("PostgreSQL is not reachable. Start it, or set DATABASE_URL.", returncode=1)
    except RedisError:
        pytest.exit("Redis is not reachable. Start it, or set REDIS_URL.", returncode=1)


def create_fake_clients(settings):
    return Clients(
        apds=FakeApdsClient(settings),
        card_issuer=FakeCardIssuerClient(settings),
        file_storage=FakeFileStorageClient(settings),
        mail=FakeMailClient(settings),
        ocpi=FakeOcpiClient(settings),
        photon=FakePhotonClient(settings),
        valhalla=FakeValhallaClient(settings),
    )


@pytest.fixture(scope="session")
def settings():
    return build_test_settings(f"ritpas_test_{uuid4().hex[:12]}")


@pytest.fixture(scope="session")
def redis_client(settings):
    with Redis.from_url(settings.redis_url) as client:
        yield client
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*"):
            client.delete(key)


@pytest.fixture(scope="session")
def app(settings, redis_client):
    with create_temporary_database(settings.database_url):
        app = create_app(settings, create_fake_clients(settings))
        app.test_client_class = ApiClient
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield
        db.session.remove()
        delete_all_rows()
        limiter.reset()


@pytest.fixture(autouse=True)
def clients(app, settings):
    app.extensions["clients"] = create_fake_clients(settings)
    return app.extensions["clients"]


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(user):
    """An API client that is signed in as `user`."""
    return create_signed_in_client(user)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)


@pytest.fixture
def realtime(settings, redis_client):
    """Records the events that are published after this fixture is set up."""
    recorder = RealtimeRecorder(redis_client, f"{settings.redis_key_prefix}:socketio")
    yield recorder
    recorder.close()
