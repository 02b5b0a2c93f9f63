import ssl

import pytest
from flask import Flask

from ritpas.core.tasks import configure_celery


@pytest.fixture
def other_app(app):
    yield Flask(__name__)
    app.extensions["celery"].set_default()
    app.extensions["celery"].set_current()


def test_broker_verifies_the_certificate_of_a_tls_url(other_app, settings):
    configure_celery(other_app, settings.model_copy(update={"redis_url": "rediss://127.0.0.1"}))

    connection = other_app.extensions["celery"].connection()

    assert connection.ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
