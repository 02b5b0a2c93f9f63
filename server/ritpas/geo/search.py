"""Destination suggestions."""

from typing import Literal

import structlog

from ritpas.clients.photon import PhotonError, PhotonFeature, PhotonProperties
from ritpas.clients.registry import get_clients
from ritpas.core.database import release_connection
from ritpas.geo.errors import SearchUnavailableError
from ritpas.geo.schemas import Destination, SearchQuery

logger = structlog.get_logger()

MAX_RESULT_COUNT = 8
# Photon lists a street once per OpenStreetMap way, so some results are duplicates.
REQUESTED_RESULT_COUNT = 15
# About 1 km: enough for ranking, and it keeps the exact position out of the geocoder's logs.
POSITION_DECIMALS = 2
HOME_COUNTRY_CODE = "NL"


def get_category(properties: PhotonProperties) -> Literal["city", "address", "poi"]:
    if properties.name is None or properties.osm_key == "highway":
        return "address"
    return "city" if properties.osm_key in {"place", "boundary"} else "poi"


def build_destination(feature: PhotonFeature) -> Destination | None:
    properties = feature.properties
    street_address = properties.street and f"{properties.street} {properties.housenumber or ''}"
    country = None if properties.countrycode == HOME_COUNTRY_CODE else properties.country
    parts = (properties.name, street_address, properties.city or properties.state, country)
    distinct_parts = list(dict.fromkeys(part.strip() for part in parts if part))
    if not distinct_parts:
        return None
    lon, lat = feature.geometry.coordinates
    return Destination(
        name=distinct_parts[0],
        description=", ".join(distinct_parts[1:]) or None,
        category=get_category(properties),
        lat=lat,
        lon=lon,
    )


def search_destinations(query: SearchQuery) -> list[Destination]:
    position = None
    if query.lat is not None and query.lon is not None:
        position = (round(query.lat, POSITION_DECIMALS), round(query.lon, POSITION_DECIMALS))
    release_connection()
    try:
        features = get_clients().photon.search_features(query.q, REQUESTED_RESULT_COUNT, position)
    except PhotonError as error:
        logger.warning("geocoder_unavailable", reason=str(error))
        raise SearchUnavailableError from error

    destination_by_label: dict[tuple[str, str | None], Destination] = {}
    for destination in filter(None, map(build_destination, features)):
        destination_by_label.setdefault((destination.name, destination.description), destination)
    return list(destination_by_label.values())[:MAX_RESULT_COUNT]
