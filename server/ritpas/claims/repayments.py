"""Hands each approved claim to the provider's payment run exactly once."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Row, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from ritpas.accounts.models import User
from ritpas.claims.models import ClaimStatus, ExpenseClaim, Repayment, RepaymentBatch
from ritpas.core.database import atomic, db


@atomic()
def create_repayment_batch(batch_name: str) -> bool:
    """Add the approved claims that are in no batch. If the batch exists, only return False."""
    insert_batch = insert(RepaymentBatch).values(name=batch_name).on_conflict_do_nothing()
    if db.session.scalar(insert_batch.returning(RepaymentBatch.name)) is None:
        return False

    unbatched_claims = (
        select(ExpenseClaim.id, literal(batch_name))
        .where(ExpenseClaim.status == ClaimStatus.APPROVED)
        .where(~exists().where(Repayment.claim_id == ExpenseClaim.id))
        # Concurrent batches insert in the same order, so they cannot deadlock.
        .order_by(ExpenseClaim.id)
    )
    insert_repayments = insert(Repayment).from_select(["claim_id", "batch_name"], unbatched_claims)
    db.session.execute(insert_repayments.on_conflict_do_nothing())
    return True


def list_batch_claims(batch_name: str) -> Sequence[ExpenseClaim]:
    return db.session.scalars(
        select(ExpenseClaim)
        .join(Repayment)
        .where(Repayment.batch_name == batch_name)
        .options(joinedload(ExpenseClaim.user).joinedload(User.company))
        .order_by(ExpenseClaim.user_id, ExpenseClaim.reviewed_at)
    ).all()


def list_batch_totals() -> Sequence[Row[str, datetime, int, int]]:
    """Return the (name, created_at, claim count, total cents) of each batch, oldest first."""
    return db.session.execute(
        select(
            RepaymentBatch.name,
            RepaymentBatch.created_at,
            func.count(ExpenseClaim.id),
            func.coalesce(func.sum(ExpenseClaim.amount_cents), 0),
        )
        .select_from(RepaymentBatch)
        .outerjoin(Repayment)
        .outerjoin(ExpenseClaim)
        .group_by(RepaymentBatch.name)
        .order_by(RepaymentBatch.created_at)
    ).all()
