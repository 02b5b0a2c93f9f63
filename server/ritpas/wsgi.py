"""Entry point of the API processes; gunicorn.conf.py names it."""

from ritpas.app import create_app
from ritpas.clients.registry import create_clients
from ritpas.core.config import load_settings

settings = load_settings()
app = create_app(settings, create_clients(settings))
