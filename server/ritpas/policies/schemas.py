from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from ritpas.core.schemas import RequestModel, ResponseModel
from ritpas.policies.models import Service
from ritpas.policies.regions import Region

MAX_LIMIT_CENTS = 100_000_000

LimitCents = Annotated[int, Field(strict=True, ge=0, le=MAX_LIMIT_CENTS)]


class PolicySettings(RequestModel):
    """What an admin decides. Every service in `services` needs a monthly limit."""

    services: list[Service] = Field(max_length=len(Service))
    region: Region
    limit_cents_by_service: dict[Service, LimitCents]

    @model_validator(mode="after")
    def match_limits_to_services(self) -> Self:
        """Order and deduplicate `services`, and drop the limits of disabled services."""
        self.services = [service for service in Service if service in self.services]
        limits = self.limit_cents_by_service
        if missing_services := [service for service in self.services if service not in limits]:
            raise ValueError(f"limitCentsByService has no entry for {', '.join(missing_services)}")
        self.limit_cents_by_service = {service: limits[service] for service in self.services}
        return self


class PolicyResponse(ResponseModel):
    user_id: UUID
    services: list[Service]
    region: Region
    country_codes: list[str]
    updated_at: datetime
