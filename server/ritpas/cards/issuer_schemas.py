"""The inbound half of the issuer contract in docs/cards.md. Unknown fields are never stored."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)

from ritpas.transactions.models import DeclineReason

MAX_AMOUNT_CENTS = 10_000_000
MAX_QUANTITY = 100_000
MAX_IDENTIFIER_LENGTH = 100
MAX_TEXT_LENGTH = 200

Identifier = Annotated[str, Field(min_length=1, max_length=MAX_IDENTIFIER_LENGTH)]
# Display text is truncated, because refusing it would lose the payment.
Text = Annotated[str, AfterValidator(lambda text: text.strip()[:MAX_TEXT_LENGTH])]
Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
Quantity = Annotated[Decimal, Field(ge=0, le=MAX_QUANTITY, decimal_places=20)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]


class IssuerModel(BaseModel):
    """An inbound object, in which null and the empty string mean omitted."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    @model_validator(mode="before")
    @classmethod
    def drop_empty_fields(cls, values: Any) -> Any:
        if not isinstance(values, dict):
            return values
        return {name: value for name, value in values.items() if value not in (None, "")}


class Merchant(IssuerModel):
    id: Identifier
    terminal_id: Identifier | None = None
    name: Text = ""
    mcc: str = Field(pattern=r"^[0-9]{4}$")
    address: Text | None = None
    city: Text | None = None
    country_code: Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class Purchase(IssuerModel):
    vat_cents: Cents | None = None
    litres: Quantity | None = None
    kwh: Quantity | None = None
    fuel_type: Text | None = None


class IssuerPayload(IssuerModel):
    card_id: Identifier
    authorization_id: Identifier | None = None
    request_id: Identifier | None = None
    amount_cents: Cents
    currency: Literal["EUR", "eur"]
    occurred_at: Timestamp
    merchant: Merchant
    purchase: Purchase | None = None
    is_final: bool = False


class AuthorizationRequest(IssuerPayload):
    authorization_id: Identifier
    request_id: Identifier
    kind: Literal["initial", "incremental"]
    partial_approval_supported: bool = False


class IssuerEvent(IssuerPayload):
    event_id: Identifier
    type: Literal[
        "authorization.adjusted",
        "authorization.declined",
        "authorization.expired",
        "authorization.reversed",
        "transaction.cleared",
        "transaction.refunded",
    ]


class AuthorizationDecision(BaseModel):
    decision: Literal["approved", "partial", "declined"]
    approved_amount_cents: int
    decline_reason: DeclineReason | None
