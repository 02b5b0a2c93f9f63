from datetime import datetime

import pytest

from ritpas.locations.opening_hours import get_opening_state

MONDAY = "2026-03-02"
TUESDAY = "2026-03-03"


def build_schedule(*periods):
    keys = ("weekday", "start_time", "end_time")
    return {"weekly_periods": [dict(zip(keys, period, strict=True)) for period in periods]}


def get_state(schedule, timestamp, time_zone="Europe/Amsterdam"):
    return get_opening_state(schedule, time_zone, datetime.fromisoformat(timestamp))


def summarize_state(state):
    return state.status, state.next_change.local_time, state.next_change.day_offset


def test_state_is_unknown_without_a_schedule():
    assert get_state(None, f"{MONDAY}T12:00Z").status == "unknown"


@pytest.mark.parametrize(
    ("local_time", "expected_state"),
    [
        ("08:59", ("closed", "09:00", 0)),
        ("09:00", ("open", "23:00", 0)),
        ("23:00", ("closed", "09:00", 7)),
    ],
)
def test_period_includes_its_start_and_excludes_its_end(local_time, expected_state):
    state = get_state(build_schedule((1, "09:00", "23:00")), f"{MONDAY}T{local_time}+01:00")

    assert summarize_state(state) == expected_state


@pytest.mark.parametrize(
    ("time_zone", "expected_status"), [("Europe/Amsterdam", "open"), ("Europe/London", "closed")]
)
def test_state_follows_the_time_zone_of_the_location(time_zone, expected_status):
    state = get_state(build_schedule((1, "09:00", "23:00")), f"{MONDAY}T08:30Z", time_zone)

    assert state.status == expected_status


def test_periods_that_meet_at_midnight_are_one_period():
    schedule = build_schedule((1, "07:00", "24:00"), (2, "00:00", "01:00"))

    assert summarize_state(get_state(schedule, f"{MONDAY}T20:00Z")) == ("open", "01:00", 1)


def test_period_can_end_on_the_next_day():
    state = get_state(build_schedule((1, "18:00", "02:00")), f"{TUESDAY}T01:00+01:00")

    assert summarize_state(state) == ("open", "02:00", 0)


@pytest.mark.parametrize("end_time", ["24:00", "23:59", "00:00"])
def test_seven_whole_days_are_always_open(end_time):
    schedule = build_schedule(*((weekday, "00:00", end_time) for weekday in range(1, 8)))

    state = get_state(schedule, f"{MONDAY}T23:59:30+01:00")

    assert (state.is_always_open, state.next_change) == (True, None)


def test_closing_time_follows_a_daylight_saving_change():
    state = get_state(build_schedule((7, "00:00", "06:00")), "2026-03-29T01:00+01:00")

    assert state.next_change.timestamp == datetime.fromisoformat("2026-03-29T06:00+02:00")


def test_exceptional_opening_adds_a_period():
    opening = {"period_begin": f"{TUESDAY}T08:00:00Z", "period_end": f"{TUESDAY}T12:00:00Z"}
    schedule = build_schedule((1, "09:00", "23:00")) | {"exceptional_openings": [opening]}

    assert summarize_state(get_state(schedule, f"{TUESDAY}T10:00Z")) == ("open", "13:00", 0)
