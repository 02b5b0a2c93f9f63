"""Opening hours and paid parking hours, evaluated in the location's time zone."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from operator import attrgetter
from typing import Annotated, Any
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from ritpas.core.clock import get_current_time
from ritpas.core.schemas import RequestModel
from ritpas.locations.schemas import OpeningChange, OpeningPeriod, OpeningState
from ritpas.operators.ocpi_types import OcpiTimestamp

# A week and a margin for a daylight-saving change.
LOOKAHEAD = timedelta(days=7, hours=2)

Interval = tuple[datetime, datetime]

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone, such as Europe/Amsterdam")
    return name


def normalize_local_time(value: str) -> str:
    """Convert `9:00` and `09:00:00` to `09:00`."""
    hours, minutes, *_ = value.split(":")
    return f"{hours:0>2}:{minutes}"


def normalize_end_time(value: str) -> str:
    """Return an exclusive end: `06:59` becomes `07:00`, and `00:00` becomes `24:00`."""
    if value.endswith(":59"):
        return f"{int(value[:2]) + 1:02}:00"
    return "24:00" if value == "00:00" else value


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
LocalTime = Annotated[
    str,
    StringConstraints(pattern=r"^(([01]?[0-9]|2[0-3]):[0-5][0-9]|24:00)(:[0-5][0-9])?$"),
    AfterValidator(normalize_local_time),
]
LocalEndTime = Annotated[LocalTime, AfterValidator(normalize_end_time)]
Weekday = Annotated[int, Field(ge=1, le=7)]


class WeeklyPeriod(RequestModel):
    """Ends on the next day if `end_time` is not after `start_time`."""

    weekday: Weekday
    start_time: LocalTime
    end_time: LocalEndTime


class ExceptionalPeriod(BaseModel):
    period_begin: OcpiTimestamp
    period_end: OcpiTimestamp


ALWAYS_OPEN_PERIODS = [
    WeeklyPeriod(weekday=weekday, start_time="00:00", end_time="24:00") for weekday in range(1, 8)
]


class Schedule(BaseModel):
    """Stored without its defaults, which keeps the rows of most chargers small."""

    weekly_periods: list[WeeklyPeriod] = Field(default_factory=lambda: ALWAYS_OPEN_PERIODS)
    exceptional_openings: list[ExceptionalPeriod] = []
    exceptional_closings: list[ExceptionalPeriod] = []


def convert_local_time(day: date, local_time: str, zone: ZoneInfo) -> datetime:
    hours, minutes = map(int, local_time.split(":"))
    # Addition to a zoned datetime moves the wall clock, so this holds on daylight-saving days.
    timestamp = datetime.combine(day, time.min, zone) + timedelta(hours=hours, minutes=minutes)
    return timestamp.astimezone(UTC)


def iterate_weekly_intervals(schedule: Schedule, today: date, zone: ZoneInfo) -> Iterator[Interval]:
    for day_offset in range(-1, LOOKAHEAD.days + 2):
        day = today + timedelta(days=day_offset)
        for period in schedule.weekly_periods:
            if period.weekday == day.isoweekday():
                end_day = day if period.end_time > period.start_time else day + timedelta(days=1)
                yield (
                    convert_local_time(day, period.start_time, zone),
                    convert_local_time(end_day, period.end_time, zone),
                )


def build_opening_change(timestamp: datetime, today: date, zone: ZoneInfo) -> OpeningChange:
    local_timestamp = timestamp.astimezone(zone)
    return OpeningChange(
        timestamp=timestamp,
        weekday=local_timestamp.isoweekday(),
        local_time=f"{local_timestamp:%H:%M}",
        day_offset=(local_timestamp.date() - today).days,
    )


def get_opening_state(
    schedule_json: dict[str, Any] | None, time_zone: str, timestamp: datetime | None = None
) -> OpeningState:
    """Return the state at `timestamp` (default: now) and its next change within a week."""
    if schedule_json is None:
        return OpeningState(status="unknown", is_always_open=False, next_change=None)

    now = timestamp or get_current_time()
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    schedule = Schedule.model_validate(schedule_json)
    closings = [(item.period_begin, item.period_end) for item in schedule.exceptional_closings]
    openings = [(item.period_begin, item.period_end) for item in schedule.exceptional_openings]
    openings += iterate_weekly_intervals(schedule, today, zone)

    def is_open_at(instant: datetime) -> bool:
        is_closed = any(start <= instant < end for start, end in closings)
        return not is_closed and any(start <= instant < end for start, end in openings)

    is_open = is_open_at(now)
    bounds = sorted(bound for interval in openings + closings for bound in interval if bound > now)
    changed_at = next(
        (bound for bound in bounds if bound <= now + LOOKAHEAD and is_open_at(bound) != is_open),
        None,
    )
    return OpeningState(
        status="open" if is_open else "closed",
        is_always_open=is_open and changed_at is None,
        next_change=build_opening_change(changed_at, today, zone) if changed_at else None,
    )


def list_weekly_periods(schedule_json: dict[str, Any] | None) -> list[OpeningPeriod] | None:
    if schedule_json is None:
        return None
    periods = Schedule.model_validate(schedule_json).weekly_periods
    return sorted(
        map(OpeningPeriod.model_validate, periods), key=attrgetter("weekday", "start_time")
    )
