import re

import pytest

from tests.factories.accounts import UnlinkedUserFactory
from tests.support.api_client import create_signed_in_client
from tests.support.routes import call_route, list_routes

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /health",
    "GET /ready",
    "GET /sign-in",
    "GET /statements/download",
    "POST /auth/login",
    "POST /auth/magic",
    "POST /auth/magic/redeem",
}

UNLINKED_USER_ROUTES = {
    "DELETE /me",
    "GET /me",
    "PATCH /me",
    "POST /auth/link-company",
    "POST /auth/logout",
    "PUT /me/password",
}


@pytest.mark.parametrize("authorization", [None, "Bearer invalid", "Token invalid"])
def test_every_other_route_requires_authentication(anonymous_client, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    open_routes = {
        route
        for route in list_routes()
        if call_route(anonymous_client, route, headers=headers).status_code != 401
    }

    assert open_routes == PUBLIC_ROUTES


def test_unlinked_user_reaches_only_their_account():
    reachable_routes = set()
    for route in list_routes() - PUBLIC_ROUTES:
        response = call_route(create_signed_in_client(UnlinkedUserFactory()), route)
        if response.status_code not in {401, 403}:
            reachable_routes.add(route)

    assert reachable_routes == UNLINKED_USER_ROUTES


def test_every_admin_route_refuses_a_driver(client):
    admin_routes = [route for route in list_routes() if " /admin/" in route]

    error_codes = {call_route(client, route).json["code"] for route in admin_routes}

    assert error_codes == {"admin_required"}


def test_every_provider_route_refuses_a_user_token(client):
    provider_routes = [route for route in list_routes() if re.search(r" /(ocpi|webhooks)/", route)]

    assert {call_route(client, route).status_code for route in provider_routes} == {401}
