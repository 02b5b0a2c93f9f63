"""Routing with a self-hosted Valhalla server."""

from dataclasses import dataclass

import httpx
import polyline
from pydantic import BaseModel, FiniteFloat, ValidationError

from ritpas.core.config import Settings

TIMEOUT_SECONDS = 10
SHAPE_PRECISION = 6


class ValhallaError(Exception):
    """`error_code` is Valhalla's, or None if it gave no usable reply."""

    def __init__(self, message: str, error_code: int | None = None) -> None:
        super().__init__(message)
        self.error_code = error_code


@dataclass(frozen=True)
class Route:
    distance_meters: int
    duration_seconds: int
    # (lat, lon) pairs; at least two.
    positions: list[tuple[float, float]]


class TripSummary(BaseModel):
    length: FiniteFloat
    time: FiniteFloat


class TripLeg(BaseModel):
    shape: str


class Trip(BaseModel):
    summary: TripSummary
    legs: tuple[TripLeg]


class ValhallaReply(BaseModel):
    trip: Trip | None = None
    error_code: int | None = None


def parse_route(response: httpx.Response) -> Route:
    try:
        reply = ValhallaReply.model_validate_json(response.content)
        positions = polyline.decode(reply.trip.legs[0].shape, SHAPE_PRECISION) if reply.trip else []
    except (ValidationError, IndexError):
        raise ValhallaError(f"HTTP {response.status_code} with a malformed body") from None
    if reply.trip is None or len(positions) < 2:
        message = f"HTTP {response.status_code} with error_code={reply.error_code}"
        raise ValhallaError(message, reply.error_code)
    summary = reply.trip.summary
    return Route(round(summary.length * 1000), round(summary.time), positions)


class ValhallaClient:
    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None = None) -> None:
        self._http = httpx.Client(
            base_url=settings.valhalla_url, transport=transport, timeout=TIMEOUT_SECONDS
        )

    def fetch_route(self, origin: tuple[float, float], destination: tuple[float, float]) -> Route:
        """Return the route by car between two (lat, lon) pairs."""
        body = {
            "locations": [{"lat": lat, "lon": lon} for lat, lon in (origin, destination)],
            "costing": "auto",
            "directions_type": "none",
        }
        try:
            return parse_route(self._http.post("/route", json=body))
        except httpx.HTTPError as error:
            raise ValhallaError(type(error).__name__) from None
