"""Streams a GeoJSON FeatureCollection into the locations table, in one transaction."""

import codecs
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from functools import partial
from typing import Any, BinaryIO, NamedTuple
from uuid import UUID

import ijson
from pydantic import ValidationError
from sqlalchemy import all_, bindparam, func, select, tuple_, update

from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.locations.enums import LocationType
from ritpas.locations.import_mapping import InvalidFeatureError, build_feature_values
from ritpas.locations.import_schemas import Feature, FeatureIdentity, flatten_feature
from ritpas.locations.models import Location
from ritpas.locations.storage import ColumnValues, derive_id, upsert_rows
from ritpas.operators.ocpi_types import describe_validation_error

BATCH_SIZE = 1000
CHUNK_BYTES = 64 * 1024
# Sources list a location twice with another spelling of these. The first feature is kept.
DESCRIPTIVE_FIELDS = {"name", "address", "postal_code", "city"}
# At least 1.3 km in the Netherlands.
MAX_ADDRESS_SPAN_DEGREES = 0.02


class InvalidFileError(Exception):
    """The import was rolled back."""


class Rejection(NamedTuple):
    feature_number: int
    feature_id: str | None
    reason: str


@dataclass
class ImportResult:
    feature_count: int = 0
    imported_count: int = 0
    duplicate_count: int = 0
    rejected_count: int = 0
    removed_count: int = 0
    types: set[LocationType] = field(default_factory=set)


def iterate_features(file: BinaryIO) -> Iterator[Any]:
    utf8_file = codecs.EncodedFile(file, "utf-8", file_encoding="utf-8-sig")
    # Given the wrapper itself, ijson would call `readinto`, which bypasses the decoding.
    chunks = iter(partial(utf8_file.read, CHUNK_BYTES), b"")
    yield from ijson.items(ijson.from_iter(chunks), "features.item")


def clear_office_addresses(source: str) -> None:
    """Distant locations with one house number and postal code have their operator's address."""
    columns = (Location.import_source, Location.address, Location.postal_code)
    span_degrees = func.greatest(
        func.max(Location.lat) - func.min(Location.lat),
        func.max(Location.lon) - func.min(Location.lon),
    )
    office_addresses = (
        select(*columns)
        .where(Location.import_source == source, Location.filter_mask != 0)
        .where(Location.address.regexp_match(r" \d"))
        .group_by(*columns)
        .having(span_degrees > MAX_ADDRESS_SPAN_DEGREES)
    )
    db.session.execute(
        update(Location)
        .where(tuple_(*columns).in_(office_addresses))
        .values(address=None, postal_code=None, city=None),
        execution_options={"synchronize_session": False},
    )


class LocationImporter:
    """Imports one file. A location is identified by `source`, its type and its feature ID."""

    def __init__(
        self,
        source: str,
        report_rejection: Callable[[Rejection], None],
        report_progress: Callable[[ImportResult], None],
    ) -> None:
        self._source = source.strip().lower()
        self._report_rejection = report_rejection
        self._report_progress = report_progress
        self._started_at = get_current_time()
        self._result = ImportResult()
        self._pending_rows: list[ColumnValues] = []
        self._content_hash_by_id: dict[UUID, int] = {}
        self._rejected_feature_ids: set[str | None] = set()

    @atomic()
    def import_file(self, file: BinaryIO, *, prunes: bool) -> ImportResult:
        try:
            for document in iterate_features(file):
                self._read_feature(document)
                if len(self._pending_rows) == BATCH_SIZE:
                    self._write_pending_rows()
                    self._report_progress(self._result)
        except (ijson.JSONError, UnicodeDecodeError) as error:
            position = f"after feature {self._result.feature_count}"
            reason = str(error).partition("\n")[0]
            raise InvalidFileError(f"the file is not UTF-8 JSON {position}: {reason}") from error
        if self._result.feature_count == 0:
            raise InvalidFileError("the file is not a GeoJSON FeatureCollection with features")
        if self._result.imported_count == 0:
            raise InvalidFileError("every feature was rejected")
        self._write_pending_rows()
        if prunes:
            self._hide_absent_locations()
        clear_office_addresses(self._source)
        return self._result

    def _read_feature(self, document: Any) -> None:
        self._result.feature_count += 1
        values = flatten_feature(document)
        feature_id = None
        try:
            feature_id = FeatureIdentity.model_validate(values).id
            self._add_feature(Feature.model_validate(values))
        except ValidationError as error:
            self._reject_feature(feature_id, describe_validation_error(error))
        except InvalidFeatureError as error:
            self._reject_feature(feature_id, str(error))

    def _add_feature(self, feature: Feature) -> None:
        values = build_feature_values(feature)
        location_id = self._derive_location_id(feature.type, feature.id)
        content_hash = hash(feature.model_dump_json(exclude=DESCRIPTIVE_FIELDS))
        if location_id in self._content_hash_by_id:
            if self._content_hash_by_id[location_id] != content_hash:
                raise InvalidFeatureError("id: an earlier feature has this ID and other values")
            self._result.duplicate_count += 1
            return
        self._content_hash_by_id[location_id] = content_hash
        self._pending_rows.append(values | {"id": location_id})
        self._result.imported_count += 1
        self._result.types.add(feature.type)

    def _reject_feature(self, feature_id: str | None, reason: str) -> None:
        self._result.rejected_count += 1
        self._rejected_feature_ids.add(feature_id)
        self._report_rejection(Rejection(self._result.feature_count, feature_id, reason))

    def _write_pending_rows(self) -> None:
        shared_values = {
            "import_source": self._source,
            "last_updated": self._started_at,
            "received_at": self._started_at,
        }
        upsert_rows(Location, [row | shared_values for row in self._pending_rows])
        self._pending_rows.clear()

    def _hide_absent_locations(self) -> None:
        """A rejected feature is still in the source, so its location keeps its previous values."""
        if None in self._rejected_feature_ids:
            raise InvalidFileError("pruning needs a valid id on every feature")
        rejected_ids = [
            self._derive_location_id(location_type, feature_id)
            for feature_id in filter(None, self._rejected_feature_ids)
            for location_type in self._result.types
        ]
        statement = (
            update(Location)
            .where(
                Location.import_source == self._source,
                Location.type.in_(self._result.types),
                Location.received_at < self._started_at,
                Location.filter_mask != 0,
                Location.id != all_(bindparam("rejected_ids", rejected_ids)),
            )
            .values(filter_mask=0)
            .returning(Location.id)
        )
        self._result.removed_count = len(db.session.scalars(statement).all())

    def _derive_location_id(self, location_type: LocationType, feature_id: str) -> UUID:
        return derive_id("import", self._source, location_type, feature_id)
