"""Create the tables of sessions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "exchange_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("units_per_euro", sa.Numeric(precision=12, scale=6), nullable=False),
        sa.PrimaryKeyConstraint("currency", "valid_from", name=op.f("pk_exchange_rates")),
    )
    op.create_table(
        "operator_sessions",
        sa.Column("party_country_code", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("last_updated", sa.DateTime(timezone=True), nullable=False),
        sa.Column("document", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint(
            "party_country_code", "party_id", "external_id", name=op.f("pk_operator_sessions")
        ),
    )
    op.create_table(
        "saved_license_plates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("license_plate", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_license_plates_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_license_plates")),
        sa.UniqueConstraint(
            "user_id",
            "country_code",
            "license_plate",
            name=op.f("uq_saved_license_plates_user_id_country_code_license_plate"),
        ),
    )
    op.create_table(
        "mobility_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("origin", sa.String(40), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "start_request",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("phase", sa.String(40), nullable=False),
        sa.Column("failure_reason", sa.String(40), nullable=True),
        sa.Column("is_reopened", sa.Boolean(), nullable=False),
        sa.Column("command_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stop_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("connector_id", sa.Uuid(), nullable=True),
        sa.Column("evse_id", sa.Uuid(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("party_country_code", sa.Text(), nullable=True),
        sa.Column("party_id", sa.Text(), nullable=True),
        sa.Column("operator_session_id", sa.Text(), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("kwh", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("power_kw", sa.Double(), nullable=True),
        sa.Column("battery_percent", sa.Integer(), nullable=True),
        sa.Column("license_plate", sa.Text(), nullable=True),
        sa.Column("license_plate_country_code", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tariff_cents_per_kwh", sa.Integer(), nullable=True),
        sa.Column("tariff_cents_per_hour", sa.Integer(), nullable=True),
        sa.Column("operator_cost_cents", sa.BigInteger(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["connector_id"], ["connectors.id"], name=op.f("fk_mobility_sessions_connector_id")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_mobility_sessions_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_mobility_sessions_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_mobility_sessions_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mobility_sessions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mobility_sessions")),
        sa.UniqueConstraint("command_id", name=op.f("uq_mobility_sessions_command_id")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_mobility_sessions_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_mobility_sessions_phase_ended_at"),
        "mobility_sessions",
        ["phase", "ended_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mobility_sessions_user_id"),
        "mobility_sessions",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_mobility_sessions_user_id_created_at_id"),
        "mobility_sessions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_mobility_sessions_open_evse",
        "mobility_sessions",
        ["evse_id"],
        unique=True,
        postgresql_where=sa.text(
            "idempotency_key IS NOT NULL AND ended_at IS NULL AND NOT is_reopened"
        ),
    )
    op.create_index(
        "uq_mobility_sessions_open_user",
        "mobility_sessions",
        ["user_id", "type"],
        unique=True,
        postgresql_where=sa.text(
            "idempotency_key IS NOT NULL AND ended_at IS NULL AND NOT is_reopened"
        ),
    )
    op.create_index(
        "uq_mobility_sessions_operator_session",
        "mobility_sessions",
        ["party_country_code", "party_id", "operator_session_id"],
        unique=True,
    )
    op.create_table(
        "charge_detail_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("party_country_code", sa.Text(), nullable=False),
        sa.Column("party_id", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("credited_external_id", sa.Text(), nullable=True),
        sa.Column("document", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("units_per_euro", sa.Numeric(precision=12, scale=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_charge_detail_records_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["mobility_sessions.id"],
            name=op.f("fk_charge_detail_records_session_id"),
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_charge_detail_records_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_charge_detail_records_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_charge_detail_records")),
        sa.UniqueConstraint(
            "party_country_code", "party_id", "external_id", name="uq_charge_detail_records_key"
        ),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_charge_detail_records_transaction_id")),
    )
    op.create_index(
        op.f("ix_charge_detail_records_session_id"),
        "charge_detail_records",
        ["session_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charge_detail_records_user_id"),
        "charge_detail_records",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("transaction_id IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("charge_detail_records")
    op.drop_table("mobility_sessions")
    op.drop_table("saved_license_plates")
    op.drop_table("operator_sessions")
    op.drop_table("exchange_rates")
