"""Converts an imported feature to column values."""

import re

import numpy as np
import shapely
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry

from ritpas.locations.enums import LocationType
from ritpas.locations.filters import compute_imported_location_mask
from ritpas.locations.geometry import BoundingBox
from ritpas.locations.import_schemas import Feature, load_time_zone_by_country
from ritpas.locations.opening_hours import Schedule
from ritpas.locations.storage import ColumnValues

MAX_VERTEX_COUNT = 50_000
# Catches swapped coordinates, and overseas territories, which no policy region includes.
BOUNDS_BY_COUNTRY = {
    "NL": BoundingBox(3.2, 50.7, 7.3, 53.7),
    "BE": BoundingBox(2.4, 49.4, 6.5, 51.6),
    "LU": BoundingBox(5.6, 49.4, 6.6, 50.3),
}
UNKNOWN_ADDRESS_TEXTS = frozenset({"onbekend", "unknown"})
FULL_ADDRESS_PATTERN = re.compile(
    r"(?P<street>.+), ((?P<postal_code>\d{4,5}( ?[A-Z]{2})?) )?(?P<city>.+)"
)


class InvalidFeatureError(Exception):
    """The message is the reason that the import reports."""


def build_geometry(feature: Feature) -> BaseGeometry:
    geometry = shape(feature.geometry.model_dump())
    if shapely.get_num_coordinates(geometry) > MAX_VERTEX_COUNT:
        raise InvalidFeatureError(f"geometry: more than {MAX_VERTEX_COUNT} vertices")
    # Municipal boundaries often intersect themselves or have overlapping parts.
    valid_geometry = shapely.make_valid(geometry, method="structure", keep_collapsed=False)
    if valid_geometry.is_empty:
        raise InvalidFeatureError("geometry: the polygon has no area")
    return valid_geometry


def find_marker_point(geometry: BaseGeometry, country_code: str) -> shapely.Point:
    centroid = geometry.centroid
    point = centroid if geometry.covers(centroid) else geometry.representative_point()
    bounds = BOUNDS_BY_COUNTRY.get(country_code)
    if bounds and not bounds.contains(point.y, point.x):
        message = (
            f"geometry: lon={point.x:g}, lat={point.y:g} is outside countryCode={country_code}"
        )
        raise InvalidFeatureError(message)
    return point


def build_zone_values(
    feature: Feature, geometry: BaseGeometry, point: shapely.Point
) -> ColumnValues:
    if feature.type != LocationType.PARK_ZONE:
        return {"zone_code": None, "boundary": None, "zone_radius_degrees": None}
    polygons = [part for part in shapely.get_parts(geometry) if isinstance(part, shapely.Polygon)]
    offsets = shapely.get_coordinates(geometry) - (point.x, point.y)
    return {
        "zone_code": feature.zone_code,
        "boundary": mapping(shapely.MultiPolygon(polygons))["coordinates"] or None,
        "zone_radius_degrees": float(np.linalg.norm(offsets, axis=1).max()),
    }


def split_address(feature: Feature) -> tuple[str | None, str | None]:
    """Return the street address and the postal code, also from `Neude 1, 3512 AD Utrecht`."""
    if feature.address is None or feature.address.lower() in UNKNOWN_ADDRESS_TEXTS:
        return None, feature.postal_code
    match = FULL_ADDRESS_PATTERN.fullmatch(feature.address)
    if match and match["city"] == feature.city:
        return match["street"], feature.postal_code or match["postal_code"]
    return feature.address, feature.postal_code


def build_text_values(feature: Feature) -> ColumnValues:
    address, postal_code = split_address(feature)
    name = feature.name or address
    if name is None:
        raise InvalidFeatureError("name: required without an address")
    # Sources fill a missing address with the name or the city.
    placeholders = {text.lower() for text in (name, feature.city) if text}
    return {
        "name": name,
        "address": address if address and address.lower() not in placeholders else None,
        "postal_code": postal_code,
        "city": feature.city,
    }


def build_feature_values(feature: Feature) -> ColumnValues:
    geometry = build_geometry(feature)
    point = find_marker_point(geometry, feature.country_code)
    prices = {price.fuel: price.cents_per_litre for price in feature.fuel_prices}
    schedule = Schedule(weekly_periods=feature.opening_hours).model_dump(exclude_defaults=True)
    return {
        "external_id": feature.id,
        "type": feature.type,
        "lat": point.y,
        "lon": point.x,
        "filter_mask": compute_imported_location_mask(feature.type, feature.network, prices),
        "country_code": feature.country_code,
        "network": feature.network,
        "time_zone": feature.time_zone or load_time_zone_by_country()[feature.country_code],
        "schedule": schedule if feature.opening_hours else None,
        "cents_per_litre_by_fuel": prices,
        "wash_type": feature.wash_type,
        "tariff_cents_per_hour": feature.tariff_cents_per_hour,
        **build_text_values(feature),
        **build_zone_values(feature, geometry, point),
    }
