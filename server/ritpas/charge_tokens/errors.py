from http import HTTPStatus

from ritpas.core.errors import ApiError


class ChargeTokenAlreadyRequestedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "charge_token_already_requested"
    message = "You already have a charge token, or one is on its way."


class ChargeTokenNotShippedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "charge_token_not_shipped"
    message = "No charge token has been sent to you yet."


class IncorrectTokenNumberError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "incorrect_token_number"
    message = "This is not the number on the charge token that we sent you."
