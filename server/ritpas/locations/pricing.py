"""Loads tariffs, and selects the one that applies to a connector."""

from collections.abc import Collection, Iterable
from functools import cache, lru_cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Text, any_, bindparam, cast, select

from ritpas.core.clock import get_current_time
from ritpas.core.database import db
from ritpas.locations.models import Connector, Tariff
from ritpas.locations.ocpi_schemas import OcpiTariff
from ritpas.locations.schemas import Price
from ritpas.locations.tariff_evaluation import ConnectorTariff, Pricing
from ritpas.operators.models import Operator

PARSED_TARIFF_CACHE_SIZE = 512

SELECT_TARIFFS = (
    select(cast(Tariff.id, Text), cast(Tariff.document, Text), Operator.vat_percent)
    .join_from(Tariff, Operator)
    .where(Tariff.id == any_(bindparam("tariff_ids")), ~Tariff.is_removed)
)


@lru_cache(maxsize=PARSED_TARIFF_CACHE_SIZE)
def parse_tariff(document_json: str) -> OcpiTariff:
    return OcpiTariff.model_validate_json(document_json)


class TariffLookup:
    """Those of `tariff_ids` that are valid now, loaded with one query."""

    def __init__(self, tariff_ids: Collection[str]) -> None:
        self._now = now = get_current_time()
        self._tariff_and_vat_by_id = {}
        parameters = {"tariff_ids": [UUID(tariff_id) for tariff_id in tariff_ids]}
        rows = db.session.execute(SELECT_TARIFFS, parameters).all() if tariff_ids else []
        for tariff_id, document_json, vat_percent in rows:
            tariff = parse_tariff(document_json)
            if (tariff.start_date_time or now) <= now <= (tariff.end_date_time or now):
                self._tariff_and_vat_by_id[tariff_id] = (tariff, vat_percent)
        # The markers of one reply share a few combinations of tariff and power.
        self.find_energy_price = cache(self._compute_energy_price)

    def find_tariff(
        self, tariff_ids: Iterable[str], time_zone: str, kw: float | None, amperage: float | None
    ) -> ConnectorTariff | None:
        """Prefer a REGULAR tariff to one for ad hoc payment or for a charging preference."""
        candidates = list(filter(None, map(self._tariff_and_vat_by_id.get, tariff_ids)))
        if not candidates:
            return None
        tariff, vat_percent = min(candidates, key=lambda candidate: candidate[0].type != "REGULAR")
        local_time = self._now.astimezone(ZoneInfo(time_zone))
        return ConnectorTariff(tariff, vat_percent, local_time, kw, amperage)

    def _compute_energy_price(
        self, tariff_ids: tuple[str, ...], time_zone: str, kw: float | None, amperage: float | None
    ) -> Price | None:
        match = self.find_tariff(tariff_ids, time_zone, kw, amperage)
        if match is None or (cents := match.get_cents_per_kwh()) is None:
            return None
        return Price(cents=cents, currency=match.tariff.currency, unit="kwh")

    def get_pricing(self, connector: Connector) -> Pricing:
        time_zone = connector.evse.location.time_zone
        tariff_ids = map(str, connector.tariff_ids)
        tariff = self.find_tariff(tariff_ids, time_zone, connector.kw, connector.amperage)
        return tariff.get_pricing() if tariff else Pricing()


def load_connector_tariffs(connectors: Iterable[Connector]) -> TariffLookup:
    return TariffLookup({str(item) for connector in connectors for item in connector.tariff_ids})


def get_connector_pricing(connector: Connector) -> Pricing:
    return load_connector_tariffs([connector]).get_pricing(connector)
