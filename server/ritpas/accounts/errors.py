from http import HTTPStatus

from ritpas.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"
    message = "The e-mail address or password is incorrect."


class AccountDeactivatedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "account_deactivated"
    message = "This account has been deactivated. Contact your admin."


class CompanyNotLinkedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "company_not_linked"
    message = "Enter your company's invite code first."


class AdminRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "admin_required"
    message = "Only an admin can do this."


class InvalidMagicLinkError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_magic_link"
    message = "This link has expired or was already used."


class IncorrectPasswordError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "incorrect_password"
    message = "Your current password is incorrect."
