from flask import current_app
from flask.testing import FlaskClient

from ritpas.accounts.auth_sessions import create_auth_session
from ritpas.core.database import db


class ApiClient(FlaskClient):
    """Gives each request its own database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        # Makes the test's own model instances reload what the request committed.
        db.session.expire_all()
        return response


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def create_signed_in_client(user):
    client = current_app.test_client()
    client.access_token = create_auth_session(user).access_token
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.access_token}"
    return client
