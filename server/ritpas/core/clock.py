"""The current time, and calendar boundaries in Europe/Amsterdam."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Amsterdam")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_business_date(timestamp: datetime) -> date:
    return timestamp.astimezone(BUSINESS_TIME_ZONE).date()


def get_month_start(timestamp: datetime) -> date:
    """Return the first day of the Amsterdam month that contains `timestamp`."""
    return get_business_date(timestamp).replace(day=1)


def add_months(month_start: date, month_count: int) -> date:
    year_count, month_index = divmod(month_start.month - 1 + month_count, 12)
    return date(month_start.year + year_count, month_index + 1, 1)


def get_day_start(day: date) -> datetime:
    """Return 00:00 Amsterdam time on `day`, in UTC."""
    return datetime.combine(day, time.min, BUSINESS_TIME_ZONE).astimezone(UTC)
