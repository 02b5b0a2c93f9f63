"""Another user's or company's ID fails on every route that takes an ID."""

from io import BytesIO

import pytest

from tests.factories.accounts import AdminFactory, UserFactory
from tests.factories.claims import (
    PHOTO,
    build_claim_body,
    create_draft_claim,
    create_submitted_claim,
)
from tests.factories.sessions import ActiveParkingSessionFactory, SavedLicensePlateFactory
from tests.factories.transactions import TransactionFactory
from tests.support.api_client import create_signed_in_client
from tests.support.routes import call_route, list_routes


def get_user(user):
    return user


def create_session(user):
    return ActiveParkingSessionFactory(user_id=user.id)


def create_license_plate(user):
    return SavedLicensePlateFactory(user_id=user.id)


def create_transaction(user):
    return TransactionFactory(user_id=user.id)


# Route → (function that creates the owner's resource, callers that may use it).
ACCESS_BY_ROUTE = {
    "GET /sessions/<uuid:session_id>": (create_session, {"owner"}),
    "POST /sessions/<uuid:session_id>/stop": (create_session, {"owner"}),
    "PUT /sessions/<uuid:session_id>/end-time": (create_session, {"owner"}),
    "DELETE /license-plates/<uuid:plate_id>": (create_license_plate, {"owner"}),
    "GET /transactions/<uuid:transaction_id>": (create_transaction, {"owner"}),
    "GET /claims/<uuid:claim_id>": (create_submitted_claim, {"owner"}),
    "PUT /claims/<uuid:claim_id>": (create_draft_claim, {"owner"}),
    "POST /claims/<uuid:claim_id>/receipt": (create_draft_claim, {"owner"}),
    "GET /claims/<uuid:claim_id>/receipt": (create_submitted_claim, {"owner", "admin"}),
    "POST /admin/claims/<uuid:claim_id>/approve": (create_submitted_claim, {"admin"}),
    "POST /admin/claims/<uuid:claim_id>/reject": (create_submitted_claim, {"admin"}),
    "GET /admin/users/<uuid:user_id>/policy": (get_user, {"admin"}),
    "PUT /admin/users/<uuid:user_id>/policy": (get_user, {"admin"}),
    "GET /admin/users/<uuid:user_id>/budgets": (get_user, {"admin"}),
    "POST /admin/users/<uuid:user_id>/deactivate": (get_user, {"admin"}),
}

CREATE_CALLER_BY_NAME = {
    "owner": get_user,
    "colleague": lambda owner: UserFactory(company=owner.company),
    "admin": lambda owner: AdminFactory(company=owner.company),
    "other_company_admin": lambda _owner: AdminFactory(),
}


def build_valid_request(route):
    """Return a body that passes validation on `route`, so that only the ID decides."""
    if route.endswith("/receipt"):
        return {"data": {"file": (BytesIO(PHOTO), "photo.jpg")}}
    policy = {"services": [], "region": "NL", "limitCentsByService": {}}
    return {"json": build_claim_body() | policy | {"endsAt": None, "reason": "Not readable"}}


def test_every_route_with_an_id_is_covered():
    # Locations belong to no user, and OCPI objects to a party (see tests/locations).
    routes_with_id = {
        route
        for route in list_routes()
        if "<" in route and " /ocpi/" not in route and " /locations/" not in route
    }

    assert routes_with_id == set(ACCESS_BY_ROUTE)


@pytest.mark.parametrize("caller_name", CREATE_CALLER_BY_NAME)
@pytest.mark.parametrize("route", ACCESS_BY_ROUTE)
def test_only_permitted_callers_can_use_an_id(user, route, caller_name):
    create_resource, permitted_callers = ACCESS_BY_ROUTE[route]
    caller = CREATE_CALLER_BY_NAME[caller_name](user)
    if caller_name in permitted_callers:
        expected_statuses = {200, 204}
    elif " /admin/" in route and caller.role == "driver":
        expected_statuses = {403}
    else:
        expected_statuses = {404}

    response = call_route(
        create_signed_in_client(caller),
        route,
        create_resource(user).id,
        **build_valid_request(route),
    )

    assert response.status_code in expected_statuses
