from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ritpas.core.database import Base, create_enum_type
from ritpas.policies.regions import REGION_COUNTRY_CODES, Region


class Service(StrEnum):
    FUEL = "fuel"
    CHARGE = "charge"
    PARK = "park"
    GARAGE = "garage"
    WASH = "wash"
    EXPENSE = "expense"


class Policy(Base):
    """Every linked user has one Policy, and one Budget for each of its services."""

    __tablename__ = "policies"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    services: Mapped[list[Service]] = mapped_column(ARRAY(create_enum_type(Service)))
    region: Mapped[Region]
    updated_at: Mapped[datetime]

    @property
    def country_codes(self) -> tuple[str, ...]:
        return REGION_COUNTRY_CODES[self.region]


class Budget(Base):
    """A monthly limit. The spent amount is a sum over transactions, so nothing resets it."""

    __tablename__ = "budgets"
    __table_args__ = (CheckConstraint("limit_cents >= 0", name="limit_not_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    service: Mapped[Service] = mapped_column(primary_key=True)
    limit_cents: Mapped[int]


class DefaultPolicy(Base):
    """The policy and budgets that a user receives on linking to the company."""

    __tablename__ = "default_policies"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    region: Mapped[Region]
    limit_cents_by_service: Mapped[dict[Service, int]] = mapped_column(JSONB)

    @property
    def services(self) -> list[Service]:
        return [service for service in Service if service in self.limit_cents_by_service]
