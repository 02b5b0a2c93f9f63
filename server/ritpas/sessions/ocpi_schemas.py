"""The fields of OCPI Sessions, CDRs and command replies that this server reads."""

from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, Self

from pydantic import AfterValidator, AliasPath, Field, StringConstraints, model_validator

from ritpas.operators.ocpi_types import CountryCode, OcpiId, OcpiModel, OcpiTimestamp, PartyId

MAX_COST = 1_000_000
MAX_KWH = 1_000_000
# The span fits Transaction.duration_seconds.
MIN_START_TIME = datetime(2010, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2075, 1, 1, tzinfo=UTC)
# Operators send these values for an absent reference.
PLACEHOLDER_IDS = ("", "#NA")


def normalize_optional_id(value: str) -> str | None:
    return None if value.upper() in PLACEHOLDER_IDS else value.upper()


BoundedTimestamp = Annotated[OcpiTimestamp, Field(le=MAX_TIME)]
Cost = Annotated[Decimal, Field(ge=-MAX_COST, le=MAX_COST)]
Kwh = Annotated[Decimal, Field(ge=-MAX_KWH, le=MAX_KWH), AfterValidator(lambda kwh: round(kwh, 3))]
UppercaseId = Annotated[OcpiId, AfterValidator(str.upper)]
OptionalId = Annotated[str | None, Field(max_length=255), AfterValidator(normalize_optional_id)]


class OcpiSessionStatus(StrEnum):
    ACTIVE = "ACTIVE"
    COMPLETED = "COMPLETED"
    INVALID = "INVALID"
    PENDING = "PENDING"
    RESERVATION = "RESERVATION"


class OcpiCommandReply(OcpiModel):
    """A CommandResponse or a CommandResult."""

    result: str


class OcpiPrice(OcpiModel):
    excl_vat: Cost
    incl_vat: Cost | None = None

    def get_gross_cents(self, default_vat_percent: Decimal) -> Decimal:
        if self.incl_vat is None:
            return self.excl_vat * (100 + default_vat_percent)
        return self.incl_vat * 100

    def get_vat_cents(self) -> Decimal | None:
        return None if self.incl_vat is None else (self.incl_vat - self.excl_vat) * 100


class OcpiCdrToken(OcpiModel):
    uid: OcpiId
    type: str


class OcpiCdrLocation(OcpiModel):
    name: str | None = Field(None, max_length=255)
    address: str | None = Field(None, max_length=255)
    city: str | None = Field(None, max_length=255)
    country: str = ""


class OcpiDimension(OcpiModel):
    type: str
    volume: float


class OcpiChargingPeriod(OcpiModel):
    start_date_time: OcpiTimestamp
    dimensions: tuple[OcpiDimension, ...] = ()


class OcpiObjectKey(OcpiModel):
    country_code: CountryCode
    party_id: PartyId
    id: UppercaseId


class ChargeReport(OcpiObjectKey):
    """What a Session and a CDR have in common."""

    session_id: OptionalId = None
    authorization_reference: OptionalId = None
    cdr_token: OcpiCdrToken
    location_id: OcpiId
    evse_uid: OcpiId
    connector_id: OcpiId
    currency: Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]
    start_date_time: Annotated[BoundedTimestamp, Field(ge=MIN_START_TIME)]
    end_date_time: BoundedTimestamp | None = None
    last_updated: BoundedTimestamp

    def get_key(self) -> dict[str, str]:
        return build_object_key(self.country_code, self.party_id, self.id)


class OcpiSession(ChargeReport):
    session_id: UppercaseId = Field(validation_alias=AliasPath("id"))
    status: OcpiSessionStatus
    kwh: Kwh
    total_cost: OcpiPrice | None = None
    charging_periods: tuple[OcpiChargingPeriod, ...] = ()

    def find_latest_volume(self, dimension_type: str) -> float | None:
        periods = sorted(self.charging_periods, key=lambda period: period.start_date_time)
        volumes = [
            dimension.volume
            for period in periods
            for dimension in period.dimensions
            if dimension.type == dimension_type
        ]
        return volumes[-1] if volumes else None


class OcpiSessionPatch(OcpiModel):
    last_updated: OcpiTimestamp
    charging_periods: tuple[dict[str, Any], ...] = ()


class OcpiCdr(ChargeReport):
    location_id: OcpiId = Field(validation_alias=AliasPath("cdr_location", "id"))
    evse_uid: OcpiId = Field(validation_alias=AliasPath("cdr_location", "evse_uid"))
    connector_id: OcpiId = Field(validation_alias=AliasPath("cdr_location", "connector_id"))
    cdr_location: OcpiCdrLocation
    end_date_time: BoundedTimestamp
    total_cost: OcpiPrice
    total_energy: Kwh
    credit: bool = False
    credit_reference_id: OptionalId = None

    @model_validator(mode="after")
    def check_credit_reference(self) -> Self:
        if self.credit and self.credit_reference_id is None:
            raise ValueError("credit_reference_id is required when credit=true")
        return self


def build_object_key(country_code: str, party_id: str, object_id: str) -> dict[str, str]:
    """Return the key columns of an OperatorSession or a ChargeDetailRecord."""
    return {
        "party_country_code": country_code.upper(),
        "party_id": party_id.upper(),
        "external_id": object_id.upper(),
    }
