"""SQL fragments that the map queries share. Statements are built once, with named parameters."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Float,
    Row,
    Select,
    and_,
    any_,
    bindparam,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from ritpas.core.database import db
from ritpas.locations.filters import LocationFilter
from ritpas.locations.models import Location, LocationCell

LocationRow = Row[*tuple[Any, ...]]

GRID_POINT = func.point(Location.grid_x, Location.grid_y)

BOX_COLUMN_NAMES = ("min_x", "min_y", "max_x", "max_y")
BOXES = (
    func.unnest(*(bindparam(name, type_=ARRAY(Float)) for name in BOX_COLUMN_NAMES))
    .table_valued(*BOX_COLUMN_NAMES, with_ordinality="box_number")
    .render_derived()
)
BOX = func.box(func.point(BOXES.c.min_x, BOXES.c.min_y), func.point(BOXES.c.max_x, BOXES.c.max_y))
# One index scan per box. `build_box_parameters` supplies the boxes.
LOCATIONS_IN_BOXES = BOXES.join(Location, GRID_POINT.bool_op("<@")(BOX))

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
SELECT_BY_SERIAL_NUMBER = SELECT_SUMMARY_ROWS.where(
    Location.serial_number == any_(bindparam("serial_numbers", type_=ARRAY(BigInteger)))
).order_by(Location.serial_number)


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


def build_box_parameters(boxes: Sequence[Sequence[float]]) -> dict[str, list[float]]:
    """Each box is [min_x, min_y, max_x, max_y] in grid units, and includes its edges."""
    return {name: [box[index] for box in boxes] for index, name in enumerate(BOX_COLUMN_NAMES)}


class FilteredQuery:
    """A statement on locations that runs under a LocationFilter."""

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        self._statement = statement.where(build_filter_clause(Location))
        # This redundant condition lets PostgreSQL use the much smaller partial index.
        self._sparse_statement = self._statement.where(~Location.is_slow_charger)

    def fetch_rows(
        self, location_filter: LocationFilter, **parameters: Any
    ) -> Sequence[LocationRow]:
        includes_slow_chargers = location_filter.includes_slow_chargers
        statement = self._statement if includes_slow_chargers else self._sparse_statement
        parameters |= build_filter_parameters(location_filter)
        return db.session.execute(statement, parameters).all()
