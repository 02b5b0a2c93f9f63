from pydantic import Field

from ritpas.accounts.schemas import MAX_CODE_LENGTH, EmailAddress, Name, PostalCode
from ritpas.core.schemas import RequestModel


class LinkCompanyRequest(RequestModel):
    invite_code: str = Field(
        max_length=MAX_CODE_LENGTH, description="Case, spaces and dashes are ignored."
    )


class CompanyDetails(RequestModel):
    name: Name
    admin_email: EmailAddress
    address: Name
    postal_code: PostalCode
    city: Name
