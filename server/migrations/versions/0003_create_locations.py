"""Create the tables of locations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

CREATE_CELL_CHANGE_TRIGGER = """
CREATE FUNCTION record_cell_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO location_cell_changes
        (sign, serial_number, grid_x, grid_y, filter_mask, country_code)
    SELECT * FROM (
        VALUES
            (-1, OLD.serial_number, OLD.grid_x, OLD.grid_y, OLD.filter_mask, OLD.country_code),
            (1, NEW.serial_number, NEW.grid_x, NEW.grid_y, NEW.filter_mask, NEW.country_code)
    ) AS changes (sign, serial_number, grid_x, grid_y, filter_mask, country_code)
    WHERE filter_mask <> 0;
    RETURN NULL;
END
$$;

CREATE TRIGGER record_cell_changes_on_insert AFTER INSERT ON locations
FOR EACH ROW WHEN (NEW.filter_mask <> 0)
EXECUTE FUNCTION record_cell_changes();

CREATE TRIGGER record_cell_changes_on_update AFTER UPDATE ON locations
FOR EACH ROW WHEN (
    (OLD.grid_x, OLD.grid_y, OLD.filter_mask, OLD.country_code)
    <> (NEW.grid_x, NEW.grid_y, NEW.filter_mask, NEW.country_code)
)
EXECUTE FUNCTION record_cell_changes();
"""


def upgrade() -> None:
    op.create_table(
        "location_cell_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sign", sa.Integer(), nullable=False),
        sa.Column("serial_number", sa.BigInteger(), nullable=False),
        sa.Column("grid_x", sa.Integer(), nullable=False),
        sa.Column("grid_y", sa.Integer(), nullable=False),
        sa.Column("filter_mask", sa.BigInteger(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_cell_changes")),
    )
    op.create_table(
        "location_cells",
        sa.Column("level", sa.SmallInteger(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("filter_mask", sa.BigInteger(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("location_count", sa.Integer(), nullable=False),
        sa.Column("grid_x_sum", sa.BigInteger(), nullable=False),
        sa.Column("grid_y_sum", sa.BigInteger(), nullable=False),
        sa.Column("serial_number_sum", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "level", "x", "y", "filter_mask", "country_code", name=op.f("pk_location_cells")
        ),
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("vat_percent", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column("inbound_token_hash", sa.Text(), nullable=True),
        sa.Column("pending_token_hash", sa.Text(), nullable=True),
        sa.Column("encrypted_outbound_token", sa.Text(), nullable=True),
        sa.Column("is_token_base64_encoded", sa.Boolean(), nullable=False),
        sa.Column("endpoints", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("inbound_token_hash", name=op.f("uq_operators_inbound_token_hash")),
        sa.UniqueConstraint("name", name=op.f("uq_operators_name")),
        sa.UniqueConstraint("pending_token_hash", name=op.f("uq_operators_pending_token_hash")),
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("serial_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column(
            "grid_x",
            sa.Integer(),
            sa.Computed("floor((lon / 360 + 0.5) * 1073741824)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "grid_y",
            sa.Integer(),
            sa.Computed(
                "floor((asinh(tan(radians(lat))) / (2 * pi()) + 0.5) * 1073741824)", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("filter_mask", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("network", sa.String(40), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "schedule", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("import_source", sa.Text(), nullable=True),
        sa.Column(
            "cents_per_litre_by_fuel",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("wash_type", sa.String(40), nullable=True),
        sa.Column("tariff_cents_per_hour", sa.Integer(), nullable=True),
        sa.Column("zone_code", sa.Text(), nullable=True),
        sa.Column(
            "boundary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("zone_radius_degrees", sa.Double(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("party_country_code", sa.Text(), nullable=True),
        sa.Column("party_id", sa.Text(), nullable=True),
        sa.Column("operator_name", sa.Text(), nullable=True),
        sa.Column("is_published", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("is_slow_charger", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "connector_summaries",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column("document", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("last_updated", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_locations_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
        sa.UniqueConstraint("serial_number", name=op.f("uq_locations_serial_number")),
    )
    op.create_index(
        "ix_locations_grid_point",
        "locations",
        [sa.literal_column("point(grid_x::double precision, grid_y::double precision)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_locations_sparse_grid_point",
        "locations",
        [sa.literal_column("point(grid_x::double precision, grid_y::double precision)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("NOT is_slow_charger"),
    )
    op.create_index(
        "ix_locations_zone_circle",
        "locations",
        [sa.literal_column("circle(point(lon, lat), zone_radius_degrees)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("zone_radius_degrees IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_locations_zone_code"),
        "locations",
        ["zone_code"],
        unique=False,
        postgresql_where=sa.text("zone_code IS NOT NULL"),
    )
    op.create_table(
        "operator_parties",
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Text(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_operator_parties_operator_id")
        ),
        sa.PrimaryKeyConstraint("country_code", "party_id", name=op.f("pk_operator_parties")),
    )
    op.create_index(
        op.f("ix_operator_parties_operator_id"), "operator_parties", ["operator_id"], unique=False
    )
    op.create_table(
        "operator_pull_cursors",
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("module", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_operator_pull_cursors_operator_id")
        ),
        sa.PrimaryKeyConstraint("operator_id", "module", name=op.f("pk_operator_pull_cursors")),
    )
    op.create_table(
        "tariffs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("document", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_updated", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_tariffs_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tariffs")),
    )
    op.create_table(
        "evses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Text(), nullable=False),
        sa.Column("printed_number", sa.Text(), nullable=True),
        sa.Column("status", sa.String(40), nullable=True),
        sa.Column("can_start_remotely", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("document", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_updated", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_evses_location_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_evses")),
    )
    op.create_index(op.f("ix_evses_location_id"), "evses", ["location_id"], unique=False)
    op.create_table(
        "connectors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("evse_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("kw", sa.Double(), nullable=True),
        sa.Column("amperage", sa.Double(), nullable=True),
        sa.Column("filter_mask", sa.BigInteger(), nullable=False),
        sa.Column("tariff_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("document", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_updated", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["evse_id"], ["evses.id"], name=op.f("fk_connectors_evse_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connectors")),
    )
    op.create_index(op.f("ix_connectors_evse_id"), "connectors", ["evse_id"], unique=False)
    op.execute(CREATE_CELL_CHANGE_TRIGGER)


def downgrade() -> None:
    op.drop_table("connectors")
    op.drop_table("evses")
    op.drop_table("tariffs")
    op.drop_table("operator_pull_cursors")
    op.drop_table("operator_parties")
    op.drop_table("locations")
    op.drop_table("operators")
    op.drop_table("location_cells")
    op.drop_table("location_cell_changes")
    op.execute("DROP FUNCTION record_cell_changes")
