"""Upkeep of the precomputed grid cells. At `level`, the grid has 2**level cells per side."""

from sqlalchemy import func, select, text

from ritpas.core.database import atomic, db
from ritpas.locations.geometry import GRID_LEVEL

MIN_CELL_LEVEL = 2
MAX_PRECOMPUTED_LEVEL = 17

# Yields the changes as cells of GRID_LEVEL, so that every level is derived in the same way.
TAKE_CHANGES_SQL = f"""
    level_{GRID_LEVEL} AS (
        DELETE FROM location_cell_changes
        RETURNING
            grid_x AS x, grid_y AS y, filter_mask, country_code,
            sign AS location_count,
            sign * grid_x::bigint AS grid_x_sum,
            sign * grid_y::bigint AS grid_y_sum,
            sign * serial_number AS serial_number_sum
    )
"""
AGGREGATE_LEVEL_SQL = """
    level_{level} AS (
        SELECT
            {level} AS level, x >> {shift} AS x, y >> {shift} AS y, filter_mask, country_code,
            sum(location_count)::integer AS location_count,
            sum(grid_x_sum)::bigint AS grid_x_sum,
            sum(grid_y_sum)::bigint AS grid_y_sum,
            sum(serial_number_sum)::bigint AS serial_number_sum
        FROM level_{child_level}
        GROUP BY 2, 3, 4, 5
        ORDER BY 2, 3
    )
"""
MERGE_CELLS_SQL = """
    MERGE INTO location_cells AS cell
    USING ({deltas}) AS delta
    ON (cell.level, cell.x, cell.y, cell.filter_mask, cell.country_code)
        = (delta.level, delta.x, delta.y, delta.filter_mask, delta.country_code)
    WHEN MATCHED AND cell.location_count + delta.location_count = 0 THEN DELETE
    WHEN MATCHED THEN UPDATE SET
        location_count = cell.location_count + delta.location_count,
        grid_x_sum = cell.grid_x_sum + delta.grid_x_sum,
        grid_y_sum = cell.grid_y_sum + delta.grid_y_sum,
        serial_number_sum = cell.serial_number_sum + delta.serial_number_sum
    WHEN NOT MATCHED AND delta.location_count <> 0 THEN INSERT VALUES (delta.*)
"""


def build_apply_changes_sql() -> str:
    """Aggregate each level from the next finer one, and add all levels to the stored cells."""
    levels = range(MAX_PRECOMPUTED_LEVEL, MIN_CELL_LEVEL - 1, -1)
    aggregations = ",".join(
        AGGREGATE_LEVEL_SQL.format(level=level, child_level=child_level, shift=child_level - level)
        for level, child_level in zip(levels, [GRID_LEVEL, *levels], strict=False)
    )
    deltas = " UNION ALL ".join(f"TABLE level_{level}" for level in levels)
    return f"WITH {TAKE_CHANGES_SQL}, {aggregations} {MERGE_CELLS_SQL.format(deltas=deltas)}"


@atomic()
def apply_cell_changes() -> None:
    # MERGE fails on a concurrent insert of the same cell, so the lock serializes writers.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("location_cells"))))
    db.session.execute(text(build_apply_changes_sql()))
