"""Dated rates that convert an operator's currency to euros."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

import pycountry
from pydantic import AfterValidator, BaseModel, Field
from sqlalchemy import select

from ritpas.core.clock import get_business_date
from ritpas.core.database import atomic, db
from ritpas.sessions.models import ExchangeRate
from ritpas.transactions.models import Transaction


def parse_foreign_currency(code: str) -> str:
    currency = code.upper()
    if currency == Transaction.currency or pycountry.currencies.get(alpha_3=currency) is None:
        raise ValueError("must be an ISO 4217 code other than EUR")
    return currency


class ExchangeRateInput(BaseModel):
    currency: Annotated[str, AfterValidator(parse_foreign_currency)]
    units_per_euro: Decimal = Field(ge=Decimal("0.1"), le=100_000, decimal_places=6)
    valid_from: date


@atomic()
def save_exchange_rate(rate: ExchangeRateInput) -> None:
    db.session.merge(ExchangeRate(**rate.model_dump()))


def find_units_per_euro(currency: str, timestamp: datetime) -> Decimal | None:
    """Return the newest rate that is valid on the Amsterdam date of `timestamp`."""
    if currency == Transaction.currency:
        return Decimal(1)
    return db.session.scalar(
        select(ExchangeRate.units_per_euro)
        .where(ExchangeRate.currency == currency)
        .where(ExchangeRate.valid_from <= get_business_date(timestamp))
        .order_by(ExchangeRate.valid_from.desc())
        .limit(1)
    )
