"""Errors that the API reports as `{code, message, fieldErrors?, retryAfterSeconds?}`."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """Each subclass declares one error code. The app translates `code`."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]
    message: str

    def __init__(
        self,
        message: str | None = None,
        *,
        field_errors: dict[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        self.retry_after_seconds = retry_after_seconds
        super().__init__(self.message)


def list_error_codes(base_class: type[ApiError] = ApiError) -> Iterator[str]:
    for error_class in base_class.__subclasses__():
        if "code" in vars(error_class):
            yield error_class.code
        yield from list_error_codes(error_class)


class MalformedRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "malformed_request"
    message = "The request could not be read."


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"
    message = "Sign in to continue."


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "This item could not be found."


class MethodNotAllowedError(ApiError):
    status = HTTPStatus.METHOD_NOT_ALLOWED
    code = "method_not_allowed"
    message = "This action is not supported."


class RequestTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large"
    message = "The request is too large."


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"
    message = "Some fields are not valid."


class IdempotencyKeyReusedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "idempotency_key_reused"
    message = "This request was already sent with different details."


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many attempts. Try again later."


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Ritpas is temporarily unavailable. Try again in a moment."
