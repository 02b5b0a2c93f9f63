"""Create the tables of cards and charge tokens."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "merchant_overrides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("terminal_id", sa.Text(), nullable=True),
        sa.Column("service", sa.String(40), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchant_overrides")),
        sa.UniqueConstraint(
            "merchant_id",
            "terminal_id",
            name=op.f("uq_merchant_overrides_merchant_id_terminal_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_card_id", sa.Text(), nullable=True),
        sa.Column("last4", sa.Text(), nullable=True),
        sa.Column("network", sa.String(40), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("wallet_added", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("last4 ~ '^[0-9]{4}$'", name=op.f("ck_cards_last4_has_four_digits")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cards_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("issuer_card_id", name=op.f("uq_cards_issuer_card_id")),
        sa.UniqueConstraint("user_id", name=op.f("uq_cards_user_id")),
    )
    op.create_table(
        "charge_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("contract_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("app_token_uid", sa.Text(), nullable=False),
        sa.Column("is_prompt_shown", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_charge_accounts_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_charge_accounts")),
        sa.UniqueConstraint("app_token_uid", name=op.f("uq_charge_accounts_app_token_uid")),
        sa.UniqueConstraint("contract_number", name=op.f("uq_charge_accounts_contract_number")),
    )
    op.create_table(
        "charge_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(40), nullable=False),
        sa.Column("replaced_token_id", sa.Uuid(), nullable=True),
        sa.Column("uid", sa.Text(), nullable=True),
        sa.Column("printed_number", sa.Text(), nullable=True),
        sa.Column("address_kind", sa.String(40), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.String(40), nullable=True),
        sa.Column("incident_date", sa.Date(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["replaced_token_id"],
            ["charge_tokens.id"],
            name=op.f("fk_charge_tokens_replaced_token_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["charge_accounts.user_id"], name=op.f("fk_charge_tokens_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_charge_tokens")),
        sa.UniqueConstraint("printed_number", name=op.f("uq_charge_tokens_printed_number")),
        sa.UniqueConstraint("uid", name=op.f("uq_charge_tokens_uid")),
    )
    op.create_index(op.f("ix_charge_tokens_user_id"), "charge_tokens", ["user_id"], unique=False)
    op.create_index(
        "uq_charge_tokens_current",
        "charge_tokens",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("reported_at IS NULL"),
    )
    op.create_table(
        "issuer_messages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_card_id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("authorization_id", sa.Text(), nullable=True),
        sa.Column("request_id", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("terminal_id", sa.Text(), nullable=True),
        sa.Column("mcc", sa.Text(), nullable=False),
        sa.Column("merchant_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("service", sa.String(40), nullable=True),
        sa.Column("vat_cents", sa.Integer(), nullable=True),
        sa.Column("litres", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("kwh", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("fuel_type", sa.Text(), nullable=True),
        sa.Column("approved_amount_cents", sa.Integer(), nullable=False),
        sa.Column("decline_reason", sa.String(40), nullable=True),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_issuer_messages_card_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_issuer_messages")),
    )
    op.create_index(
        op.f("ix_issuer_messages_issuer_card_id"),
        "issuer_messages",
        ["issuer_card_id"],
        unique=False,
        postgresql_where=sa.text("card_id IS NULL"),
    )
    op.create_index(
        op.f("ix_issuer_messages_payment_id"), "issuer_messages", ["payment_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("issuer_messages")
    op.drop_table("charge_tokens")
    op.drop_table("charge_accounts")
    op.drop_table("cards")
    op.drop_table("merchant_overrides")
