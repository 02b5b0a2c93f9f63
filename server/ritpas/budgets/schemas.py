from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from ritpas.core.schemas import ResponseModel
from ritpas.policies.models import Service


class BudgetResponse(ResponseModel):
    user_id: UUID
    service: Service
    period: Literal["month"]
    period_start: date
    limit_cents: int
    spent_cents: int = Field(description="The sum of the pending and settled transactions.")
    available_cents: int = Field(description="Negative once the limit has been exceeded.")


class BudgetListResponse(ResponseModel):
    items: list[BudgetResponse]
    period_start: date
    reset_date: date
    total_spent_cents: int = Field(description="Includes services that are no longer enabled.")
