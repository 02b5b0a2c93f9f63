"""Geocoding with a self-hosted Photon server."""

import httpx
from pydantic import BaseModel, FiniteFloat, ValidationError

from ritpas.core.config import Settings

TIMEOUT_SECONDS = 5


class PhotonError(Exception):
    """The message holds no URL, because that contains the user's query and position."""


class PhotonProperties(BaseModel):
    name: str | None = None
    street: str | None = None
    housenumber: str | None = None
    city: str | None = None
    state: str | None = None
    country: str | None = None
    countrycode: str | None = None
    osm_key: str | None = None


class PhotonGeometry(BaseModel):
    # [lon, lat]
    coordinates: tuple[FiniteFloat, FiniteFloat]


class PhotonFeature(BaseModel):
    geometry: PhotonGeometry
    properties: PhotonProperties


class PhotonReply(BaseModel):
    features: list[PhotonFeature]


class PhotonClient:
    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None = None) -> None:
        self._http = httpx.Client(
            base_url=settings.photon_url, transport=transport, timeout=TIMEOUT_SECONDS
        )

    def search_features(
        self, query: str, limit: int, position: tuple[float, float] | None
    ) -> list[PhotonFeature]:
        """Results near `position`, a (lat, lon) pair, rank higher."""
        params: dict[str, str | float] = {"q": query, "limit": limit, "lang": "default"}
        if position:
            params["lat"], params["lon"] = position
        try:
            response = self._http.get("/api", params=params)
        except httpx.HTTPError as error:
            raise PhotonError(type(error).__name__) from None
        try:
            return PhotonReply.model_validate_json(response.content).features
        except ValidationError:
            raise PhotonError(f"HTTP {response.status_code} without features") from None
