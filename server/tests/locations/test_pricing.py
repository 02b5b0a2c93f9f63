from datetime import UTC, datetime

import pytest

from ritpas.locations.pricing import get_connector_pricing
from tests.factories.locations import ConnectorFactory, TariffFactory
from tests.factories.ocpi_documents import build_tariff
from tests.factories.ocpi_documents import build_tariff_element as build_element


@pytest.fixture(autouse=True)
def set_time_to_monday_23_59_in_amsterdam(time_machine):
    time_machine.move_to(datetime(2026, 3, 2, 22, 59, 30, tzinfo=UTC), tick=False)


def get_pricing(*elements, **tariff_fields):
    tariff = TariffFactory(document=build_tariff(elements=elements, **tariff_fields))
    return get_connector_pricing(ConnectorFactory(tariff=tariff, kw=150, amperage=400))


def list_fees(*elements, **tariff_fields):
    fees = get_pricing(*elements, **tariff_fields).fees
    return [fee.model_dump(exclude_none=True) for fee in fees]


@pytest.mark.parametrize(("vat", "expected_cents"), [(9, 55), (0, 50), (None, 61)])
def test_price_includes_the_stated_vat_or_else_the_operators(vat, expected_cents):
    assert get_pricing(build_element("ENERGY", 0.50, vat)).cents_per_kwh == expected_cents


@pytest.mark.parametrize(
    "restrictions",
    [
        {"start_time": "23:00", "end_time": "07:00"},
        {"start_time": "00:00", "end_time": "23:59"},
        {"start_time": "23:00", "end_time": "00:00"},
        {"day_of_week": ["MONDAY"]},
        {"start_date": "2026-03-02"},
        {"min_kwh": 0, "min_duration": 0, "max_kwh": None},
        {"max_power": 150},
        {"min_current": 32},
    ],
)
def test_first_matching_element_sets_the_price(restrictions):
    pricing = get_pricing(
        build_element("ENERGY", 0.30, **restrictions), build_element("ENERGY", 0.50)
    )

    assert pricing.cents_per_kwh == 30


@pytest.mark.parametrize(
    "restrictions",
    [
        {"start_time": "07:00", "end_time": "23:00"},
        {"day_of_week": ["TUESDAY"]},
        {"end_date": "2026-03-02"},
        {"min_kwh": 20},
        {"min_duration": 3600},
        {"max_power": 50},
        {"max_current": 32},
        {"reservation": "RESERVATION"},
    ],
)
def test_element_that_does_not_match_is_skipped(restrictions):
    pricing = get_pricing(
        build_element("ENERGY", 0.30, **restrictions), build_element("ENERGY", 0.50)
    )

    assert pricing.cents_per_kwh == 50


def test_period_that_ends_at_minute_59_includes_that_minute(time_machine):
    time_machine.move_to(datetime(2026, 3, 2, 5, 59, 30, tzinfo=UTC), tick=False)

    pricing = get_pricing(
        build_element("ENERGY", 0.30, start_time="00:00", end_time="06:59"),
        build_element("ENERGY", 0.50, start_time="07:00", end_time="23:59"),
    )

    assert pricing.cents_per_kwh == 30


def test_free_tariff_has_price_zero():
    assert get_pricing(build_element("FLAT", 0)).cents_per_kwh == 0


def test_tariff_by_time_has_no_energy_price():
    assert get_pricing(build_element("TIME", 2)).cents_per_kwh is None


def test_expired_tariff_has_no_price():
    pricing = get_pricing(build_element("ENERGY", 0.50), end_date_time="2026-01-01T00:00:00Z")

    assert pricing.cents_per_kwh is None


def test_regular_tariff_is_preferred_to_ad_hoc_payment():
    ad_hoc_tariff = TariffFactory(document=build_tariff(type="AD_HOC_PAYMENT"))

    connector = ConnectorFactory(tariff_ids=[ad_hoc_tariff.id, TariffFactory().id])

    assert get_connector_pricing(connector).cents_per_kwh == 62


def test_fees_are_listed_with_their_conditions():
    fees = list_fees(
        build_element("FLAT", 0.75),
        build_element("TIME", 2, start_time="08:00", end_time="22:00"),
        build_element("PARKING_TIME", 12, min_duration=2700, day_of_week=["SUNDAY", "SATURDAY"]),
        min_price={"excl_vat": 1},
    )

    assert fees == [
        {"type": "start", "amount_cents": 75},
        {"type": "time", "amount_cents": 200, "start_time": "08:00", "end_time": "22:00"},
        {"type": "idle", "amount_cents": 1200, "after_minutes": 45, "weekdays": [6, 7]},
        {"type": "minimum", "amount_cents": 121},
    ]


def test_fees_of_zero_and_the_current_energy_price_are_not_listed():
    assert list_fees(build_element("FLAT", 0), build_element("ENERGY", 0.43)) == []


def test_fee_starts_where_a_free_period_ends():
    fees = list_fees(build_element("ENERGY", 0, max_duration=1800), build_element("ENERGY", 0.40))

    assert fees == [{"type": "energy", "amount_cents": 40, "after_minutes": 30}]


def test_fallback_rate_is_not_listed_when_earlier_rates_cover_the_whole_day():
    fees = list_fees(
        build_element("ENERGY", 0.37, start_time="23:00", end_time="09:00"),
        build_element("ENERGY", 0.52, start_time="09:00", end_time="23:00"),
        build_element("ENERGY", 0.60),
    )

    assert [fee["amount_cents"] for fee in fees] == [52]
