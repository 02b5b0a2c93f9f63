"""An admin's decisions on the claims of their own company. Each one is audit-logged."""

from uuid import UUID

from ritpas.accounts.models import User
from ritpas.admin.audit_log import record_change
from ritpas.claims import review
from ritpas.claims.models import ExpenseClaim
from ritpas.claims.queries import get_readable_claim
from ritpas.claims.schemas import RejectClaimRequest
from ritpas.core.database import atomic


@atomic()
def approve_claim(admin: User, claim_id: UUID, reviewed_cents: int | None) -> ExpenseClaim:
    claim = get_readable_claim(admin, claim_id)
    record_change(admin, "claim.approved", claim.id)
    return review.approve_claim(claim.id, reviewed_cents)


@atomic()
def reject_claim(admin: User, claim_id: UUID, rejection: RejectClaimRequest) -> ExpenseClaim:
    claim = get_readable_claim(admin, claim_id)
    record_change(admin, "claim.rejected", claim.id, rejection)
    return review.reject_claim(claim.id, rejection.reason)
