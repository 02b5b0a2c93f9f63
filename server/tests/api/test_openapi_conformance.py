"""Schemathesis sends valid and invalid requests to every operation, in process."""

import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from ritpas.core.rate_limits import limiter
from tests.factories.accounts import AdminFactory, UserFactory
from tests.factories.cards import CardFactory
from tests.factories.charge_tokens import ShippedTokenFactory
from tests.factories.claims import create_rejected_claim
from tests.factories.locations import ConnectorFactory
from tests.factories.sessions import ActiveParkingSessionFactory, SavedLicensePlateFactory
from tests.factories.transactions import TransactionFactory
from tests.support.api_client import build_bearer_header

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "25"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


@pytest.fixture
def user():
    return AdminFactory()


@pytest.fixture
def id_by_parameter(user):
    """IDs of existing resources, so that requests get past the 404."""
    CardFactory(user=user)
    ShippedTokenFactory(user=user)
    resource_by_parameter = {
        "claim_id": create_rejected_claim(user),
        "location_id": ConnectorFactory().evse.location,
        "plate_id": SavedLicensePlateFactory(user_id=user.id),
        "session_id": ActiveParkingSessionFactory(user_id=user.id),
        "transaction_id": TransactionFactory(user_id=user.id),
        "user_id": UserFactory(company=user.company),
    }
    return {name: str(resource.id) for name, resource in resource_by_parameter.items()}


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_reply_is_no_server_error_and_matches_the_openapi_file(case, app, client, id_by_parameter):
    case.path_parameters = {name: id_by_parameter[name] for name in case.path_parameters}
    # Set on the schema, so that the follow-up requests of a check stay in process too.
    case.operation.app = case.operation.schema.app = app
    limiter.reset()

    with app.app_context():
        response = case.call(headers=build_bearer_header(client.access_token))

    case.validate_response(response, checks=CHECKS)
