"""Everything that the Location Detail screen shows."""

import re
from uuid import UUID

from sqlalchemy.orm import selectinload

from ritpas.core.clock import get_current_time
from ritpas.core.database import db
from ritpas.core.errors import NotFoundError
from ritpas.locations.enums import ConnectorStatus, FuelType
from ritpas.locations.filters import LocationFilter
from ritpas.locations.models import Connector, Evse, Location
from ritpas.locations.opening_hours import get_opening_state, list_weekly_periods
from ritpas.locations.pricing import TariffLookup, load_connector_tariffs
from ritpas.locations.schemas import ConnectorResponse, FuelPrice, LocationResponse
from ritpas.locations.summaries import summarize_location


def get_connector_sort_key(connector: Connector) -> str:
    """Order by printed number, with 2 before 10. Status is left out so that rows never move."""
    label = connector.evse.printed_number or connector.evse.uid
    return re.sub(r"\d+", lambda match: match[0].zfill(12), label)


def build_connector_response(connector: Connector, tariffs: TariffLookup) -> ConnectorResponse:
    evse = connector.evse
    pricing = tariffs.get_pricing(connector)
    return ConnectorResponse(
        id=connector.id,
        evse_id=evse.id,
        evse_number=evse.printed_number,
        type=connector.type,
        kw=connector.kw,
        status=evse.status or ConnectorStatus.OFFLINE,
        status_updated_at=min(evse.last_updated, get_current_time()),
        can_start_remotely=evse.can_start_remotely,
        tariff_cents_per_kwh=pricing.cents_per_kwh,
        currency=pricing.currency,
        fees=pricing.fees,
    )


def get_visible_location(location_id: UUID, location_filter: LocationFilter) -> Location:
    eager_connectors = selectinload(Location.evses).joinedload(Evse.connectors)
    location = db.session.get(Location, location_id, options=[eager_connectors])
    if (
        location is None
        or not location.is_visible
        or location.type not in location_filter.types
        or location.country_code not in location_filter.country_codes
    ):
        raise NotFoundError
    return location


def get_location_details(location_id: UUID, location_filter: LocationFilter) -> LocationResponse:
    location = get_visible_location(location_id, location_filter)
    connectors = [item for evse in location.evses for item in evse.connectors if item.is_visible]
    tariffs = load_connector_tariffs(connectors)
    fuel_prices = location.cents_per_litre_by_fuel
    return LocationResponse(
        **vars(summarize_location(location, location_filter, tariffs)),
        postal_code=location.postal_code,
        operator_name=location.operator_name,
        time_zone=location.time_zone,
        opening_state=get_opening_state(location.schedule, location.time_zone),
        opening_hours=list_weekly_periods(location.schedule),
        fuel_prices=[
            FuelPrice(fuel=fuel, cents_per_litre=fuel_prices[fuel])
            for fuel in FuelType
            if fuel in fuel_prices
        ],
        connectors=[
            build_connector_response(connector, tariffs)
            for connector in sorted(connectors, key=get_connector_sort_key)
        ],
        tariff_cents_per_hour=location.tariff_cents_per_hour,
        boundary=location.boundary,
        wash_type=location.wash_type,
    )
