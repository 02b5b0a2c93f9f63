"""Converts every exception to the one error format."""

import structlog
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from flask_limiter import RateLimitExceeded
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from ritpas.core import errors
from ritpas.core.rate_limits import get_retry_after_seconds
from ritpas.core.schemas import ErrorResponse

logger = structlog.get_logger()

ERROR_CLASS_BY_STATUS: dict[int | None, type[errors.ApiError]] = {
    401: errors.UnauthenticatedError,
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.RequestTooLargeError,
    500: errors.InternalError,
}


def build_error_response(error: errors.ApiError) -> Response:
    body = ErrorResponse.model_validate(error).model_dump(by_alias=True, exclude_none=True)
    response = jsonify(body)
    response.status_code = error.status
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_apiflask_error(error: HTTPError) -> Response:
    """APIFlask reports failed authentication and failed input validation."""
    if error.status_code in ERROR_CLASS_BY_STATUS:
        return build_error_response(ERROR_CLASS_BY_STATUS[error.status_code]())
    field_errors = {
        field: messages[0].removeprefix("Value error, ")
        for messages_by_field in error.detail.values()
        for field, messages in messages_by_field.items()
    }
    return build_error_response(errors.InvalidInputError(field_errors=field_errors))


def handle_http_exception(error: HTTPException) -> Response:
    error_class = ERROR_CLASS_BY_STATUS.get(error.code, errors.MalformedRequestError)
    response = build_error_response(error_class())
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_rate_limit(_error: RateLimitExceeded) -> Response:
    seconds = get_retry_after_seconds()
    message = f"Too many attempts. Try again in {seconds} seconds."
    return build_error_response(errors.RateLimitedError(message, retry_after_seconds=seconds))


def handle_database_outage(error: Exception) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return build_error_response(errors.ServiceUnavailableError())


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled_exception", exc_info=error)
    return build_error_response(errors.InternalError())


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_apiflask_error)
    app.register_error_handler(errors.ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(sqlalchemy_errors.OperationalError, handle_database_outage)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
