"""Converts OCPI objects to column values."""

import math
from typing import Any

from ritpas.locations.enums import ConnectorStatus, ConnectorType, LocationType, Network
from ritpas.locations.filters import compute_connector_mask
from ritpas.locations.ocpi_ids import derive_tariff_id
from ritpas.locations.ocpi_schemas import Hours, OcpiConnector, OcpiEvse, OcpiLocation
from ritpas.locations.opening_hours import ALWAYS_OPEN_PERIODS, Schedule, WeeklyPeriod
from ritpas.locations.storage import ColumnValues

# Any other OCPI status is offline.
CONNECTOR_STATUS_BY_OCPI_STATUS = {
    "AVAILABLE": ConnectorStatus.AVAILABLE,
    "CHARGING": ConnectorStatus.OCCUPIED,
    "RESERVED": ConnectorStatus.OCCUPIED,
    "BLOCKED": ConnectorStatus.OCCUPIED,
    "PLANNED": None,
    "REMOVED": None,
}
CONNECTOR_TYPE_BY_STANDARD = {
    "IEC_62196_T2": ConnectorType.TYPE2,
    "IEC_62196_T2_COMBO": ConnectorType.CCS,
    "CHADEMO": ConnectorType.CHADEMO,
    "IEC_62196_T1": ConnectorType.TYPE1,
}
MAX_LINE_TO_NEUTRAL_VOLTAGE = 300
# A lower `max_electric_power` is omitted, or was sent in kW.
MIN_CONNECTOR_WATTS = 1000
WHOLE_KW_TOLERANCE = 0.2


def get_connector_type(standard: str) -> ConnectorType:
    if standard.startswith("DOMESTIC_"):
        return ConnectorType.DOMESTIC
    return CONNECTOR_TYPE_BY_STANDARD.get(standard, ConnectorType.OTHER)


def get_phase_factor(connector: OcpiConnector) -> float:
    if connector.power_type == "AC_3_PHASE":
        # OCPI prescribes the line-to-neutral voltage (230 V), but many operators send 400 V.
        return math.sqrt(3) if connector.max_voltage > MAX_LINE_TO_NEUTRAL_VOLTAGE else 3
    return 2 if connector.power_type in {"AC_2_PHASE", "AC_2_PHASE_SPLIT"} else 1


def compute_connector_kw(connector: OcpiConnector) -> float | None:
    """Round as chargers are labelled: 3.68 to 3.7, but 11.04 to 11 and 22.17 to 22."""
    watts = connector.max_electric_power
    if watts < MIN_CONNECTOR_WATTS:
        watts = connector.max_voltage * connector.max_amperage * get_phase_factor(connector)
    kw = watts / 1000
    return round(kw, 0 if kw % 1 < WHOLE_KW_TOLERANCE else 1) or None


def get_printed_number(evse: OcpiEvse) -> str | None:
    """Prefer `physical_reference`, unless it holds a position such as LEFT instead of a number."""
    reference = evse.physical_reference or ""
    return reference if any(map(str.isdigit, reference)) else evse.evse_id or reference or None


def build_schedule(hours: Hours | None) -> dict[str, Any] | None:
    if hours is None or not (hours.twentyfourseven or hours.regular_hours):
        return None
    regular_periods = [
        WeeklyPeriod(weekday=item.weekday, start_time=item.period_begin, end_time=item.period_end)
        for item in hours.regular_hours
    ]
    return Schedule(
        weekly_periods=ALWAYS_OPEN_PERIODS if hours.twentyfourseven else regular_periods,
        exceptional_openings=hours.exceptional_openings,
        exceptional_closings=hours.exceptional_closings,
    ).model_dump(exclude_defaults=True)


def build_location_values(location: OcpiLocation) -> ColumnValues:
    return {
        "type": LocationType.CHARGE,
        "network": Network.EXTENDED,
        "party_country_code": location.country_code,
        "party_id": location.party_id,
        "external_id": location.id,
        "is_published": location.publish,
        "lat": location.coordinates.latitude,
        "lon": location.coordinates.longitude,
        "country_code": location.country,
        "name": location.name or location.address or location.id,
        "address": location.address or None,
        "postal_code": location.postal_code or None,
        "city": location.city or None,
        "operator_name": location.operator.name if location.operator else None,
        "time_zone": location.time_zone,
        "schedule": build_schedule(location.opening_times),
    }


def build_evse_values(evse: OcpiEvse) -> ColumnValues:
    return {
        "uid": evse.uid,
        "printed_number": get_printed_number(evse),
        "status": CONNECTOR_STATUS_BY_OCPI_STATUS.get(evse.status, ConnectorStatus.OFFLINE),
        # Some operators publish no capabilities; their reply to the start command decides.
        "can_start_remotely": "REMOTE_START_STOP_CAPABLE" in evse.capabilities
        or not evse.capabilities,
    }


def build_connector_values(connector: OcpiConnector, party: tuple[str, str]) -> ColumnValues:
    connector_type = get_connector_type(connector.standard)
    kw = compute_connector_kw(connector)
    return {
        "external_id": connector.id,
        "type": connector_type,
        "kw": kw,
        "amperage": connector.max_amperage or None,
        "filter_mask": compute_connector_mask(connector_type, kw),
        "tariff_ids": [derive_tariff_id(*party, ocpi_id) for ocpi_id in connector.tariff_ids],
    }
