"""Stores OCPI objects, one batch per level. An object older than the stored one is ignored."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import all_, any_, bindparam, tuple_, update

from ritpas.core.database import atomic, db
from ritpas.locations.models import Connector, Evse, Location, Tariff
from ritpas.locations.ocpi_ids import (
    derive_connector_id,
    derive_evse_id,
    derive_location_id,
    derive_tariff_id,
)
from ritpas.locations.ocpi_mapping import (
    build_connector_values,
    build_evse_values,
    build_location_values,
)
from ritpas.locations.ocpi_schemas import (
    OcpiConnector,
    OcpiEvse,
    OcpiLocation,
    OcpiObject,
    OcpiTariff,
)
from ritpas.locations.storage import ColumnValues, refresh_connector_summaries, upsert_rows

ChildT = TypeVar("ChildT", OcpiEvse, OcpiConnector)


class Child(NamedTuple, Generic[ChildT]):
    parent_id: UUID
    party: tuple[str, str]
    value: ChildT


def remove_omitted_children(
    model: type[Evse | Connector], parent_ids: set[UUID], listed_ids: list[UUID]
) -> None:
    """Hide the children that their parent no longer lists, unless they are newer than it."""
    if not parent_ids:
        return
    parent, foreign_key = (
        (Location, Evse.location_id) if model is Evse else (Evse, Connector.evse_id)
    )
    statement = (
        update(model)
        .where(
            foreign_key == parent.id,
            foreign_key == any_(bindparam("parent_ids", list(parent_ids))),
            model.id != all_(bindparam("listed_ids", listed_ids)),
            tuple_(model.last_updated, model.received_at)
            <= tuple_(parent.last_updated, parent.received_at),
        )
        .values(is_removed=True)
    )
    db.session.execute(statement, execution_options={"synchronize_session": False})


@dataclass(frozen=True)
class OcpiWriter:
    """With `keeps_children`, the objects' child lists are ignored, as for most PATCH requests."""

    operator_id: UUID
    received_at: datetime
    keeps_children: bool = False

    @atomic()
    def write_tariffs(self, tariffs: Sequence[OcpiTariff]) -> None:
        rows = [
            self._build_row(derive_tariff_id(*tariff.party, tariff.id), tariff)
            | {"operator_id": self.operator_id, "is_removed": False}
            for tariff in tariffs
        ]
        upsert_rows(Tariff, rows)

    @atomic()
    def write_locations(self, locations: Sequence[OcpiLocation]) -> None:
        # A page can hold two versions of a location; the newest is the last after sorting.
        location_by_id = {
            derive_location_id(*item.party, item.id): item
            for item in sorted(locations, key=OcpiLocation.get_latest_update)
        }
        rows = [
            self._build_row(location_id, location)
            | build_location_values(location)
            | {"operator_id": self.operator_id}
            for location_id, location in location_by_id.items()
        ]
        written_ids = upsert_rows(Location, rows)
        if not self.keeps_children:
            evses = {
                derive_evse_id(location_id, evse.uid): Child(location_id, location.party, evse)
                for location_id, location in location_by_id.items()
                if location_id in written_ids
                for evse in location.evses
            }
            remove_omitted_children(Evse, written_ids, list(evses))
            self.write_evses(evses)
        refresh_connector_summaries(written_ids)

    def write_evses(self, evses: Mapping[UUID, Child[OcpiEvse]]) -> None:
        """The caller locks the locations first, and refreshes their summaries afterwards."""
        rows = [
            self._build_row(evse_id, evse.value)
            | build_evse_values(evse.value)
            | {"location_id": evse.parent_id, "is_removed": False}
            for evse_id, evse in evses.items()
        ]
        written_ids = upsert_rows(Evse, rows)
        if not self.keeps_children:
            connectors = {
                derive_connector_id(evse_id, connector.id): Child(evse_id, evse.party, connector)
                for evse_id, evse in evses.items()
                if evse_id in written_ids
                for connector in evse.value.connectors
            }
            remove_omitted_children(Connector, written_ids, list(connectors))
            self.write_connectors(connectors)

    def write_connectors(self, connectors: Mapping[UUID, Child[OcpiConnector]]) -> None:
        """The caller has the same duties as for `write_evses`."""
        rows = [
            self._build_row(connector_id, connector.value)
            | build_connector_values(connector.value, connector.party)
            | {"evse_id": connector.parent_id, "is_removed": False}
            for connector_id, connector in connectors.items()
        ]
        upsert_rows(Connector, rows)

    def _build_row(self, row_id: UUID, value: OcpiObject) -> ColumnValues:
        return {
            "id": row_id,
            "document": value.document,
            "last_updated": value.get_latest_update(),
            "received_at": self.received_at,
        }
