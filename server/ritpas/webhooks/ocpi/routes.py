"""Mounts the OCPI modules, authenticates their requests and puts their errors in the envelope."""

from http import HTTPStatus

import structlog
from apiflask import APIBlueprint
from flask import Response, request
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException

from ritpas.core.errors import ApiError
from ritpas.operators.errors import OcpiError, OcpiStatus
from ritpas.operators.ocpi_types import OCPI_VERSION, describe_validation_error
from ritpas.webhooks.ocpi import (
    cdrs,
    commands,
    credentials,
    locations,
    sessions,
    tariffs,
    throttle,
    tokens,
    versions,
)
from ritpas.webhooks.ocpi.transport import authorize_operator, build_ocpi_response

logger = structlog.get_logger()

MAX_OCPI_BODY_BYTES = 2 * 1024 * 1024
ECHOED_HEADERS = ("X-Request-ID", "X-Correlation-ID")

blueprint = APIBlueprint("ocpi", __name__, url_prefix="/ocpi", enable_openapi=False)
blueprint.register_blueprint(versions.blueprint)
for module in (credentials, locations, tariffs, sessions, cdrs, commands, tokens):
    blueprint.register_blueprint(
        module.blueprint, url_prefix=f"/{OCPI_VERSION}/{module.blueprint.name}"
    )
blueprint.before_request(throttle.acquire_request_slot)
blueprint.teardown_request(throttle.release_request_slot)


@blueprint.before_request
def authorize_request() -> None:
    authorize_operator()
    request.max_content_length = MAX_OCPI_BODY_BYTES


@blueprint.after_request
def echo_request_ids(response: Response) -> Response:
    for name in ECHOED_HEADERS:
        if name in request.headers:
            response.headers[name] = request.headers[name]
    return response


def convert_to_ocpi_error(error: Exception) -> OcpiError:
    match error:
        case OcpiError():
            return error
        case ValidationError():
            return OcpiError(OcpiStatus.INVALID_PARAMETERS, describe_validation_error(error))
        case sqlalchemy_errors.DataError():
            return OcpiError(OcpiStatus.INVALID_PARAMETERS, "a value is out of the storable range")
        case sqlalchemy_errors.OperationalError() | sqlalchemy_errors.TimeoutError():
            logger.error("database_unavailable", exc_info=error)
            message = "temporarily unavailable"
            return OcpiError(OcpiStatus.SERVER_ERROR, message, HTTPStatus.SERVICE_UNAVAILABLE)
        case ApiError():
            return OcpiError(OcpiStatus.CLIENT_ERROR, error.message, error.status)
        case HTTPException(code=int(http_status)):
            return OcpiError(OcpiStatus.CLIENT_ERROR, error.name, http_status)
    logger.error("unhandled_exception", exc_info=error)
    return OcpiError(OcpiStatus.SERVER_ERROR, "internal error", HTTPStatus.INTERNAL_SERVER_ERROR)


@blueprint.errorhandler(Exception)
def handle_error(error: Exception) -> Response:
    ocpi_error = convert_to_ocpi_error(error)
    return build_ocpi_response(
        status_code=ocpi_error.status_code,
        message=str(ocpi_error),
        http_status=ocpi_error.http_status,
    )
