from uuid import UUID

from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, linked_user_auth
from ritpas.core.realtime import CacheTag
from ritpas.locations import details, nearby, viewport, zones
from ritpas.locations.geometry import Position
from ritpas.locations.schemas import (
    FilterQuery,
    LocationList,
    LocationResponse,
    NearbyLocationList,
    NearbyQuery,
    PositionQuery,
    ViewportQuery,
    ViewportResponse,
    ZoneCodeQuery,
)
from ritpas.policies.service import get_policy

blueprint = APIBlueprint("locations", __name__, tag=CacheTag.LOCATIONS)


@blueprint.get("/locations")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(ViewportQuery, location="query", arg_name="query")
@blueprint.output(ViewportResponse)
def list_locations(query: ViewportQuery) -> ViewportResponse:
    """List at most 150 markers and clusters in a bounding box, as far as the policy allows."""
    policy = get_policy(get_current_user().id)
    return viewport.get_viewport(query.bbox, query.build_filter(policy))


@blueprint.get("/locations/nearby")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(NearbyQuery, location="query", arg_name="query")
@blueprint.output(NearbyLocationList)
def list_nearby_locations(query: NearbyQuery) -> NearbyLocationList:
    """List the locations around a position.

    With `sort=price` the list is grouped by type, and unknown prices come last in each group.
    """
    location_filter = query.build_filter(get_policy(get_current_user().id))
    list_items = (
        nearby.list_cheapest_locations if query.sort == "price" else nearby.list_nearest_locations
    )
    position = Position(query.lat, query.lon)
    items = list_items(position, query.radius_meters, query.limit, location_filter)
    return NearbyLocationList(items=items)


@blueprint.get("/locations/zones")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(ZoneCodeQuery, location="query", arg_name="query")
@blueprint.output(LocationList)
def list_zones_by_code(query: ZoneCodeQuery) -> LocationList:
    """Find the parking zones that have the code on a sign."""
    policy = get_policy(get_current_user().id)
    return LocationList(items=zones.list_zones_by_code(query.code, policy))


@blueprint.get("/locations/zones/nearby")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(PositionQuery, location="query", arg_name="query")
@blueprint.output(NearbyLocationList)
def list_zones_at_position(query: PositionQuery) -> NearbyLocationList:
    """List the parking zones within 75 m of a position; `distanceMeters` is 0 inside a zone."""
    policy = get_policy(get_current_user().id)
    position = Position(query.lat, query.lon)
    return NearbyLocationList(items=zones.list_zones_at_position(position, policy))


@blueprint.get("/locations/<uuid:location_id>")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(FilterQuery, location="query", arg_name="query")
@blueprint.output(LocationResponse)
def get_location(location_id: UUID, query: FilterQuery) -> LocationResponse:
    """Get a location that the policy allows.

    The filters apply to the fields that a marker also has. `connectors` is always complete.
    """
    policy = get_policy(get_current_user().id)
    return details.get_location_details(location_id, query.build_filter(policy))
