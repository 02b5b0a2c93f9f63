from http import HTTPStatus

from ritpas.core.errors import ApiError


class ClaimDateInFutureError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "claim_date_in_future"
    message = "The date cannot be in the future."


class ClaimDateTooOldError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "claim_date_too_old"
    message = "The date cannot be more than 90 days ago."


class ClaimAlreadySubmittedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "claim_already_submitted"
    message = "This claim was already submitted and can no longer be changed."


class ClaimNotReviewableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "claim_not_reviewable"
    message = "This claim is not awaiting review."


class ClaimAmountChangedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "claim_amount_changed"
    message = "The amount of this claim has changed. Review it again."


class InvalidReceiptError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_receipt"
    message = "The receipt is not a readable JPEG, PNG, HEIC or WebP image."


class ReceiptTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "receipt_too_large"
    message = "The receipt is larger than 5 MB."


class ReceiptResolutionTooHighError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "receipt_resolution_too_high"
    message = "The receipt has more than 25 megapixels."
