"""The energy price and the other fees of a session that starts now, with VAT.

This is not a tariff engine: the operator's CDR determines what a session costs.
"""

import math
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from ritpas.locations.ocpi_schemas import OcpiTariff, TariffRestrictions
from ritpas.locations.schemas import Fee, FeeType

MINUTES_PER_DAY = 24 * 60
FEE_TYPE_BY_DIMENSION = {
    "FLAT": FeeType.START,
    "TIME": FeeType.TIME,
    "PARKING_TIME": FeeType.IDLE,
    "ENERGY": FeeType.ENERGY,
}


@dataclass(frozen=True)
class Pricing:
    cents_per_kwh: int | None = None
    currency: str | None = None
    fees: list[Fee] = field(default_factory=list)


class Rate(NamedTuple):
    cents: int
    restrictions: TariffRestrictions


def convert_to_cents(amount: Decimal, vat_percent: Decimal) -> int:
    return int((amount * (100 + vat_percent)).to_integral_value(ROUND_HALF_UP))


def is_rating_in_range(rating: float | None, minimum: float, maximum: float | None) -> bool:
    """A car draws just under the connector's rating, so a 175 kW connector meets maximum=175."""
    return rating is None or minimum < rating <= (maximum or math.inf)


def parse_minute_of_day(local_time: str) -> int:
    return int(local_time[:2]) * 60 + int(local_time[3:])


def build_week_mask(restrictions: TariffRestrictions) -> int:
    """Set one bit for each minute of the week that the time and weekday restrictions include."""
    start, end = map(parse_minute_of_day, (restrictions.start_time, restrictions.end_time))
    from_start_mask, until_end_mask = (1 << MINUTES_PER_DAY) - (1 << start), (1 << end) - 1
    day_mask = from_start_mask & until_end_mask if start < end else from_start_mask | until_end_mask
    weekdays = restrictions.weekdays or range(1, 8)
    return sum(day_mask << (weekday - 1) * MINUTES_PER_DAY for weekday in weekdays)


def is_in_time_window(restrictions: TariffRestrictions, local_time: datetime) -> bool:
    minute = local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
    return bool(build_week_mask(restrictions) & (1 << minute))


def build_fee(fee_type: FeeType, rate: Rate, min_seconds: float = 0, min_kwh: float = 0) -> Fee:
    restrictions = rate.restrictions
    return Fee(
        type=fee_type,
        amount_cents=rate.cents,
        after_minutes=int(max(min_seconds, restrictions.min_duration) // 60) or None,
        after_kwh=max(min_kwh, restrictions.min_kwh) or None,
        start_time=None if restrictions.is_all_day else restrictions.start_time,
        end_time=None if restrictions.is_all_day else restrictions.end_time,
        weekdays=restrictions.weekdays,
    )


def iterate_reachable_fees(fee_type: FeeType, rates: list[Rate]) -> Iterator[Fee]:
    """The first matching rate wins, so a rate starts where the unconditional ones before it end."""
    covered_seconds = covered_kwh = 0.0
    covered_week_mask = 0
    for rate in rates:
        restrictions = rate.restrictions
        week_mask = build_week_mask(restrictions)
        if week_mask & ~covered_week_mask:
            yield build_fee(fee_type, rate, covered_seconds, covered_kwh)
        if restrictions.min_duration > covered_seconds or restrictions.min_kwh > covered_kwh:
            continue
        if not (restrictions.max_duration or restrictions.max_kwh):
            covered_week_mask |= week_mask
        elif restrictions.is_all_day and not restrictions.weekdays:
            covered_seconds = restrictions.max_duration or covered_seconds
            covered_kwh = restrictions.max_kwh or covered_kwh


@dataclass(frozen=True)
class ConnectorTariff:
    """A tariff as it applies to one connector at one local time."""

    tariff: OcpiTariff
    default_vat_percent: Decimal
    local_time: datetime
    kw: float | None
    amperage: float | None

    def get_cents_per_kwh(self) -> int | None:
        """Return None if energy has no price now, unless the whole tariff is free of charge."""
        for cents, restrictions in self._list_rates("ENERGY"):
            starts_later = restrictions.min_duration or restrictions.min_kwh
            if not starts_later and is_in_time_window(restrictions, self.local_time):
                return cents
        components = (item for element in self.tariff.elements for item in element.price_components)
        return None if any(component.price for component in components) else 0

    def get_pricing(self) -> Pricing:
        cents_per_kwh = self.get_cents_per_kwh()
        fees: list[Fee] = []
        for fee in self._iterate_fees():
            implied_cents = cents_per_kwh if fee.type == FeeType.ENERGY else 0
            if fee.amount_cents != implied_cents and fee not in fees:
                fees.append(fee)
        return Pricing(cents_per_kwh, self.tariff.currency, fees)

    def _iterate_fees(self) -> Iterator[Fee]:
        for dimension, fee_type in FEE_TYPE_BY_DIMENSION.items():
            yield from iterate_reachable_fees(fee_type, self._list_rates(dimension))
        if minimum := self.tariff.min_price:
            cents = (
                convert_to_cents(minimum.excl_vat, self.default_vat_percent)
                if minimum.incl_vat is None
                else convert_to_cents(minimum.incl_vat, Decimal(0))
            )
            yield build_fee(FeeType.MINIMUM, Rate(cents, TariffRestrictions()))

    def _list_rates(self, dimension: str) -> list[Rate]:
        rates = []
        for element in self.tariff.elements:
            for component in element.price_components:
                if component.type == dimension and self._applies_today(element.restrictions):
                    vat = self.default_vat_percent if component.vat is None else component.vat
                    rates.append(Rate(convert_to_cents(component.price, vat), element.restrictions))
        return rates

    def _applies_today(self, restrictions: TariffRestrictions) -> bool:
        return (
            restrictions.reservation is None
            and restrictions.start_date <= self.local_time.date() < restrictions.end_date
            and is_rating_in_range(self.kw, restrictions.min_power, restrictions.max_power)
            and is_rating_in_range(
                self.amperage, restrictions.min_current, restrictions.max_current
            )
        )
