"""The application factory."""

from datetime import timedelta
from importlib import import_module

from apiflask import APIFlask

from ritpas.accounts.sockets import register_socket_handlers
from ritpas.accounts.tokens import configure_tokens
from ritpas.clients.registry import Clients
from ritpas.core.config import Settings
from ritpas.core.database import REQUEST_STATEMENT_TIMEOUT, configure_database
from ritpas.core.error_handlers import register_error_handlers
from ritpas.core.http import configure_http
from ritpas.core.logs import configure_logging
from ritpas.core.openapi import configure_openapi
from ritpas.core.rate_limits import configure_rate_limits
from ritpas.core.realtime import configure_realtime
from ritpas.core.tasks import configure_celery

# Each module exports `blueprint`.
ROUTE_MODULES = (
    "ritpas.accounts.auth_routes",
    "ritpas.accounts.link_routes",
    "ritpas.accounts.routes",
    "ritpas.admin.claim_routes",
    "ritpas.admin.routes",
    "ritpas.budgets.routes",
    "ritpas.cards.routes",
    "ritpas.charge_tokens.routes",
    "ritpas.claims.routes",
    "ritpas.core.health",
    "ritpas.geo.routes",
    "ritpas.locations.routes",
    "ritpas.memberships.routes",
    "ritpas.policies.routes",
    "ritpas.sessions.license_plate_routes",
    "ritpas.sessions.routes",
    "ritpas.statements.routes",
    "ritpas.transactions.routes",
    "ritpas.webhooks.card_issuer",
    "ritpas.webhooks.ocpi.routes",
)

# Each module exports `command_group`.
COMMAND_MODULES = (
    "ritpas.cards.commands",
    "ritpas.charge_tokens.commands",
    "ritpas.claims.commands",
    "ritpas.locations.commands",
    "ritpas.memberships.commands",
    "ritpas.operators.commands",
    "ritpas.sessions.commands",
)

# Importing a module registers its outbox and periodic tasks.
TASK_MODULES = (
    "ritpas.accounts.tasks",
    "ritpas.cards.tasks",
    "ritpas.charge_tokens.tasks",
    "ritpas.claims.tasks",
    "ritpas.locations.tasks",
    "ritpas.sessions.tasks",
    "ritpas.statements.tasks",
)


def create_app(
    settings: Settings, clients: Clients, statement_timeout: timedelta = REQUEST_STATEMENT_TIMEOUT
) -> APIFlask:
    app = APIFlask(
        "ritpas",
        title="Ritpas API",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.extensions["settings"] = settings
    app.extensions["clients"] = clients

    for module_name in ROUTE_MODULES:
        app.register_blueprint(import_module(module_name).blueprint)
    for module_name in COMMAND_MODULES:
        app.cli.add_command(import_module(module_name).command_group)
    for module_name in TASK_MODULES:
        import_module(module_name)

    configure_logging(app, settings.log_level)
    configure_database(app, settings.database_url, statement_timeout)
    configure_tokens(app, settings)
    configure_rate_limits(app, settings)
    configure_celery(app, settings)
    configure_openapi(app)
    register_error_handlers(app)
    register_socket_handlers(configure_realtime(app, settings))
    configure_http(app, settings.trusted_proxy_count)
    return app
