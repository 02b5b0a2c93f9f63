"""Claims that go through submission and review, on past days."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import time_machine

from ritpas.accounts.models import User
from ritpas.claims.models import ClaimCategory, ClaimStatus
from ritpas.claims.receipts import store_receipt
from ritpas.claims.review import approve_claim, reject_claim
from ritpas.claims.schemas import CreateClaimRequest
from ritpas.claims.service import create_claim, submit_claim
from ritpas.core.clock import get_business_date, get_current_time, get_day_start
from seed.receipts import draw_receipt_photo

SUBMISSION_TIME = timedelta(hours=17, minutes=42)
REVIEW_DELAY = timedelta(hours=16, minutes=23)
REJECT_REASON = "Vermeld voor welke klant dit was"


@dataclass(frozen=True)
class SampleClaim:
    # At least 2, so that the submission and the review are in the past.
    age_days: int
    category: ClaimCategory
    amount_cents: int
    merchant: str
    receipt_item: str
    note: str
    status: ClaimStatus = ClaimStatus.APPROVED


def create_sample_claim(user: User, sample: SampleClaim) -> None:
    day = get_business_date(get_current_time()) - timedelta(days=sample.age_days)
    photo = draw_receipt_photo(sample.merchant, sample.receipt_item, sample.amount_cents, day)
    receipt_id = store_receipt(photo)
    request = CreateClaimRequest(
        amount_cents=sample.amount_cents,
        date=day,
        category=sample.category,
        note=sample.note,
        idempotency_key=uuid4().hex,
    )
    with time_machine.travel(get_day_start(day) + SUBMISSION_TIME) as clock:
        claim = create_claim(user, request)
        submit_claim(user, claim, receipt_id, hashlib.sha256(photo).hexdigest())
        clock.shift(REVIEW_DELAY)
        if sample.status == ClaimStatus.APPROVED:
            approve_claim(claim.id)
        elif sample.status == ClaimStatus.REJECTED:
            reject_claim(claim.id, REJECT_REASON)
