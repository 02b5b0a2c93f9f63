from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from ritpas.core.schemas import QueryModel, ResponseModel
from ritpas.locations.enums import LocationType
from ritpas.locations.geometry import Latitude, Longitude
from ritpas.locations.schemas import FilterQuery, LocationSummary


class SearchQuery(QueryModel):
    q: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
    lat: Latitude | None = Field(None, description="With `lon`, ranks nearby results higher.")
    lon: Longitude | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self


class RouteQuery(FilterQuery):
    origin_lat: Latitude
    origin_lon: Longitude
    destination_lat: Latitude
    destination_lon: Longitude


class Destination(ResponseModel):
    name: str
    description: str | None = Field(description="The parts of the address that `name` lacks.")
    category: Literal["city", "address", "poi"]
    lat: float
    lon: float


class DestinationList(ResponseModel):
    items: list[Destination]


class RouteStop(LocationSummary):
    meters_along_route: int
    meters_from_route: int
    is_cheapest: bool = Field(description="Has the lowest of several prices of its type's stops.")


class CorridorPoint(ResponseModel):
    type: LocationType
    lat: float
    lon: float


class RouteResponse(ResponseModel):
    distance_meters: int
    duration_seconds: int
    coordinates: list[list[float]] = Field(description="[lon, lat] pairs, within 10 m of the road.")
    corridor_meters: int = Field(description="Markers this close to the line are on the route.")
    corridor_points: list[CorridorPoint] = Field(
        description="The locations from which the stops were selected, in driving order."
    )
    stops: list[RouteStop] = Field(description="In driving order.")
