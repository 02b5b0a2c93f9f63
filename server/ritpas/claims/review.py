"""Approval and rejection, by the provider or by a company's admin."""

from uuid import UUID

from sqlalchemy import select

from ritpas.claims.errors import ClaimAmountChangedError, ClaimNotReviewableError
from ritpas.claims.models import ClaimStatus, ExpenseClaim
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, select_for_update
from ritpas.core.errors import NotFoundError
from ritpas.core.realtime import CacheTag, publish_invalidation
from ritpas.transactions.models import Transaction, TransactionStatus
from ritpas.transactions.service import save_transaction


@atomic()
def approve_claim(claim_id: UUID, reviewed_cents: int | None = None) -> ExpenseClaim:
    claim = lock_submitted_claim(claim_id)
    check_reviewed_amount(claim, reviewed_cents)
    record_decision(claim, ClaimStatus.APPROVED, TransactionStatus.SETTLED)
    return claim


@atomic()
def reject_claim(claim_id: UUID, reason: str) -> ExpenseClaim:
    """Release the claim's amount from the budget. The driver can correct and resubmit it."""
    claim = lock_submitted_claim(claim_id)
    claim.reject_reason = reason
    record_decision(claim, ClaimStatus.REJECTED, TransactionStatus.REVERSED)
    return claim


def lock_submitted_claim(claim_id: UUID) -> ExpenseClaim:
    claim = db.session.scalar(select_for_update(ExpenseClaim).filter_by(id=claim_id))
    if claim is None:
        raise NotFoundError(f"No claim has claim_id={claim_id}.")
    if claim.status != ClaimStatus.SUBMITTED:
        raise ClaimNotReviewableError(f"This claim is not awaiting review: status={claim.status}.")
    return claim


def check_reviewed_amount(claim: ExpenseClaim, reviewed_cents: int | None) -> None:
    """Another reviewer may have rejected the claim, and the driver corrected it, since the review.

    Without `reviewed_cents`, the reviewer may have seen any of the claim's submissions.
    """
    if reviewed_cents is None:
        submitted_amounts = select(Transaction.amount_cents).filter_by(claim_id=claim.id)
        reviewed_amounts = set(db.session.scalars(submitted_amounts))
    else:
        reviewed_amounts = {reviewed_cents}
    if reviewed_amounts - {claim.amount_cents}:
        raise ClaimAmountChangedError(
            f"This claim now has amount_cents={claim.amount_cents}. "
            "Review it again, and pass that amount with the approval."
        )


def record_decision(
    claim: ExpenseClaim, claim_status: ClaimStatus, transaction_status: TransactionStatus
) -> None:
    claim.status = claim_status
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
