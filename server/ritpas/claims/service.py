"""Submitting a claim takes two requests, its fields and its receipt. Either can be repeated.

Every change holds the user's row lock, which serializes concurrent repeats.
"""

import hashlib
from datetime import date, timedelta
from uuid import UUID

from ritpas.accounts.models import User
from ritpas.accounts.service import lock_active_user
from ritpas.budgets.service import check_spending_allowed
from ritpas.claims.errors import (
    ClaimAlreadySubmittedError,
    ClaimDateInFutureError,
    ClaimDateTooOldError,
)
from ritpas.claims.models import ClaimStatus, ExpenseClaim
from ritpas.claims.queries import get_own_claim
from ritpas.claims.receipts import delete_receipt, store_receipt
from ritpas.claims.schemas import ClaimFields, CorrectClaimRequest, CreateClaimRequest
from ritpas.claims.tasks import delete_unused_receipt
from ritpas.core.clock import get_business_date, get_current_time
from ritpas.core.database import atomic, db, lock_row, release_connection, select_for_update
from ritpas.core.errors import ApiError, IdempotencyKeyReusedError
from ritpas.core.realtime import CacheTag, publish_invalidation
from ritpas.policies.models import Service
from ritpas.transactions.models import Transaction, TransactionSource, TransactionStatus
from ritpas.transactions.service import save_transaction

MAX_CLAIM_AGE = timedelta(days=90)


def check_claim_allowed(user: User, claim_date: date) -> None:
    today = get_business_date(get_current_time())
    if claim_date > today:
        raise ClaimDateInFutureError(field_errors={"date": f"must not be after {today}"})
    if claim_date < (min_date := today - MAX_CLAIM_AGE):
        raise ClaimDateTooOldError(field_errors={"date": f"must not be before {min_date}"})
    check_spending_allowed(user, Service.EXPENSE, None)


def has_fields(claim: ExpenseClaim, fields: ClaimFields) -> bool:
    return all(getattr(claim, name) == getattr(fields, name) for name in ClaimFields.model_fields)


def set_fields(claim: ExpenseClaim, fields: ClaimFields) -> None:
    for name in ClaimFields.model_fields:
        setattr(claim, name, getattr(fields, name))


@atomic()
def create_claim(user: User, request: CreateClaimRequest) -> ExpenseClaim:
    """A repeated key returns the first claim, with the new values if it is still a draft."""
    lock_active_user(user)
    identity = {"user_id": user.id, "idempotency_key": request.idempotency_key}
    claim = db.session.scalar(select_for_update(ExpenseClaim).filter_by(**identity))
    if claim is not None and claim.status != ClaimStatus.DRAFT:
        if not has_fields(claim, request):
            raise IdempotencyKeyReusedError
        return claim

    check_claim_allowed(user, request.date)
    claim = claim or ExpenseClaim(**identity)
    set_fields(claim, request)
    db.session.add(claim)
    return claim


@atomic()
def correct_claim(user: User, claim_id: UUID, request: CorrectClaimRequest) -> ExpenseClaim:
    """Change a draft or rejected claim. It keeps its status until a receipt is uploaded."""
    lock_active_user(user)
    claim = get_own_claim(user, claim_id)
    lock_row(claim)
    key = request.idempotency_key
    if key is not None and key == claim.correction_key and has_fields(claim, request):
        return claim
    if not claim.is_editable:
        raise ClaimAlreadySubmittedError

    check_claim_allowed(user, request.date)
    set_fields(claim, request)
    claim.correction_key = key
    claim.upload_digest = None
    return claim


def upload_receipt(user: User, claim_id: UUID, upload: bytes) -> ExpenseClaim:
    """Store the receipt and submit the claim. Repeating the last upload changes nothing."""
    claim = get_own_claim(user, claim_id)
    release_connection()
    # The files are written before the commit, so a submitted claim always has them.
    receipt_id = store_receipt(upload)
    try:
        submit_claim(user, claim, receipt_id, hashlib.sha256(upload).hexdigest())
    except ApiError:
        # After any other exception the commit may have succeeded, so the files stay.
        delete_receipt(receipt_id)
        raise
    return claim


@atomic()
def submit_claim(user: User, claim: ExpenseClaim, receipt_id: UUID, upload_digest: str) -> None:
    lock_active_user(user)
    lock_row(claim)
    if upload_digest == claim.upload_digest:
        delete_unused_receipt.enqueue(receipt_id)
        return
    if not claim.is_editable:
        raise ClaimAlreadySubmittedError
    check_claim_allowed(user, claim.date)

    if claim.receipt_id is not None:
        delete_unused_receipt.enqueue(claim.receipt_id)
    claim.receipt_id = receipt_id
    claim.upload_digest = upload_digest
    claim.status = ClaimStatus.SUBMITTED
    claim.submitted_at = get_current_time()
    claim.reviewed_at = None
    claim.reject_reason = None
    save_transaction(
        Transaction(
            user_id=user.id,
            service=Service.EXPENSE,
            source=TransactionSource.EXPENSE,
            status=TransactionStatus.PENDING,
            amount_cents=claim.amount_cents,
            occurred_at=claim.submitted_at,
            claim_id=claim.id,
            claim_category=claim.category,
        )
    )
    publish_invalidation(user.id, CacheTag.CLAIMS)


@atomic()
def erase_personal_data(user: User) -> None:
    """Delete the notes, and the claims that are not financial records."""
    for claim in db.session.scalars(select_for_update(ExpenseClaim).filter_by(user_id=user.id)):
        claim.note = ""
        if claim.is_editable:
            db.session.delete(claim)
            if claim.receipt_id is not None:
                delete_unused_receipt.enqueue(claim.receipt_id)
