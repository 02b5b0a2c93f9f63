"""Entry point of the API processes; gunicorn.conf.py names it."""

import gc

from gunicorn.errors import AppImportError  # type: ignore[import-untyped]

from ritpas.app import create_app
from ritpas.clients.registry import create_clients
from ritpas.core.config import load_settings

try:
    settings = load_settings()
except SystemExit as error:
    # Gunicorn restarts a worker that exits without end. This error stops the master too.
    raise AppImportError(error.code) from None

app = create_app(settings, create_clients(settings))

# A full collection blocks every request of the worker, so it must skip the imported modules.
gc.freeze()
