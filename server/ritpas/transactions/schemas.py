from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ritpas.core.pagination import PageQuery
from ritpas.core.schemas import ResponseModel
from ritpas.policies.models import Service
from ritpas.transactions.models import DeclineReason, TransactionSource, TransactionStatus


class TransactionQuery(PageQuery):
    service: Service | None = None
    cursor: UUID | None = None


class TransactionResponse(ResponseModel):
    id: UUID
    user_id: UUID
    service: Service | None = Field(description="Null if the merchant matches no service.")
    source: TransactionSource
    status: TransactionStatus
    decline_reason: DeclineReason | None
    amount_cents: int = Field(description="Includes VAT. Negative for a refund or credit.")
    currency: Literal["EUR"]
    vat_cents: int | None
    occurred_at: datetime
    budget_month: date = Field(description="First day of the month in which the amount counts.")
    location_id: UUID | None
    merchant_name: str | None
    address: str | None
    city: str | None
    country_code: str | None
    kwh: float | None
    litres: float | None
    fuel_type: str | None
    duration_seconds: int | None
    session_id: UUID | None
    claim_id: UUID | None
    claim_category: str | None


class MonthTotalResponse(ResponseModel):
    budget_month: date
    spent_cents: int


class TransactionListResponse(ResponseModel):
    items: list[TransactionResponse]
    next_cursor: str | None
    month_totals: list[MonthTotalResponse] = Field(
        description="The whole month's total under the service filter, for each month in `items`."
    )
