"""Create the tables of claims, repayments and statements."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "expense_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("correction_key", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("upload_digest", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status = 'draft' OR receipt_id IS NOT NULL",
            name=op.f("ck_expense_claims_receipt_required"),
        ),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_expense_claims_amount_positive")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_expense_claims_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expense_claims")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_expense_claims_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_expense_claims_status_created_at_id"),
        "expense_claims",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expense_claims_user_id_date_created_at_id"),
        "expense_claims",
        ["user_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "repayment_batches",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_repayment_batches")),
    )
    op.create_table(
        "repayments",
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("batch_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["batch_name"], ["repayment_batches.name"], name=op.f("fk_repayments_batch_name")
        ),
        sa.ForeignKeyConstraint(
            ["claim_id"], ["expense_claims.id"], name=op.f("fk_repayments_claim_id")
        ),
        sa.PrimaryKeyConstraint("claim_id", name=op.f("pk_repayments")),
    )
    op.create_index(op.f("ix_repayments_batch_name"), "repayments", ["batch_name"], unique=False)
    op.create_table(
        "statements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_statements_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statements")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_statements_token_hash")),
    )
    op.create_index(
        op.f("ix_statements_user_id_period"),
        "statements",
        ["user_id", "period"],
        unique=True,
        postgresql_where=sa.text("sent_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("statements")
    op.drop_table("repayments")
    op.drop_table("repayment_batches")
    op.drop_table("expense_claims")
