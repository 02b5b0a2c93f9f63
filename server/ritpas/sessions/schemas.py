from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, field_validator, model_validator

from ritpas.core.pagination import PageQuery
from ritpas.core.schemas import RequestModel, ResponseModel
from ritpas.locations.enums import ConnectorType
from ritpas.locations.models import Connector, MultiPolygonCoordinates
from ritpas.sessions.models import FailureReason, SessionOrigin, SessionType
from ritpas.sessions.state_machine import SessionState

TypedLicensePlate = Annotated[str, Field(max_length=32)]
PlateCountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class StartSessionRequest(RequestModel):
    """Charging requires `connectorId`. Parking requires `licensePlate`, and accepts `endsAt`."""

    type: SessionType
    location_id: UUID
    idempotency_key: str = Field(min_length=1, max_length=100)
    connector_id: UUID | None = None
    license_plate: TypedLicensePlate | None = None
    license_plate_country_code: PlateCountryCode = "NL"
    ends_at: AwareDatetime | None = None

    @model_validator(mode="after")
    def check_fields_of_type(self) -> Self:
        if self.type == SessionType.PARK and self.license_plate is None:
            raise ValueError("licensePlate is required when type=park")
        if self.type == SessionType.CHARGE and self.connector_id is None:
            raise ValueError("connectorId is required when type=charge")
        if self.type == SessionType.CHARGE and self.ends_at is not None:
            raise ValueError("endsAt is not supported when type=charge")
        return self


class SessionEndTimeRequest(RequestModel):
    ends_at: AwareDatetime | None


class SessionListQuery(PageQuery):
    open: bool = False
    cursor: UUID | None = None


class SessionLocation(ResponseModel):
    id: UUID
    name: str
    address: str | None
    city: str | None
    lat: float
    lon: float
    zone_code: str | None
    boundary: MultiPolygonCoordinates | None


class SessionConnector(ResponseModel):
    id: UUID
    type: ConnectorType
    kw: float | None
    evse_number: str | None


class SessionResponse(ResponseModel):
    id: UUID
    user_id: UUID
    type: SessionType
    origin: SessionOrigin
    revision: int = Field(description="Increases with every update.")
    state: SessionState
    state_changed_at: datetime
    failed_command: Literal["start", "stop"] | None
    failure_reason: FailureReason | None
    started_at: datetime
    stop_requested_at: datetime | None
    ends_at: datetime | None = Field(description="When the server stops this parking session.")
    ended_at: datetime | None = Field(description="Null while open, also after a failed stop.")
    location_id: UUID | None
    location: SessionLocation | None
    connector_id: UUID | None
    connector: SessionConnector | None
    license_plate: str | None
    license_plate_country_code: str | None
    kwh: float | None
    power_kw: float | None
    battery_percent: int | None
    currency: str
    tariff_cents_per_kwh: int | None
    tariff_cents_per_hour: int | None
    cost_cents: int | None = Field(description="In `currency`; an estimate until `isSettled`.")
    is_settled: bool
    transaction_id: UUID | None

    @field_validator("connector", mode="before")
    @classmethod
    def describe_connector(cls, connector: Connector | None) -> SessionConnector | None:
        if connector is None:
            return None
        return SessionConnector(
            id=connector.id,
            type=connector.type,
            kw=connector.kw,
            evse_number=connector.evse.printed_number,
        )


class SessionListResponse(ResponseModel):
    items: list[SessionResponse]
    next_cursor: str | None


class LicensePlateRequest(RequestModel):
    license_plate: TypedLicensePlate
    country_code: PlateCountryCode = "NL"


class LicensePlateResponse(ResponseModel):
    id: UUID
    license_plate: str
    country_code: str


class LicensePlateListResponse(ResponseModel):
    items: list[LicensePlateResponse]
