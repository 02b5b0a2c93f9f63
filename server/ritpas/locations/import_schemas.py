"""The GeoJSON features that `flask locations import` accepts."""

import re
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)

from ritpas.core.schemas import RequestModel
from ritpas.locations.enums import FuelType, LocationType, Network, WashType
from ritpas.locations.geometry import Latitude, Longitude
from ritpas.locations.opening_hours import TimeZoneName, WeeklyPeriod
from ritpas.locations.schemas import ZoneCode

MIN_CENTS_PER_LITRE = 10
MAX_CENTS_PER_LITRE = 1000


@cache
def load_time_zone_by_country() -> dict[str, str]:
    """zone.tab has one line per country and time zone; a country's first line wins."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return {country_code: time_zone for country_code, _, time_zone, *_ in reversed(rows)}


def validate_country_code(country_code: str) -> str:
    if country_code.upper() not in load_time_zone_by_country():
        raise ValueError(f"{country_code!r} is not an ISO 3166-1 alpha-2 code, such as NL")
    return country_code.upper()


def validate_cents_per_litre(cents: float) -> float:
    if not MIN_CENTS_PER_LITRE <= cents <= MAX_CENTS_PER_LITRE:
        raise ValueError(f"{cents} is not a price in cents, such as 194.9")
    return round(cents, 1)


def clean_value(value: Any) -> Any:
    if isinstance(value, Decimal):
        # Dataframe exports write the ID or zone code 33012 as 33012.0.
        return re.sub(r"\.0+$", "", str(value))
    return " ".join(value.split()) if isinstance(value, str) else value


def reject_control_characters(text: str) -> str:
    if re.search(r"[\x00-\x1f]", text):
        raise ValueError("must not contain control characters")
    return text


IGNORE_CASE = BeforeValidator(lambda value: str(value).lower())
ACCEPT_DECIMAL_COMMA = BeforeValidator(lambda value: str(value).replace(",", "."))
DROP_ALTITUDE = BeforeValidator(lambda value: value[:2] if isinstance(value, list) else value)

FeatureText = Annotated[
    str, StringConstraints(max_length=255), AfterValidator(reject_control_characters)
]
GeoJsonPosition = Annotated[tuple[Longitude, Latitude], DROP_ALTITUDE]
Ring = Annotated[list[GeoJsonPosition], Field(min_length=4)]
Rings = Annotated[list[Ring], Field(min_length=1)]


class ImportModel(RequestModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    @model_validator(mode="before")
    @classmethod
    def clean_values(cls, values: Any) -> Any:
        """Treat null and empty text as omitted."""
        if not isinstance(values, dict):
            return values
        cleaned_values = {name: clean_value(value) for name, value in values.items()}
        return {name: value for name, value in cleaned_values.items() if value not in (None, "")}


class Point(ImportModel):
    type: Literal["Point"]
    coordinates: GeoJsonPosition


class Polygon(ImportModel):
    type: Literal["Polygon"]
    coordinates: Rings


class MultiPolygon(ImportModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Rings] = Field(min_length=1)


class ImportedFuelPrice(ImportModel):
    fuel: Annotated[FuelType, IGNORE_CASE]
    cents_per_litre: Annotated[
        float, ACCEPT_DECIMAL_COMMA, AfterValidator(validate_cents_per_litre)
    ]


class FeatureIdentity(ImportModel):
    id: FeatureText


class Feature(FeatureIdentity):
    """A feature's properties, with its geometry."""

    geometry: Point | Polygon | MultiPolygon = Field(discriminator="type")
    type: Annotated[LocationType, IGNORE_CASE]
    name: FeatureText | None = None
    country_code: Annotated[str, AfterValidator(validate_country_code)]
    network: Annotated[Network, IGNORE_CASE] = Network.NONE
    address: FeatureText | None = None
    postal_code: FeatureText | None = None
    city: FeatureText | None = None
    time_zone: TimeZoneName | None = None
    opening_hours: list[WeeklyPeriod] = Field([], max_length=70)
    fuel_prices: list[ImportedFuelPrice] = Field([], max_length=len(FuelType))
    wash_type: Annotated[WashType, IGNORE_CASE] | None = None
    zone_code: ZoneCode | None = None
    tariff_cents_per_hour: int | None = Field(None, ge=0, le=100_000)

    @model_validator(mode="after")
    def check_type_specific_fields(self) -> Self:
        if self.type == LocationType.CHARGE:
            raise ValueError("type: charge locations arrive by OCPI")
        if self.type == LocationType.PARK_ZONE and self.zone_code is None:
            raise ValueError("zoneCode: required for type=park_zone")
        if self.fuel_prices and self.type != LocationType.FUEL:
            raise ValueError("fuelPrices: allowed only for type=fuel")
        if len({price.fuel for price in self.fuel_prices}) < len(self.fuel_prices):
            raise ValueError("fuelPrices: a fuel occurs twice")
        return self


def flatten_feature(document: Any) -> dict[str, Any]:
    """Return the input of `Feature`. `properties.id` takes precedence over the feature's `id`."""
    match document:
        case {"properties": dict(properties)}:
            return {"id": document.get("id"), **properties, "geometry": document.get("geometry")}
    return {}
