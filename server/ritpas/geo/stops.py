"""Selects the best stops in a route's corridor.

A stop's cost is an amount in cents: a typical purchase at its price, plus the detour, plus the
expected waiting and charging time. Each part of the route gets its stop with the lowest cost.
"""

import math
from collections import defaultdict
from dataclasses import replace
from datetime import timedelta
from heapq import nsmallest
from operator import attrgetter

from ritpas.core.clock import get_current_time
from ritpas.geo.candidates import PARKING_TYPES, CandidatesByType
from ritpas.geo.corridor import CorridorLocation, RouteLine
from ritpas.geo.schemas import RouteStop
from ritpas.locations.enums import LocationType
from ritpas.locations.filters import LocationFilter
from ritpas.locations.models import Location
from ritpas.locations.opening_hours import get_opening_state
from ritpas.locations.queries import SELECT_BY_SERIAL_NUMBER, FilteredQuery
from ritpas.locations.summaries import SummaryRow, summarize_locations

SECTION_METERS = 50_000
MIN_SECTION_COUNT = 2
MAX_SECTION_COUNT = 6
SHORTLIST_SIZE = 5
# Larger, because a charger's price and availability are read only for the shortlist.
CHARGER_SHORTLIST_SIZE = 10
REPEATED_TYPES = frozenset({LocationType.FUEL, LocationType.CHARGE})

TYPICAL_QUANTITY_BY_UNIT = {"litre": 40, "kwh": 40, "hour": 2}
DETOUR_CENTS_PER_METER = 0.15
WALKING_CENTS_PER_METER = 0.8
TIME_CENTS_PER_HOUR = 1500
# The expected wait by the number of available charge points; more than one means no wait.
WAITING_HOURS_BY_AVAILABLE_COUNT = {0: 2.0, 1: 0.1}
UNKNOWN_POWER_KW = 11
# An unknown or foreign price counts as this multiple of the highest known price.
UNKNOWN_PRICE_FACTOR = 1.05

STOPS_QUERY = FilteredQuery(SELECT_BY_SERIAL_NUMBER.add_columns(Location.schedule))


def find_purchase_cents(stop: RouteStop) -> float | None:
    if stop.price is None or stop.price.currency != "EUR":
        return None
    return stop.price.cents * TYPICAL_QUANTITY_BY_UNIT[stop.price.unit]


def compute_time_cents(stop: RouteStop) -> float:
    if stop.available_count is None:
        return 0
    charging_hours = TYPICAL_QUANTITY_BY_UNIT["kwh"] / (stop.max_kw or UNKNOWN_POWER_KW)
    waiting_hours = WAITING_HOURS_BY_AVAILABLE_COUNT.get(stop.available_count, 0)
    return (charging_hours + waiting_hours) * TIME_CENTS_PER_HOUR


def mark_cheapest_stops(stops: list[RouteStop]) -> None:
    amounts = {cents for stop in stops if (cents := find_purchase_cents(stop)) is not None}
    for stop in stops:
        stop.is_cheapest = len(amounts) > 1 and find_purchase_cents(stop) == min(amounts)


class StopSelector:
    """Selects the stops of one location type. Parking gets one stop, near the destination."""

    def __init__(
        self,
        route_line: RouteLine,
        duration: timedelta,
        location_type: LocationType,
        location_filter: LocationFilter,
    ) -> None:
        self._length_meters = max(route_line.length_meters, 1)
        self._duration = duration
        self._filter = replace(location_filter, types=(location_type,))
        self._is_parking = location_type in PARKING_TYPES
        section_count = max(math.ceil(self._length_meters / SECTION_METERS), MIN_SECTION_COUNT)
        max_section_count = MAX_SECTION_COUNT if location_type in REPEATED_TYPES else 1
        self._section_count = min(section_count, max_section_count)
        is_charger = location_type == LocationType.CHARGE
        self._shortlist_size = CHARGER_SHORTLIST_SIZE if is_charger else SHORTLIST_SIZE

    def select_stops(self, candidates: list[CorridorLocation]) -> list[RouteStop]:
        stop_by_section: dict[int, RouteStop] = {}
        for stop, row in self._rank_candidates(self._build_shortlist(candidates)):
            section_index = self._get_section_index(stop)
            if (
                section_index not in stop_by_section
                and all(self._are_far_apart(stop, other) for other in stop_by_section.values())
                and not self._is_closed_on_arrival(stop, row)
            ):
                stop_by_section[section_index] = stop
        stops = list(stop_by_section.values())
        mark_cheapest_stops(stops)
        return stops

    def _build_shortlist(self, candidates: list[CorridorLocation]) -> dict[int, CorridorLocation]:
        """Keep each section's best candidates by the costs that need no tariff lookup."""

        def estimate_cents(candidate: CorridorLocation) -> float:
            cents_per_litre = candidate.cents_per_litre or unknown_cents_per_litre
            fuel_cents = cents_per_litre * TYPICAL_QUANTITY_BY_UNIT["litre"]
            return fuel_cents + self._compute_distance_cents(candidate)

        highest_price = max((candidate.cents_per_litre or 0 for candidate in candidates), default=0)
        unknown_cents_per_litre = highest_price * UNKNOWN_PRICE_FACTOR
        candidates_by_section = defaultdict(list)
        for candidate in candidates:
            candidates_by_section[self._get_section_index(candidate)].append(candidate)
        return {
            candidate.serial_number: candidate
            for section_candidates in candidates_by_section.values()
            for candidate in nsmallest(self._shortlist_size, section_candidates, key=estimate_cents)
        }

    def _rank_candidates(
        self, shortlist: dict[int, CorridorLocation]
    ) -> list[tuple[RouteStop, SummaryRow]]:
        def compute_cost_cents(stop: RouteStop) -> float:
            known_cents = find_purchase_cents(stop)
            cents = highest_cents * UNKNOWN_PRICE_FACTOR if known_cents is None else known_cents
            return cents + compute_time_cents(stop) + self._compute_distance_cents(stop)

        if not shortlist:
            return []
        rows = STOPS_QUERY.fetch_rows(self._filter, serial_numbers=list(shortlist))
        stops = [
            RouteStop(
                **vars(summary),
                meters_along_route=round(shortlist[row.serial_number].meters_along_route),
                meters_from_route=round(shortlist[row.serial_number].meters_from_route),
                is_cheapest=False,
            )
            for row, summary in zip(rows, summarize_locations(rows, self._filter), strict=True)
        ]
        highest_cents = max((find_purchase_cents(stop) or 0 for stop in stops), default=0)
        return sorted(zip(stops, rows, strict=True), key=lambda pair: compute_cost_cents(pair[0]))

    def _get_section_index(self, stop: CorridorLocation | RouteStop) -> int:
        index = int(stop.meters_along_route / self._length_meters * self._section_count)
        return min(index, self._section_count - 1)

    def _compute_distance_cents(self, stop: CorridorLocation | RouteStop) -> float:
        cents_per_meter = WALKING_CENTS_PER_METER if self._is_parking else DETOUR_CENTS_PER_METER
        return stop.meters_from_route * cents_per_meter

    def _are_far_apart(self, stop: RouteStop, other_stop: RouteStop) -> bool:
        """Prevent two stops that lie just on either side of a section boundary."""
        gap_meters = abs(stop.meters_along_route - other_stop.meters_along_route)
        return gap_meters >= self._length_meters / self._section_count / 4

    def _is_closed_on_arrival(self, stop: RouteStop, row: SummaryRow) -> bool:
        driving_time = self._duration * (stop.meters_along_route / self._length_meters)
        arrival_time = get_current_time() + driving_time
        state = get_opening_state(row.schedule, row.time_zone, arrival_time)
        # A zone's schedule holds its paid hours; parking is possible outside them.
        return state.status == "closed" and stop.type != LocationType.PARK_ZONE


def list_best_stops(
    route_line: RouteLine,
    duration: timedelta,
    candidates_by_type: CandidatesByType,
    location_filter: LocationFilter,
) -> list[RouteStop]:
    stops = []
    for location_type, candidates in candidates_by_type.items():
        selector = StopSelector(route_line, duration, location_type, location_filter)
        stops += selector.select_stops(candidates)
    return sorted(stops, key=attrgetter("meters_along_route"))
