from datetime import date, datetime

import pytest

from ritpas.core.clock import add_months, get_day_start, get_month_start


def test_month_starts_at_midnight_in_amsterdam():
    assert get_month_start(datetime.fromisoformat("2027-01-31T23:30Z")) == date(2027, 2, 1)


@pytest.mark.parametrize(
    ("month_count", "expected_month"), [(1, date(2027, 1, 1)), (-12, date(2025, 12, 1))]
)
def test_add_months_crosses_years(month_count, expected_month):
    assert add_months(date(2026, 12, 1), month_count) == expected_month


def test_day_start_follows_daylight_saving_time():
    assert get_day_start(date(2027, 7, 1)) == datetime.fromisoformat("2027-06-30T22:00Z")
