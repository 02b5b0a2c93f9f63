"""Months of spending at the imported locations, dated relative to today."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import cache
from random import Random

from sqlalchemy import func, select

from ritpas.accounts.models import User
from ritpas.core.clock import (
    add_months,
    get_business_date,
    get_current_time,
    get_day_start,
    get_month_start,
)
from ritpas.core.database import db
from ritpas.locations.enums import LocationType
from ritpas.locations.models import Location
from ritpas.policies.models import Service
from ritpas.transactions.models import (
    DeclineReason,
    Transaction,
    TransactionSource,
    TransactionStatus,
)
from ritpas.transactions.service import save_transaction

HISTORY_MONTH_COUNT = 6
VAT_PERCENT = 21
CENTS_PER_KWH = 62
CENTS_PER_LITRE_BY_FUEL = {"euro95": Decimal("204.9"), "diesel": Decimal("184.9")}
CHARGING_POWER_KW = 55
PARKING_CENTS_PER_HOUR = 580
WORKDAY_START = timedelta(hours=7)
WORKDAY_FRACTION = 13 / 24


@dataclass(frozen=True)
class Spend:
    """The current month has exactly these amounts; earlier months have somewhat lower ones."""

    service: Service
    amount_cents: int
    city: str
    is_pending: bool = False
    decline_reason: DeclineReason | None = None
    fuel_type: str = "euro95"
    # None repeats the spend every month; 0 limits it to the current month.
    month_age: int | None = None


@cache
def find_location(service: Service, city: str) -> Location:
    """Prefer a location in `city` and, for charging, a fast charger. The hash varies names."""
    location_type = LocationType.PARK_ZONE if service == Service.PARK else LocationType(service)
    location = db.session.scalar(
        select(Location)
        .filter_by(type=location_type)
        .order_by(Location.city != city, Location.is_slow_charger, func.md5(Location.external_id))
        .limit(1)
    )
    if location is None:
        raise SystemExit(f"No location has type={location_type}. Import the locations first.")
    return location


def get_spend_time(month_start: date, fraction: float) -> datetime:
    """Return a working hour at `fraction` of the part of the month that has passed."""
    now = get_current_time()
    start_time = get_day_start(month_start)
    end_time = min(now, get_day_start(add_months(month_start, 1)))
    timestamp = start_time + (end_time - start_time) * fraction
    day_start = get_day_start(get_business_date(timestamp))
    working_time = day_start + WORKDAY_START + (timestamp - day_start) * WORKDAY_FRACTION
    return working_time if working_time < now else timestamp


def add_quantities(transaction: Transaction, spend: Spend, location: Location) -> None:
    amount_cents = Decimal(transaction.amount_cents)
    if spend.service == Service.FUEL:
        transaction.fuel_type = spend.fuel_type
        transaction.litres = round(amount_cents / CENTS_PER_LITRE_BY_FUEL[spend.fuel_type], 2)
    elif spend.service == Service.CHARGE:
        transaction.kwh = round(amount_cents / CENTS_PER_KWH, 2)
        transaction.duration_seconds = round(transaction.kwh / CHARGING_POWER_KW * 3600)
    elif spend.service == Service.PARK:
        cents_per_hour = location.tariff_cents_per_hour or PARKING_CENTS_PER_HOUR
        transaction.duration_seconds = round(amount_cents / cents_per_hour * 3600)


def build_transaction(
    user: User, spend: Spend, amount_cents: int, occurred_at: datetime
) -> Transaction:
    location = find_location(spend.service, spend.city)
    is_session = spend.service in (Service.CHARGE, Service.PARK)
    transaction = Transaction(
        user_id=user.id,
        service=spend.service,
        source=TransactionSource.APP if is_session else TransactionSource.CARD,
        status=TransactionStatus.PENDING if spend.is_pending else TransactionStatus.SETTLED,
        amount_cents=amount_cents,
        occurred_at=occurred_at,
        location_id=location.id if is_session else None,
        merchant_name=location.merchant_name,
        address=location.address,
        city=location.city,
        country_code=location.country_code,
    )
    if spend.decline_reason is not None:
        transaction.status = TransactionStatus.DECLINED
        transaction.decline_reason = spend.decline_reason
        return transaction

    add_quantities(transaction, spend, location)
    if not spend.is_pending and spend.service != Service.PARK:
        transaction.vat_cents = round(amount_cents * VAT_PERCENT / (100 + VAT_PERCENT))
    return transaction


def create_transactions(user: User, spends: Sequence[Spend]) -> None:
    """Spread `spends`, in their order, over each month."""
    random = Random(user.email)
    current_month_start = get_month_start(get_current_time())
    for month_age in range(HISTORY_MONTH_COUNT):
        month_start = add_months(current_month_start, -month_age)
        month_spends = [spend for spend in spends if spend.month_age in (None, month_age)]
        for index, spend in enumerate(month_spends):
            factor = random.uniform(0.7, 0.98) if month_age > 0 else 1
            fraction = (index + random.uniform(0.8, 0.99)) / len(month_spends)
            occurred_at = get_spend_time(month_start, fraction)
            amount_cents = round(spend.amount_cents * factor)
            save_transaction(build_transaction(user, spend, amount_cents, occurred_at))
