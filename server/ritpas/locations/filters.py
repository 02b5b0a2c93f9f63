"""Map filters as bit masks.

Every combination of filter values of one location type has one bit. A location stores the bits of
the combinations that it matches, and a request sets one bit per selected type. Clusters, markers,
lists and route stops therefore share one predicate: `filter_mask & request_mask != 0`.

The masks are stored, so a change to the bit layout needs a migration that recomputes them.
"""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cached_property
from itertools import product

from ritpas.locations.enums import ConnectorType, FuelType, LocationType, Network, PowerClass
from ritpas.policies.models import Policy

FAST_CHARGER_KW = PowerClass.KW_50
FILTERABLE_CONNECTOR_TYPES = (ConnectorType.TYPE2, ConnectorType.CCS, ConnectorType.CHADEMO)
# A station without prices is assumed to sell these.
COMMON_FUEL_TYPES = (FuelType.EURO95, FuelType.DIESEL)

# Bits 0-39, by (is_available_only, connector_type, min_kw). None stands for any type.
CHARGE_BITS = {
    key: 1 << index
    for index, key in enumerate(
        product((False, True), (None, *FILTERABLE_CONNECTOR_TYPES), PowerClass)
    )
}
# Bits 40-55, by (is_discount_only, fuel_type).
FUEL_BITS = {
    key: 1 << index for index, key in enumerate(product((False, True), (None, *FuelType)), start=40)
}
UNFILTERED_TYPE_BITS = {
    LocationType.PARK_ZONE: 1 << 56,
    LocationType.GARAGE: 1 << 57,
    LocationType.WASH: 1 << 58,
}
# The bits that a connector keeps while its EVSE is occupied or offline.
ANY_STATUS_MASK = sum(bit for key, bit in CHARGE_BITS.items() if not key[0])
# The filters that only DC chargers match. A charger that matches none of them is slow.
FAST_CHARGER_MASK = sum(
    bit
    for (_, connector_type, min_kw), bit in CHARGE_BITS.items()
    if min_kw >= FAST_CHARGER_KW or connector_type in (ConnectorType.CCS, ConnectorType.CHADEMO)
)


@dataclass(frozen=True)
class LocationFilter:
    """The user's filters, already limited to the policy's services and region."""

    types: tuple[LocationType, ...]
    country_codes: tuple[str, ...]
    is_discount_only: bool = False
    fuel_type: FuelType | None = None
    connector_type: ConnectorType | None = None
    min_kw: PowerClass = PowerClass.ANY
    is_available_only: bool = False

    @cached_property
    def mask(self) -> int:
        bit_by_type = UNFILTERED_TYPE_BITS | {
            LocationType.FUEL: FUEL_BITS[self.is_discount_only, self.fuel_type],
            LocationType.CHARGE: CHARGE_BITS[
                self.is_available_only, self.connector_type, self.min_kw
            ],
        }
        return sum(bit_by_type[location_type] for location_type in self.types)

    @cached_property
    def any_status_charge_bit(self) -> int:
        return CHARGE_BITS[False, self.connector_type, self.min_kw]

    @property
    def includes_slow_chargers(self) -> bool:
        return LocationType.CHARGE in self.types and not self.mask & FAST_CHARGER_MASK


def list_allowed_types(policy: Policy, types: Collection[LocationType]) -> tuple[LocationType, ...]:
    return tuple(item for item in LocationType if item in types and item.service in policy.services)


def compute_connector_mask(connector_type: ConnectorType, kw: float | None) -> int:
    return sum(
        bit
        for (_, filter_type, min_kw), bit in CHARGE_BITS.items()
        if filter_type in (None, connector_type) and (kw or 0) >= min_kw
    )


def compute_imported_location_mask(
    location_type: LocationType, network: Network, fuel_types: Collection[str]
) -> int:
    if location_type != LocationType.FUEL:
        return UNFILTERED_TYPE_BITS[location_type]
    return sum(
        bit
        for (is_discount_only, fuel_type), bit in FUEL_BITS.items()
        if fuel_type in (None, *(fuel_types or COMMON_FUEL_TYPES))
        and (network == Network.DISCOUNT or not is_discount_only)
    )
