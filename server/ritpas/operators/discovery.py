"""Reads a peer's endpoints from its Versions module."""

from pydantic import TypeAdapter, ValidationError

from ritpas.clients.ocpi import OcpiAuthorization, OcpiRequestError
from ritpas.clients.registry import get_clients
from ritpas.core.database import release_connection
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.ocpi_types import OCPI_VERSION, describe_validation_error
from ritpas.operators.schemas import Version, VersionDetails

Endpoints = dict[str, dict[str, str]]


def fetch_version_details(versions_url: str, authorization: OcpiAuthorization) -> VersionDetails:
    client = get_clients().ocpi
    versions = client.send_request(authorization, "GET", versions_url)
    for version in TypeAdapter(list[Version]).validate_python(versions):
        if version.version == OCPI_VERSION:
            details = client.send_request(authorization, "GET", version.url)
            return VersionDetails.model_validate(details)
    raise OcpiError(OcpiStatus.UNSUPPORTED_VERSION, f"the peer lacks version={OCPI_VERSION}")


def discover_endpoints(versions_url: str, authorization: OcpiAuthorization) -> Endpoints:
    release_connection()
    try:
        details = fetch_version_details(versions_url, authorization)
    except OcpiRequestError as error:
        raise OcpiError(OcpiStatus.PEER_API_UNUSABLE, str(error)) from error
    except ValidationError as error:
        raise OcpiError(OcpiStatus.PEER_API_UNUSABLE, describe_validation_error(error)) from error

    endpoints: Endpoints = {}
    for endpoint in details.endpoints:
        endpoints.setdefault(endpoint.identifier, {})[endpoint.role] = endpoint.url
    if "credentials" not in endpoints:
        raise OcpiError(OcpiStatus.MISSING_ENDPOINTS, "the peer lacks the credentials module")
    return endpoints


def get_credentials_url(endpoints: Endpoints) -> str:
    return next(iter(endpoints["credentials"].values()))
