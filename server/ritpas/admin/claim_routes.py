from uuid import UUID

from apiflask import APIBlueprint

from ritpas.accounts.authentication import admin_auth, get_current_user
from ritpas.admin import claim_review
from ritpas.claims import queries
from ritpas.claims.schemas import (
    ApproveClaimQuery,
    ClaimListQuery,
    ClaimResponse,
    RejectClaimRequest,
    ReviewClaimListResponse,
)
from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("admin_claims", __name__, tag=CacheTag.ADMIN, url_prefix="/admin/claims")


@blueprint.get("")
@blueprint.auth_required(admin_auth)
@blueprint.input(ClaimListQuery, location="query", arg_name="query")
@blueprint.output(ReviewClaimListResponse)
def list_company_claims(query: ClaimListQuery) -> ReviewClaimListResponse:
    """List the company's claims, except drafts, by the date of the receipt, newest first."""
    page = queries.list_company_claims(get_current_user(), query)
    return ReviewClaimListResponse.model_validate(page)


@blueprint.post("/<uuid:claim_id>/approve")
@blueprint.auth_required(admin_auth)
@blueprint.input(ApproveClaimQuery, location="query", arg_name="query")
@blueprint.output(ClaimResponse)
def approve_claim(claim_id: UUID, query: ApproveClaimQuery) -> ClaimResponse:
    """Approve a submitted claim. The decision is final."""
    claim = claim_review.approve_claim(get_current_user(), claim_id, query.amount_cents)
    return ClaimResponse.model_validate(claim)


@blueprint.post("/<uuid:claim_id>/reject")
@blueprint.auth_required(admin_auth)
@blueprint.input(RejectClaimRequest, arg_name="body")
@blueprint.output(ClaimResponse)
def reject_claim(claim_id: UUID, body: RejectClaimRequest) -> ClaimResponse:
    """Reject a submitted claim, and release its amount from the driver's budget."""
    claim = claim_review.reject_claim(get_current_user(), claim_id, body)
    return ClaimResponse.model_validate(claim)
