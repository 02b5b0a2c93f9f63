"""What a marker, a list row or a detail shows of a location under a filter."""

from collections.abc import Sequence

from ritpas.locations.enums import FuelType, LocationType
from ritpas.locations.filters import LocationFilter
from ritpas.locations.models import ConnectorSummary, Location
from ritpas.locations.pricing import TariffLookup
from ritpas.locations.queries import LocationRow
from ritpas.locations.schemas import LocationSummary, Price

DEFAULT_FUEL_TYPE = FuelType.EURO95

SummaryRow = LocationRow | Location


def find_lowest_energy_price(
    connectors: list[ConnectorSummary], time_zone: str, tariffs: TariffLookup
) -> Price | None:
    prices = (
        tariffs.find_energy_price(
            tuple(item["tariff_ids"]), time_zone, item["kw"], item["amperage"]
        )
        for item in connectors
    )
    return min(filter(None, prices), key=lambda price: price.cents, default=None)


def find_imported_price(row: SummaryRow, fuel_type: FuelType | None) -> Price | None:
    if cents := row.cents_per_litre_by_fuel.get(fuel_type or DEFAULT_FUEL_TYPE):
        return Price(cents=cents, currency="EUR", unit="litre")
    if row.tariff_cents_per_hour is not None:
        return Price(cents=row.tariff_cents_per_hour, currency="EUR", unit="hour")
    return None


def summarize_location(
    row: SummaryRow, location_filter: LocationFilter, tariffs: TariffLookup
) -> LocationSummary:
    evse_count = available_count = max_kw = None
    if row.type == LocationType.CHARGE:
        # The total includes occupied charge points also under `is_available_only`, as in "1 of 4".
        compatible_connectors = [
            connector
            for connector in row.connector_summaries
            if connector["filter_mask"] & location_filter.any_status_charge_bit
        ]
        availability = {item["evse_uid"]: item["is_available"] for item in compatible_connectors}
        evse_count, available_count = len(availability), sum(availability.values())
        # Power, price and availability are shown together, so they describe the same connector.
        available_connectors = [item for item in compatible_connectors if item["is_available"]]
        candidates = available_connectors or compatible_connectors
        max_kw = max((item["kw"] for item in candidates if item["kw"]), default=None)
        fastest_connectors = [item for item in candidates if item["kw"] == max_kw]
        price = find_lowest_energy_price(fastest_connectors, row.time_zone, tariffs)
    else:
        price = find_imported_price(row, location_filter.fuel_type)
    return LocationSummary(
        id=row.id,
        type=row.type,
        name=row.name,
        lat=row.lat,
        lon=row.lon,
        country_code=row.country_code,
        network=row.network,
        address=row.address,
        city=row.city,
        zone_code=row.zone_code,
        price=price,
        evse_count=evse_count,
        available_count=available_count,
        max_kw=max_kw,
    )


def summarize_locations(
    rows: Sequence[SummaryRow], location_filter: LocationFilter
) -> list[LocationSummary]:
    connectors = (connector for row in rows for connector in row.connector_summaries)
    tariffs = TariffLookup({item for connector in connectors for item in connector["tariff_ids"]})
    return [summarize_location(row, location_filter, tariffs) for row in rows]
