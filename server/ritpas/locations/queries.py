"""SQL fragments that the map queries share. Statements are built once, with named parameters."""

from typing import Any

from sqlalchemy import ColumnElement, and_, any_, bindparam, func, select

from ritpas.locations.filters import LocationFilter
from ritpas.locations.models import Location, LocationCell

GRID_POINT = func.point(Location.grid_x, Location.grid_y)

# What `summaries.summarize_locations` reads. Plain rows load faster than model instances.
SELECT_SUMMARY_ROWS = select(
    Location.id,
    Location.serial_number,
    Location.type,
    Location.name,
    Location.lat,
    Location.lon,
    Location.country_code,
    Location.network,
    Location.address,
    Location.city,
    Location.time_zone,
    Location.zone_code,
    Location.tariff_cents_per_hour,
    Location.cents_per_litre_by_fuel,
    Location.connector_summaries,
)


def build_filter_clause(model: type[Location | LocationCell]) -> ColumnElement[bool]:
    """`build_filter_parameters` supplies the clause's parameters."""
    return and_(
        model.filter_mask.bitwise_and(bindparam("request_mask")) != 0,
        model.country_code == any_(bindparam("country_codes")),
    )


def build_filter_parameters(location_filter: LocationFilter) -> dict[str, Any]:
    return {
        "request_mask": location_filter.mask,
        "country_codes": list(location_filter.country_codes),
    }
