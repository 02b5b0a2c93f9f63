from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, get_current_user_key, linked_user_auth
from ritpas.core.rate_limits import limiter
from ritpas.core.realtime import CacheTag
from ritpas.geo import routing, search
from ritpas.geo.schemas import DestinationList, RouteQuery, RouteResponse, SearchQuery
from ritpas.locations.geometry import Position
from ritpas.policies.service import get_policy

blueprint = APIBlueprint("geo", __name__, tag=CacheTag.GEO, url_prefix="/geo")


@blueprint.get("/search")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("300 per minute", key_func=get_current_user_key)
@blueprint.input(SearchQuery, location="query", arg_name="query")
@blueprint.output(DestinationList)
def search_destinations(query: SearchQuery) -> DestinationList:
    """Suggest destinations for a partly typed name or address."""
    return DestinationList(items=search.search_destinations(query))


@blueprint.get("/route")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("300 per minute", key_func=get_current_user_key)
@blueprint.input(RouteQuery, location="query", arg_name="query")
@blueprint.output(RouteResponse)
def get_route(query: RouteQuery) -> RouteResponse:
    """Plan a route by car, with the best stops within 2 km that the policy and filters allow."""
    origin = Position(query.origin_lat, query.origin_lon)
    destination = Position(query.destination_lat, query.destination_lon)
    policy = get_policy(get_current_user().id)
    return routing.plan_route(origin, destination, query.build_filter(policy))
