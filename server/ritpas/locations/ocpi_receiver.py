"""The use cases of the OCPI Locations and Tariffs receiver interfaces."""

from dataclasses import dataclass
from functools import cached_property
from http import HTTPStatus
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import selectinload

from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, execute_without_orm
from ritpas.locations.models import Connector, Evse, Location, Tariff
from ritpas.locations.ocpi_ids import derive_connector_id, derive_evse_id, derive_location_id
from ritpas.locations.ocpi_schemas import (
    CHILD_FIELDS,
    OcpiConnector,
    OcpiEvse,
    OcpiLocation,
    OcpiTariff,
)
from ritpas.locations.ocpi_writer import Child, OcpiWriter
from ritpas.locations.storage import refresh_connector_summaries
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.ocpi_types import format_ocpi_timestamp

Document = dict[str, Any]
RemovableT = TypeVar("RemovableT", Evse, Connector, Tariff)

# This lock serializes the writes to one location, so that its summary reflects all of them.
LOCK_LOCATION = (
    select(Location.document)
    .where(Location.id == bindparam("location_id"))
    .with_for_update(key_share=True)
)
# The subquery takes the location's lock first. The child's own lock makes PostgreSQL return the
# version that the previous holder wrote, which is newer than the statement's snapshot.
LOCK_CHILD_BY_MODEL = {
    model: select(model.document)
    .where(model.id == bindparam("child_id"), ~model.is_removed, LOCK_LOCATION.exists())
    .with_for_update(key_share=True)
    for model in (Evse, Connector)
}


@dataclass(frozen=True)
class ObjectPath:
    """The URL segments that address a location, one of its EVSEs, or a connector of that EVSE."""

    country_code: str
    party_id: str
    ocpi_location_id: str
    evse_uid: str = ""
    ocpi_connector_id: str = ""

    @cached_property
    def location_id(self) -> UUID:
        return derive_location_id(self.country_code, self.party_id, self.ocpi_location_id)

    @cached_property
    def evse_id(self) -> UUID:
        return derive_evse_id(self.location_id, self.evse_uid)

    @cached_property
    def connector_id(self) -> UUID:
        return derive_connector_id(self.evse_id, self.ocpi_connector_id)

    def get_identifiers(self) -> dict[str, str]:
        """Return the fields of the addressed object that the URL determines."""
        if self.ocpi_connector_id:
            return {"id": self.ocpi_connector_id}
        if self.evse_uid:
            return {"uid": self.evse_uid}
        return {
            "country_code": self.country_code,
            "party_id": self.party_id,
            "id": self.ocpi_location_id,
        }


def build_not_found_error(model: type[Location | Evse | Connector | Tariff]) -> OcpiError:
    status_code = OcpiStatus.CLIENT_ERROR if model is Tariff else OcpiStatus.UNKNOWN_LOCATION
    return OcpiError(status_code, f"unknown {model.__name__}", HTTPStatus.NOT_FOUND)


def get_current_row(model: type[RemovableT], row_id: UUID) -> RemovableT:
    row = db.session.get(model, row_id)
    if row is None or row.is_removed:
        raise build_not_found_error(model)
    return row


def get_addressed_row(path: ObjectPath) -> Location | Evse | Connector:
    if path.ocpi_connector_id:
        return get_current_row(Connector, path.connector_id)
    if path.evse_uid:
        return get_current_row(Evse, path.evse_id)
    eager_children = selectinload(Location.evses).joinedload(Evse.connectors)
    location = db.session.get(Location, path.location_id, options=[eager_children])
    if location is None:
        raise build_not_found_error(Location)
    return location


def build_document(row: Location | Evse | Connector) -> Document:
    """Reassemble the OCPI object, and propagate the children's `last_updated` to it."""
    document = (row.document or {}) | {"last_updated": format_ocpi_timestamp(row.last_updated)}
    if isinstance(row, Connector):
        return document
    name, rows = ("connectors", row.connectors) if isinstance(row, Evse) else ("evses", row.evses)
    children = [build_document(child) for child in rows if not child.is_removed]
    last_updated = max(item["last_updated"] for item in [document, *children])
    return document | {name: children, "last_updated": last_updated}


def get_object(path: ObjectPath) -> Document:
    return build_document(get_addressed_row(path))


def lock_location(path: ObjectPath) -> Document:
    """Return the location's stored document."""
    parameters = {"location_id": path.location_id}
    document: Document | None = execute_without_orm(LOCK_LOCATION, parameters).scalar()
    if document is None:
        raise build_not_found_error(Location)
    return document


def lock_child(path: ObjectPath, model: type[Evse | Connector], child_id: UUID) -> Document:
    """Lock the location and its child in one statement, and return the child's stored document."""
    parameters = {"location_id": path.location_id, "child_id": child_id}
    statement = LOCK_CHILD_BY_MODEL[model]
    document: Document | None = execute_without_orm(statement, parameters).scalar()
    if document is None:
        # Only a new snapshot has a child that the previous lock holder inserted.
        document = execute_without_orm(statement, parameters).scalar()
    if document is None:
        raise build_not_found_error(model)
    return document


def lock_addressed_object(path: ObjectPath) -> Document:
    if path.ocpi_connector_id:
        return lock_child(path, Connector, path.connector_id)
    if path.evse_uid:
        return lock_child(path, Evse, path.evse_id)
    return lock_location(path)


def write_object(writer: OcpiWriter, path: ObjectPath, document: Document) -> None:
    if not path.evse_uid:
        writer.write_locations([OcpiLocation.model_validate(document)])
        return
    party = (path.country_code, path.party_id)
    if path.ocpi_connector_id:
        connector = OcpiConnector.model_validate(document)
        writer.write_connectors({path.connector_id: Child(path.evse_id, party, connector)})
    else:
        evse = OcpiEvse.model_validate(document)
        writer.write_evses({path.evse_id: Child(path.location_id, party, evse)})
    refresh_connector_summaries([path.location_id])


@atomic()
def put_object(operator_id: UUID, path: ObjectPath, document: Document) -> None:
    if path.ocpi_connector_id:
        lock_child(path, Evse, path.evse_id)
    elif path.evse_uid:
        lock_location(path)
    write_object(OcpiWriter(operator_id, get_current_time()), path, document)


@atomic()
def patch_object(operator_id: UUID, path: ObjectPath, changes: Document) -> None:
    document = lock_addressed_object(path) | changes
    # OCPI removes an EVSE by its status, so an empty list is a serializer's default.
    keeps_children = not any(changes.get(name) for name in CHILD_FIELDS)
    write_object(OcpiWriter(operator_id, get_current_time(), keeps_children), path, document)


def get_tariff(tariff_id: UUID) -> Document:
    return get_current_row(Tariff, tariff_id).document


def put_tariff(operator_id: UUID, document: Document) -> None:
    now = get_current_time()
    # The specification's example of this request omits `last_updated`.
    tariff = OcpiTariff.model_validate({"last_updated": format_ocpi_timestamp(now)} | document)
    OcpiWriter(operator_id, now).write_tariffs([tariff])


@atomic()
def delete_tariff(tariff_id: UUID) -> None:
    """Keep the row, so that a pull that started before the deletion cannot restore it."""
    tariff = get_current_row(Tariff, tariff_id)
    tariff.is_removed = True
    tariff.received_at = get_current_time()
