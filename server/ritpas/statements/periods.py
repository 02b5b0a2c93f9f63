"""The month or quarter that a statement covers."""

from dataclasses import dataclass
from datetime import date

from ritpas.core.clock import add_months

PERIOD_PATTERN = r"^20[0-9]{2}-(0[1-9]|1[0-2]|Q[1-4])$"
MONTHS_PER_QUARTER = 3


@dataclass(frozen=True)
class Period:
    start_date: date
    month_count: int

    @property
    def end_date(self) -> date:
        """The first day after the period."""
        return add_months(self.start_date, self.month_count)


def parse_period(code: str) -> Period:
    """`code` must match PERIOD_PATTERN."""
    year, suffix = code.split("-")
    if suffix.startswith("Q"):
        first_month = (int(suffix[1]) - 1) * MONTHS_PER_QUARTER + 1
        return Period(date(int(year), first_month, 1), MONTHS_PER_QUARTER)
    return Period(date(int(year), int(suffix), 1), 1)
