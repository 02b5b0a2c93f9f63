from http import HTTPStatus

from ritpas.core.errors import ApiError


class InvalidInviteCodeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_invite_code"
    message = "This invite code is not valid. Ask your admin for the current one."


class AlreadyLinkedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "already_linked"
    message = "Your account is already linked to another company."
