from enum import IntEnum
from http import HTTPStatus


class OcpiStatus(IntEnum):
    SUCCESS = 1000
    CLIENT_ERROR = 2000
    INVALID_PARAMETERS = 2001
    UNKNOWN_LOCATION = 2003
    UNKNOWN_TOKEN = 2004
    SERVER_ERROR = 3000
    PEER_API_UNUSABLE = 3001
    UNSUPPORTED_VERSION = 3002
    MISSING_ENDPOINTS = 3003


class OcpiError(Exception):
    """A refusal that the OCPI endpoints report in the response envelope."""

    def __init__(
        self, status_code: OcpiStatus, message: str, http_status: int = HTTPStatus.OK
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.http_status = http_status
