from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from ritpas.accounts.authentication import get_current_user, get_current_user_key, linked_user_auth
from ritpas.claims import queries, service
from ritpas.claims.duplicates import find_duplicate
from ritpas.claims.errors import ReceiptTooLargeError
from ritpas.claims.receipts import read_receipt
from ritpas.claims.schemas import (
    ClaimListQuery,
    ClaimListResponse,
    ClaimResponse,
    ClaimTotalsResponse,
    CorrectClaimRequest,
    CreateClaimRequest,
    DuplicateCheckResponse,
    DuplicateQuery,
    ReceiptQuery,
    ReceiptUploadRequest,
)
from ritpas.core.database import release_connection
from ritpas.core.errors import NotFoundError
from ritpas.core.rate_limits import limiter
from ritpas.core.realtime import CacheTag

MAX_UPLOAD_BYTES = 5 * 1024 * 1024

blueprint = APIBlueprint("claims", __name__, tag=CacheTag.CLAIMS, url_prefix="/claims")


@blueprint.before_request
def set_upload_limit() -> None:
    if request.endpoint == "claims.upload_receipt":
        request.max_content_length = MAX_UPLOAD_BYTES
        if (request.content_length or 0) > MAX_UPLOAD_BYTES:
            raise ReceiptTooLargeError


@contextmanager
def release_connection_first() -> Iterator[None]:
    """Keep a slow upload from holding the pooled connection that authenticated it."""
    release_connection()
    yield


@blueprint.get("")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(ClaimListQuery, location="query", arg_name="query")
@blueprint.output(ClaimListResponse)
def list_claims(query: ClaimListQuery) -> ClaimListResponse:
    """List the user's claims by the date of the receipt, newest first."""
    return ClaimListResponse.model_validate(queries.list_own_claims(get_current_user(), query))


@blueprint.post("")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("300 per hour", key_func=get_current_user_key)
@blueprint.input(CreateClaimRequest, arg_name="body")
@blueprint.output(ClaimResponse, status_code=201)
def create_claim(body: CreateClaimRequest) -> ClaimResponse:
    """Create a draft claim. Uploading its receipt submits it.

    A repeated `idempotencyKey` returns the first claim, with the new values if it is still a draft.
    """
    return ClaimResponse.model_validate(service.create_claim(get_current_user(), body))


@blueprint.get("/totals")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(ClaimTotalsResponse)
def get_claim_totals() -> ClaimTotalsResponse:
    """Get the amount that awaits approval, and the amount that was approved this month."""
    return queries.get_claim_totals(get_current_user())


@blueprint.get("/duplicate-check")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(DuplicateQuery, location="query", arg_name="query")
@blueprint.output(DuplicateCheckResponse)
def check_duplicate_claim(query: DuplicateQuery) -> DuplicateCheckResponse:
    """Check whether the user has a payment or a claim with this amount on this date."""
    return find_duplicate(get_current_user(), query)


@blueprint.get("/<uuid:claim_id>")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(ClaimResponse)
def get_claim(claim_id: UUID) -> ClaimResponse:
    """Get one of the user's claims."""
    return ClaimResponse.model_validate(queries.get_own_claim(get_current_user(), claim_id))


@blueprint.put("/<uuid:claim_id>")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(CorrectClaimRequest, arg_name="body")
@blueprint.output(ClaimResponse)
def correct_claim(claim_id: UUID, body: CorrectClaimRequest) -> ClaimResponse:
    """Correct a draft or rejected claim. Uploading a receipt then submits it."""
    return ClaimResponse.model_validate(service.correct_claim(get_current_user(), claim_id, body))


@blueprint.post("/<uuid:claim_id>/receipt")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("300 per hour", key_func=get_current_user_key)
@release_connection_first()
@blueprint.input(ReceiptUploadRequest, location="files", arg_name="body")
@blueprint.output(ClaimResponse)
def upload_receipt(claim_id: UUID, body: ReceiptUploadRequest) -> ClaimResponse:
    """Upload the receipt, which submits the claim.

    Accepts JPEG, PNG, HEIC and WebP up to 5 MB and 25 megapixels. Repeating the last upload
    returns the claim unchanged.
    """
    claim = service.upload_receipt(get_current_user(), claim_id, body.file.read())
    return ClaimResponse.model_validate(claim)


@blueprint.get("/<uuid:claim_id>/receipt")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(ReceiptQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_receipt(claim_id: UUID, query: ReceiptQuery) -> Response:
    """Get the receipt. Only the claim's owner and the admins of their company can read it."""
    claim = queries.get_readable_claim(get_current_user(), claim_id)
    if claim.receipt_id is None:
        raise NotFoundError
    release_connection()
    return Response(read_receipt(claim.receipt_id, query.size), mimetype="image/jpeg")
