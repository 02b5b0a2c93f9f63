"""The connector of a charging session."""

from uuid import UUID

from ritpas.core.database import db
from ritpas.core.errors import NotFoundError
from ritpas.locations.enums import ConnectorStatus
from ritpas.locations.models import Connector, Location
from ritpas.locations.pricing import get_connector_pricing
from ritpas.sessions.errors import (
    ConnectorOccupiedError,
    ConnectorOfflineError,
    RemoteStartUnsupportedError,
)
from ritpas.sessions.models import MobilitySession
from ritpas.sessions.ocpi_commands import accepts_commands
from ritpas.sessions.queries import IS_OPEN, list_session_ids


def get_startable_connector(location: Location, connector_id: UUID) -> Connector:
    connector = db.session.get(Connector, connector_id)
    if connector is None or not connector.is_visible or connector.evse.location_id != location.id:
        raise NotFoundError
    evse = connector.evse
    if not (evse.can_start_remotely and location.operator and accepts_commands(location.operator)):
        raise RemoteStartUnsupportedError
    if evse.status == ConnectorStatus.OFFLINE:
        raise ConnectorOfflineError
    if evse.status == ConnectorStatus.OCCUPIED:
        raise ConnectorOccupiedError
    # The operator's status lags behind a session that has just started.
    if list_session_ids(IS_OPEN, MobilitySession.evse_id == evse.id):
        raise ConnectorOccupiedError
    return connector


def attach_connector(session: MobilitySession, connector: Connector) -> None:
    """Copy the connector's identifiers and its current tariff onto a new session."""
    location = connector.evse.location
    session.connector_id = connector.id
    session.evse_id = connector.evse_id
    session.operator_id = location.operator_id
    session.party_country_code = location.party_country_code
    session.party_id = location.party_id

    pricing = get_connector_pricing(connector)
    if pricing.currency is not None:
        session.currency = pricing.currency
        session.tariff_cents_per_kwh = pricing.cents_per_kwh
