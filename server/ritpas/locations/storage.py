"""Set-based writes that pushes, pulls and imports share. Call them inside `atomic`."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from functools import cache
from operator import itemgetter
from typing import Any
from uuid import UUID, uuid5

from pydantic_core import to_json
from sqlalchemy import Executable, Text, bindparam, cast, func, literal_column, select, text, tuple_
from sqlalchemy.dialects.postgresql import JSONB, insert

from ritpas.core.database import Base, execute_without_orm
from ritpas.locations.filters import ANY_STATUS_MASK, FAST_CHARGER_MASK

ID_NAMESPACE = UUID("6f1d0c1e-5b0a-4c59-9a53-7d2f8e41b7c3")
# A version that is dated in the future stops blocking updates this long after it arrived.
FUTURE_VERSION_TIMEOUT = timedelta(minutes=15)

ColumnValues = dict[str, Any]

REFRESH_CONNECTOR_SUMMARIES = text("""
    UPDATE locations
    SET (filter_mask, is_slow_charger, connector_summaries) = (
        SELECT
            CASE WHEN locations.is_published THEN coalesce(bit_or(filter_mask), 0) ELSE 0 END,
            coalesce(bit_or(filter_mask), 0) & :fast_charger_mask = 0,
            coalesce(jsonb_agg(summary), '[]')
        FROM (
            SELECT
                evses.uid AS evse_uid,
                evses.status = 'available' AS is_available,
                CASE evses.status
                    WHEN 'available' THEN connectors.filter_mask
                    ELSE connectors.filter_mask & :any_status_mask
                END AS filter_mask,
                connectors.kw,
                connectors.amperage,
                connectors.tariff_ids
            -- OFFSET 0 keeps this an index scan per EVSE. A plain join reads all connectors per
            -- location while the tables have no statistics, as during the first pull.
            FROM evses,
                LATERAL (SELECT * FROM connectors WHERE evse_id = evses.id OFFSET 0) AS connectors
            WHERE evses.location_id = locations.id
                AND evses.status IS NOT NULL
                AND NOT evses.is_removed
                AND NOT connectors.is_removed
        ) AS summary
    )
    -- The subquery hides the array's length, so that PostgreSQL does not plan each push anew.
    WHERE id = ANY(CAST((SELECT :location_ids) AS uuid[]))
""").bindparams(fast_charger_mask=FAST_CHARGER_MASK, any_status_mask=ANY_STATUS_MASK)


def derive_id(*key_parts: str, parent_id: UUID = ID_NAMESPACE) -> UUID:
    """Map a source's case-insensitive key to a primary key, so that a write needs no lookup."""
    return uuid5(parent_id, "\0".join(key_parts).upper())


@cache
def build_upsert_statement(table_name: str, column_names: tuple[str, ...]) -> Executable:
    table = Base.metadata.tables[table_name]
    records = func.jsonb_populate_recordset(
        literal_column(f"NULL::{table_name}"), cast(bindparam("rows", type_=Text), JSONB)
    ).table_valued(*column_names)
    statement = insert(table).from_select(column_names, select(records), include_defaults=False)
    old, new = table.c, statement.excluded
    is_newer = tuple_(new.last_updated, new.received_at) >= tuple_(
        old.last_updated, old.received_at
    )
    has_invalid_version = (old.last_updated > new.received_at) & (
        old.received_at < new.received_at - FUTURE_VERSION_TIMEOUT
    )
    return statement.on_conflict_do_update(
        index_elements=[old.id],
        set_={name: new[name] for name in column_names if name != "id"},
        where=is_newer | has_invalid_version,
    ).returning(old.id)


def upsert_rows(model: type[Base], rows: Sequence[ColumnValues]) -> set[UUID]:
    """Write the rows that are not older than the stored version, and return their IDs.

    All rows have the same keys. Every existing row is locked, in ID order to prevent deadlocks.
    """
    if not rows:
        return set()
    row_by_id = {row["id"]: row for row in sorted(rows, key=itemgetter("last_updated"))}
    sorted_rows = [row_by_id[row_id] for row_id in sorted(row_by_id)]
    statement = build_upsert_statement(model.__tablename__, tuple(rows[0]))
    parameters = {"rows": to_json(sorted_rows, inf_nan_mode="null").decode()}
    return set(execute_without_orm(statement, parameters).scalars())


def refresh_connector_summaries(location_ids: Collection[UUID]) -> None:
    """Derive the locations' map columns from their connectors. The caller holds the row locks."""
    execute_without_orm(REFRESH_CONNECTOR_SUMMARIES, {"location_ids": list(location_ids)})
