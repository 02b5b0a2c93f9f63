"""The street parking operator, over the APDS 4.1 subset in docs/sessions.md."""

from collections.abc import Generator
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from http import HTTPStatus
from typing import Any, Literal
from uuid import UUID

import httpx
from pydantic import AliasPath, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ritpas.core.config import Settings

TIMEOUT_SECONDS = 10
MAX_FEE = 1_000_000
REFUSAL_STATUSES = (
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.CONFLICT,
    HTTPStatus.UNPROCESSABLE_ENTITY,
)


@dataclass(frozen=True)
class ParkingRequest:
    """`session_id` identifies both the APDS session and its assigned right."""

    session_id: UUID
    zone_id: str
    license_plate: str
    country_code: str
    started_at: datetime


class ApdsReply(BaseModel):
    # Validation errors are logged, and a reply contains a licence plate.
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


class ApdsErrorStatus(ApdsReply):
    status: Literal["error"]


class ApdsSession(ApdsReply):
    version: int
    actual_end: AwareDatetime | None = None


class ApdsAmount(ApdsReply):
    currency_type: str = Field(pattern=r"^[A-Z]{3}$")
    currency_value: Decimal = Field(ge=0, le=MAX_FEE)


class ApdsAssignedRight(ApdsReply):
    fee: ApdsAmount | None = Field(None, validation_alias=AliasPath("monetaryValue", "value"))


class AccessTokenReply(ApdsReply, alias_generator=None):
    access_token: str


class ClientCredentialsAuth(httpx.Auth):
    """OAuth 2 client credentials. The access token is reused until the operator answers 401."""

    requires_response_body = True

    def __init__(self, settings: Settings) -> None:
        self._token_url = settings.apds_token_url
        self._client_auth = httpx.BasicAuth(
            settings.apds_client_id, settings.apds_client_secret.get_secret_value()
        )
        self._access_token: str | None = None

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        if self._access_token is not None:
            response = yield self._add_access_token(request)
            if response.status_code != HTTPStatus.UNAUTHORIZED:
                return
        token_request = httpx.Request(
            "POST",
            self._token_url,
            data={"grant_type": "client_credentials", "scope": "sp"},
            extensions={"timeout": request.extensions["timeout"]},
        )
        token_response = yield next(self._client_auth.auth_flow(token_request))
        token_json = token_response.raise_for_status().content
        self._access_token = AccessTokenReply.model_validate_json(token_json).access_token
        yield self._add_access_token(request)

    def _add_access_token(self, request: httpx.Request) -> httpx.Request:
        request.headers["Authorization"] = f"Bearer {self._access_token}"
        return request


def build_identity(identifier: UUID | str) -> dict[str, Any]:
    return {"id": str(identifier), "version": 1}


def build_credentials(parking: ParkingRequest) -> list[dict[str, Any]]:
    identifier = {"id": parking.license_plate, "className": "LicensePlate"}
    return [{"type": "licensePlate", "credentialAssignedType": "vehicle", "identifier": identifier}]


def build_assigned_right(parking: ParkingRequest) -> dict[str, Any]:
    return build_identity(parking.session_id) | {
        "rightSpecification": build_identity(parking.zone_id),
        "rightHolder": {"credentials": build_credentials(parking)},
    }


def build_session(parking: ParkingRequest, initiator_id: str) -> dict[str, Any]:
    identity = build_identity(parking.session_id)
    period = {"actualStart": parking.started_at.isoformat()}
    return {
        **identity,
        **period,
        "initiator": build_identity(initiator_id),
        "hierarchyElement": build_identity(parking.zone_id),
        "identifiedCredentials": build_credentials(parking),
        "identifiedVehicle": {"country": parking.country_code},
        "segments": [
            {**identity, **period, "assignedRight": identity, "validationType": ["licensePlate"]}
        ],
    }


def add_actual_end(document: dict[str, Any], ended_at: datetime) -> dict[str, Any]:
    """Return the next version of an APDS session or segment."""
    return document | {"version": document["version"] + 1, "actualEnd": ended_at.isoformat()}


class ApdsClient:
    """Every method is idempotent.

    httpx.HTTPError, or ValueError for an invalid reply, means that the outcome is unknown.
    """

    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None = None) -> None:
        self._client_id = settings.apds_client_id
        self._http_client = httpx.Client(
            base_url=settings.apds_url,
            auth=ClientCredentialsAuth(settings),
            timeout=TIMEOUT_SECONDS,
            transport=transport,
        )

    def assign_right(self, parking: ParkingRequest) -> bool:
        """Return whether the operator has registered the right to park."""
        return self._create_document("/rights/assigned", build_assigned_right(parking))

    def start_session(self, parking: ParkingRequest) -> bool:
        """Return whether the operator has registered the session. Its right must be assigned."""
        return self._create_document("/sessions", build_session(parking, self._client_id))

    def stop_session(self, session_id: UUID, ended_at: datetime) -> ApdsSession | None:
        """Return the resulting session, which has no `actual_end` if the operator refused."""
        path = f"/sessions/{session_id}"
        document = self._fetch_document(path)
        if document is None:
            return None
        session = ApdsSession.model_validate(document)
        if session.actual_end is not None:
            return session

        ended_document = add_actual_end(document, ended_at)
        if segments := document.get("segments"):
            ended_document["segments"] = [*segments[:-1], add_actual_end(segments[-1], ended_at)]
        if self._write_document("PUT", path, ended_document):
            return ApdsSession.model_validate(ended_document)
        return self.fetch_session(session_id)

    def fetch_session(self, session_id: UUID) -> ApdsSession | None:
        document = self._fetch_document(f"/sessions/{session_id}")
        return None if document is None else ApdsSession.model_validate(document)

    def fetch_fee(self, session_id: UUID) -> ApdsAmount | None:
        """Return None until the operator has priced the ended session."""
        document = self._fetch_document(f"/rights/assigned/{session_id}")
        return None if document is None else ApdsAssignedRight.model_validate(document).fee

    def _create_document(self, collection_path: str, document: dict[str, Any]) -> bool:
        if self._write_document("POST", collection_path, document):
            return True
        # An earlier attempt whose reply was lost makes the operator refuse this one.
        return self._fetch_document(f"{collection_path}/{document['id']}") is not None

    def _write_document(self, method: str, path: str, document: dict[str, Any]) -> bool:
        response = self._http_client.request(method, path, json=document)
        if response.status_code in REFUSAL_STATUSES:
            return False
        response.raise_for_status()
        return True

    def _fetch_document(self, path: str) -> dict[str, Any] | None:
        response = self._http_client.get(path)
        if response.status_code == HTTPStatus.NOT_FOUND:
            # A 404 from a proxy has no APDS body, and says nothing about the session.
            ApdsErrorStatus.model_validate_json(response.content)
            return None
        document: dict[str, Any] = response.raise_for_status().json()
        return document
