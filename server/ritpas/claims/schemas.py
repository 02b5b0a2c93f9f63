import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, StringConstraints

from ritpas.claims.images import ReceiptSize
from ritpas.claims.models import ClaimCategory, ClaimStatus
from ritpas.core.pagination import PageQuery
from ritpas.core.schemas import QueryModel, RequestModel, ResponseModel

MAX_AMOUNT_CENTS = 1_000_000
MAX_TEXT_LENGTH = 500

IdempotencyKey = Annotated[str, Field(min_length=1, max_length=100)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]


class ClaimFields(RequestModel):
    amount_cents: int = Field(strict=True, ge=1, le=MAX_AMOUNT_CENTS)
    date: dt.date = Field(description="Today in Amsterdam, or at most 90 days earlier.")
    category: ClaimCategory
    note: TrimmedText = ""


class CreateClaimRequest(ClaimFields):
    idempotency_key: IdempotencyKey


class CorrectClaimRequest(ClaimFields):
    idempotency_key: IdempotencyKey | None = Field(
        None, description="Keeps a repeated correction from being submitted twice."
    )


class ReceiptUploadRequest(RequestModel):
    file: UploadFile


class ApproveClaimQuery(QueryModel):
    amount_cents: int | None = Field(
        None, description="The reviewed amount. Required if the driver has changed it."
    )


class RejectClaimRequest(RequestModel):
    reason: TrimmedText = Field(min_length=1, description="Shown to the driver.")


class ClaimListQuery(PageQuery):
    status: list[ClaimStatus] = Field(list(ClaimStatus), max_length=len(ClaimStatus))
    cursor: UUID | None = None


class DuplicateQuery(QueryModel):
    amount_cents: int = Field(ge=1, le=MAX_AMOUNT_CENTS)
    date: dt.date


class ReceiptQuery(QueryModel):
    size: ReceiptSize = ReceiptSize.FULL


class ClaimResponse(ResponseModel):
    id: UUID
    user_id: UUID
    amount_cents: int
    date: dt.date
    category: ClaimCategory
    note: str
    status: ClaimStatus
    reject_reason: str | None
    receipt_id: UUID | None = Field(description="Changes when the receipt is replaced.")
    receipt_uri: str | None
    submitted_at: dt.datetime | None
    reviewed_at: dt.datetime | None


class ClaimListResponse(ResponseModel):
    items: list[ClaimResponse]
    next_cursor: str | None


class ClaimantResponse(ResponseModel):
    name: str | None
    email: str | None


class ReviewClaimResponse(ClaimResponse):
    user: ClaimantResponse
    is_possible_duplicate: bool


class ReviewClaimListResponse(ResponseModel):
    items: list[ReviewClaimResponse]
    next_cursor: str | None


class ClaimTotalsResponse(ResponseModel):
    awaiting_approval_cents: int
    approved_cents: int = Field(description="Approved in the month that starts on `periodStart`.")
    period_start: dt.date


class DuplicateCheckResponse(ResponseModel):
    duplicate_of: Literal["claim", "payment"] | None
    merchant_name: str | None = Field(description="The merchant of the matching payment.")
