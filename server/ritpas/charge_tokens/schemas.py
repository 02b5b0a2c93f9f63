import re
from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from ritpas.accounts.schemas import Name, PostalCode, collapse_whitespace
from ritpas.charge_tokens.models import AddressKind, ChargeTokenState, ReportReason
from ritpas.core.clock import get_business_date, get_current_time
from ritpas.core.schemas import RequestModel, ResponseModel

MAX_PRINTED_NUMBER_LENGTH = 64
# ISO 14443 defines single, double and triple size uids.
UID_PATTERN = re.compile(r"[0-9A-F]{8}|[0-9A-F]{14}|[0-9A-F]{20}")


def normalize_uid(text: str) -> str:
    uid = re.sub(r"[\s:-]", "", text.upper())
    if not UID_PATTERN.fullmatch(uid):
        raise ValueError("must be 4, 7 or 10 bytes in hexadecimal")
    return uid


def reject_future_date(day: date) -> date:
    if day > get_business_date(get_current_time()):
        raise ValueError("must not be in the future")
    return day


class HomeAddress(RequestModel):
    address: Name = Field(description="Street and number.")
    postal_code: PostalCode
    city: Name


class TokenDeliveryRequest(RequestModel):
    address_kind: AddressKind = AddressKind.COMPANY
    home_address: HomeAddress | None = None

    @model_validator(mode="after")
    def match_address_to_kind(self) -> Self:
        if (self.address_kind == AddressKind.HOME) != (self.home_address is not None):
            raise ValueError("homeAddress must be given if and only if addressKind is home")
        return self


class TokenReportRequest(TokenDeliveryRequest):
    reason: ReportReason
    incident_date: Annotated[date, AfterValidator(reject_future_date)]


class TokenActivationRequest(RequestModel):
    printed_number: str = Field(min_length=1, max_length=MAX_PRINTED_NUMBER_LENGTH)


class TokenShipment(RequestModel):
    uid: Annotated[str, AfterValidator(normalize_uid)]
    printed_number: Annotated[
        str,
        Field(max_length=MAX_PRINTED_NUMBER_LENGTH, pattern=r"[0-9A-Za-z]"),
        AfterValidator(collapse_whitespace),
        AfterValidator(str.upper),
    ]


class DeliveryAddressResponse(ResponseModel):
    address: str
    postal_code: str
    city: str


class ReportedTokenResponse(ResponseModel):
    id: UUID
    state: ChargeTokenState
    printed_number: str
    reported_at: datetime
    reason: ReportReason
    incident_date: date


class ChargeTokenResponse(ResponseModel):
    id: UUID | None
    user_id: UUID
    state: ChargeTokenState
    should_prompt: bool = Field(description="Whether the app must offer a token, once.")
    printed_number: str | None = Field(description="Null until the token is active.")
    address_kind: AddressKind | None
    delivery_address: DeliveryAddressResponse | None
    company_address: DeliveryAddressResponse
    requested_at: datetime | None
    shipped_at: datetime | None
    activated_at: datetime | None
    replaced_token: ReportedTokenResponse | None
