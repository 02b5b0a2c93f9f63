"""Approval and rejection, by the provider or by a company's admin."""

from uuid import UUID

from ritpas.claims.errors import ClaimNotReviewableError
from ritpas.claims.models import ClaimStatus, ExpenseClaim
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, select_for_update
from ritpas.core.errors import NotFoundError
from ritpas.core.realtime import CacheTag, publish_invalidation
from ritpas.transactions.models import Transaction, TransactionStatus
from ritpas.transactions.service import save_transaction


def approve_claim(claim_id: UUID) -> ExpenseClaim:
    return record_decision(claim_id, ClaimStatus.APPROVED, TransactionStatus.SETTLED)


def reject_claim(claim_id: UUID, reason: str) -> ExpenseClaim:
    """Release the claim's amount from the budget. The driver can correct and resubmit it."""
    return record_decision(claim_id, ClaimStatus.REJECTED, TransactionStatus.REVERSED, reason)


@atomic()
def record_decision(
    claim_id: UUID,
    claim_status: ClaimStatus,
    transaction_status: TransactionStatus,
    reject_reason: str | None = None,
) -> ExpenseClaim:
    claim = db.session.scalar(select_for_update(ExpenseClaim).filter_by(id=claim_id))
    if claim is None:
        raise NotFoundError(f"No claim has claim_id={claim_id}.")
    if claim.status != ClaimStatus.SUBMITTED:
        raise ClaimNotReviewableError(f"This claim is not awaiting review: status={claim.status}.")
    claim.status = claim_status
    claim.reject_reason = reject_reason
    claim.reviewed_at = get_current_time()

    # Each submission has its own transaction; those of rejected submissions are reversed.
    transaction = db.session.scalars(
        select_for_update(Transaction).filter_by(
            claim_id=claim.id, status=TransactionStatus.PENDING
        )
    ).one()
    transaction.status = transaction_status
    save_transaction(transaction)
    publish_invalidation(claim.user_id, CacheTag.CLAIMS)
    return claim
