"""The cost of a session until the operator's record arrives."""

import math
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

QUARTER_HOUR = timedelta(minutes=15)


def round_cents(cents: Decimal) -> int:
    """Halves round away from zero, so a credit exactly cancels its original."""
    return int(cents.to_integral_value(ROUND_HALF_UP))


def estimate_charging_cents(kwh: Decimal, cents_per_kwh: int) -> int:
    return round_cents(kwh * cents_per_kwh)


def estimate_parking_cents(duration: timedelta, cents_per_hour: int) -> int:
    return round_cents(math.ceil(duration / QUARTER_HOUR) * Decimal(cents_per_hour) / 4)
