"""Entry point of the Celery worker and beat: `celery --app ritpas.worker`."""

from ritpas.app import create_app
from ritpas.clients.registry import create_clients
from ritpas.core.config import load_settings
from ritpas.core.database import BATCH_STATEMENT_TIMEOUT

settings = load_settings()
flask_app = create_app(settings, create_clients(settings), BATCH_STATEMENT_TIMEOUT)
app = flask_app.extensions["celery"]
