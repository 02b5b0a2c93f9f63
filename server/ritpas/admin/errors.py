from http import HTTPStatus

from ritpas.core.errors import ApiError


class SelfDeactivationError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "self_deactivation"
    message = "You cannot deactivate your own account."
