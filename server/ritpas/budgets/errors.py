from http import HTTPStatus

from ritpas.core.errors import ApiError


class SpendingRefusedError(ApiError):
    """The policy forbids a spend. Each subclass's `code` is also a `DeclineReason`."""

    status = HTTPStatus.FORBIDDEN


class ServiceNotAllowedError(SpendingRefusedError):
    code = "service_not_allowed"
    message = "This service is not part of your policy."


class RegionNotAllowedError(SpendingRefusedError):
    code = "region_not_allowed"
    message = "This location is outside the region of your policy."


class BudgetExhaustedError(SpendingRefusedError):
    code = "budget_exhausted"
    message = "Budget for this service used up"
