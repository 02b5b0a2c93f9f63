from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, PlainValidator, StringConstraints

from ritpas.core.schemas import QueryModel, ResponseModel
from ritpas.locations.enums import (
    ConnectorStatus,
    ConnectorType,
    FuelType,
    LocationType,
    Network,
    PowerClass,
    WashType,
)
from ritpas.locations.filters import LocationFilter, list_allowed_types
from ritpas.locations.geometry import BoundingBox, Latitude, Longitude
from ritpas.locations.models import MultiPolygonCoordinates
from ritpas.policies.models import Policy

MAX_NEARBY_COUNT = 200
MAX_NEARBY_RADIUS_METERS = 25_000


def parse_bounding_box(value: str) -> BoundingBox:
    try:
        min_lon, min_lat, max_lon, max_lat = map(float, value.split(","))
    except ValueError:
        raise ValueError("bbox must be four numbers: minLon,minLat,maxLon,maxLat") from None
    # NaN fails every comparison.
    if not -180 <= min_lon < max_lon <= 180:
        raise ValueError(f"bbox needs -180 <= minLon={min_lon} < maxLon={max_lon} <= 180")
    if not -90 <= min_lat < max_lat <= 90:
        raise ValueError(f"bbox needs -90 <= minLat={min_lat} < maxLat={max_lat} <= 90")
    return BoundingBox(min_lon, min_lat, max_lon, max_lat)


def normalize_zone_code(value: str) -> str:
    """Ignore case, separators and the word "zone", as in `Zone 33 012`."""
    zone_code = "".join(filter(str.isalnum, value)).upper().removeprefix("ZONE")
    if not zone_code:
        raise ValueError("must contain the digits or letters of a zone code")
    return zone_code


ZoneCode = Annotated[str, StringConstraints(max_length=30), AfterValidator(normalize_zone_code)]


class FilterQuery(QueryModel):
    types: list[LocationType] = Field([], max_length=20, description="Omitted means all types.")
    fuel_network: Literal["discount", "extended"] = Field(
        "extended", description="`extended` includes the discount network."
    )
    fuel_type: FuelType | None = None
    connector_type: Literal["type2", "ccs", "chademo"] | None = None
    min_kw: PowerClass = PowerClass.ANY
    available_only: bool = False

    def build_filter(self, policy: Policy) -> LocationFilter:
        return LocationFilter(
            types=list_allowed_types(policy, self.types or list(LocationType)),
            country_codes=policy.country_codes,
            is_discount_only=self.fuel_network == "discount",
            fuel_type=self.fuel_type,
            connector_type=ConnectorType(self.connector_type) if self.connector_type else None,
            min_kw=self.min_kw,
            is_available_only=self.available_only,
        )


class ViewportQuery(FilterQuery):
    bbox: Annotated[BoundingBox, PlainValidator(parse_bounding_box, json_schema_input_type=str)] = (
        Field(description="minLon,minLat,maxLon,maxLat", examples=["5.05,52.05,5.15,52.15"])
    )


class PositionQuery(QueryModel):
    lat: Latitude
    lon: Longitude


class NearbyQuery(FilterQuery, PositionQuery):
    sort: Literal["distance", "price"] = "distance"
    radius_meters: int = Field(10_000, ge=1, le=MAX_NEARBY_RADIUS_METERS)
    limit: int = Field(50, ge=1, le=MAX_NEARBY_COUNT)


class ZoneCodeQuery(QueryModel):
    code: ZoneCode


class Price(ResponseModel):
    """A unit price with VAT. `cents` has one fractional digit for fuel, and none otherwise."""

    cents: float
    currency: str
    unit: Literal["litre", "kwh", "hour"]


class LocationSummary(ResponseModel):
    """A marker or list row. Price, counts and power cover only what matches the filters."""

    id: UUID
    type: LocationType
    name: str
    lat: float
    lon: float
    country_code: str
    network: Network
    address: str | None
    city: str | None
    zone_code: str | None
    price: Price | None = Field(
        description="Of `fuelType` (default euro95), the lowest at `maxKw`, or per hour."
    )
    evse_count: int | None = Field(description="Charge points; each serves one car at a time.")
    available_count: int | None
    max_kw: float | None


class Cluster(ResponseModel):
    id: str = Field(description="level/x/y of the grid cell; stable while the map pans.")
    lat: float
    lon: float
    location_count: int
    bbox: list[float] = Field(description="[minLon, minLat, maxLon, maxLat] of the grid cell.")


class ViewportResponse(ResponseModel):
    locations: list[LocationSummary]
    clusters: list[Cluster]


class NearbyLocation(LocationSummary):
    distance_meters: int


class NearbyLocationList(ResponseModel):
    items: list[NearbyLocation]


class LocationList(ResponseModel):
    items: list[LocationSummary]


class OpeningPeriod(ResponseModel):
    weekday: int = Field(description="1 is Monday.")
    start_time: str
    end_time: str = Field(description="At most 24:00. If not after `startTime`, on the next day.")


class OpeningChange(ResponseModel):
    timestamp: datetime
    weekday: int = Field(description="In the location's time zone; 1 is Monday.")
    local_time: str
    day_offset: int = Field(description="Calendar days from today in the location's time zone.")


class OpeningState(ResponseModel):
    """For a parking zone, `open` means that parking is paid and `closed` that it is free."""

    status: Literal["open", "closed", "unknown"]
    is_always_open: bool
    next_change: OpeningChange | None


class FuelPrice(ResponseModel):
    fuel: FuelType
    cents_per_litre: float


class FeeType(StrEnum):
    """`start` and `minimum` are per session, `time` and `idle` per hour, `energy` per kWh."""

    START = "start"
    TIME = "time"
    IDLE = "idle"
    ENERGY = "energy"
    MINIMUM = "minimum"


class Fee(ResponseModel):
    """A charge with VAT besides the current energy price, with the conditions that limit it."""

    type: FeeType
    amount_cents: int
    after_minutes: int | None
    after_kwh: float | None
    start_time: str | None
    end_time: str | None
    weekdays: list[int] | None


class ConnectorResponse(ResponseModel):
    id: UUID
    evse_id: UUID = Field(description="Connectors of one charge point share this ID and a status.")
    evse_number: str | None = Field(description="As printed on the charge point.")
    type: ConnectorType
    kw: float | None
    status: ConnectorStatus
    status_updated_at: datetime
    can_start_remotely: bool
    tariff_cents_per_kwh: int | None
    currency: str | None
    fees: list[Fee]


class LocationResponse(LocationSummary):
    postal_code: str | None
    operator_name: str | None
    time_zone: str
    opening_state: OpeningState
    opening_hours: list[OpeningPeriod] | None
    fuel_prices: list[FuelPrice]
    connectors: list[ConnectorResponse]
    tariff_cents_per_hour: int | None
    boundary: MultiPolygonCoordinates | None = Field(
        description="GeoJSON MultiPolygon coordinates: polygons, rings, then [lon, lat]."
    )
    wash_type: WashType | None
