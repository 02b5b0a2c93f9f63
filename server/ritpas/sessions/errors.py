from http import HTTPStatus

from ritpas.core.errors import ApiError


class SessionRefusedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class SessionAlreadyOpenError(SessionRefusedError):
    code = "session_already_open"
    message = "You already have a session of this kind running. Stop that one first."


class ConnectorOccupiedError(SessionRefusedError):
    code = "connector_occupied"
    message = "This connector is in use. Choose another one."


class ConnectorOfflineError(SessionRefusedError):
    code = "connector_offline"
    message = "This connector is out of order. Choose another one."


class RemoteStartUnsupportedError(SessionRefusedError):
    code = "remote_start_unsupported"
    message = "This charge point cannot be started from the app. Use your charge token."


class InvalidLicensePlateError(SessionRefusedError):
    code = "invalid_license_plate"
    message = "This is not a valid licence plate. Check the plate and its country."


class InvalidEndTimeError(SessionRefusedError):
    code = "invalid_end_time"
    message = "Choose an end time between now and 7 days from now."


class SessionNotActiveError(SessionRefusedError):
    code = "session_not_active"
    message = "This parking session is no longer running. Start a new one."
