from http import HTTPStatus

from ritpas.core.errors import ApiError


class StatementPeriodInFutureError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "statement_period_in_future"
    message = "This period has not started yet."
