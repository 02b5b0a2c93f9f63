"""Entry point of the `flask` commands; .flaskenv names it."""

from ritpas.app import create_app
from ritpas.clients.registry import create_clients
from ritpas.core.config import load_settings
from ritpas.core.database import BATCH_STATEMENT_TIMEOUT

settings = load_settings()
app = create_app(settings, create_clients(settings), BATCH_STATEMENT_TIMEOUT)
