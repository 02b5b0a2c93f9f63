import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from ritpas.accounts.models import Locale, MagicLinkPurpose, Role
from ritpas.core.schemas import RequestModel, ResponseModel

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
MAX_NAME_LENGTH = 100
MAX_CODE_LENGTH = 100


def collapse_whitespace(text: str) -> str:
    collapsed_text = " ".join(text.split())
    if not collapsed_text:
        raise ValueError("must not be blank")
    return collapsed_text


def normalize_postal_code(text: str) -> str:
    match = re.fullmatch(r"\s*([1-9][0-9]{3})\s*([A-Z]{2})\s*", text.upper())
    if match is None:
        raise ValueError("must be a Dutch postcode such as 1234 AB")
    return " ".join(match.groups())


PostalCode = Annotated[str, Field(max_length=20), AfterValidator(normalize_postal_code)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Name = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(collapse_whitespace)
]


class AccountRequest(RequestModel):
    email: EmailAddress


class SignInRequest(AccountRequest):
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class MagicLinkRequest(AccountRequest):
    purpose: MagicLinkPurpose = MagicLinkPurpose.SIGN_IN
    locale: Locale = Field(Locale.NL, description="Applies when the address has no account yet.")


class RedeemMagicLinkRequest(RequestModel):
    code: str = Field(max_length=MAX_CODE_LENGTH)


class UpdateUserRequest(RequestModel):
    name: Name | None = None
    locale: Locale | None = None
    bg_location: bool | None = None


class SetPasswordRequest(RequestModel):
    current_password: str | None = Field(
        None,
        max_length=MAX_PASSWORD_LENGTH,
        description="Not needed for a first password, or within 15 minutes of a reset link.",
    )
    new_password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class TokenPairResponse(ResponseModel):
    access_token: str
    refresh_token: str


class MagicLinkSignInResponse(TokenPairResponse):
    purpose: MagicLinkPurpose


class UserResponse(ResponseModel):
    id: UUID
    email: str
    name: str | None
    company_id: UUID | None
    company_name: str | None
    role: Role
    locale: Locale
    bg_location: bool
    has_password: bool
