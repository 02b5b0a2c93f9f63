"""The objects of the OCPI Versions and Credentials modules."""

from decimal import Decimal
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from ritpas.core.config import LOOPBACK_HOSTS, get_settings, validate_https
from ritpas.operators.ocpi_types import CountryCode, OcpiModel, PartyId


def reject_loopback_on_public_server(url: str) -> str:
    """Keep a peer from directing requests at this server's own machine."""
    is_public_server = urlsplit(get_settings().public_url).hostname not in LOOPBACK_HOSTS
    if is_public_server and urlsplit(url).hostname in LOOPBACK_HOSTS:
        raise ValueError("must not be a loopback URL unless PUBLIC_URL is one")
    return url


PeerUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^https?://\S+$", max_length=2000),
    AfterValidator(validate_https),
    AfterValidator(reject_loopback_on_public_server),
]
# Printable ASCII, because the token is sent in a header.
CredentialsToken = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[!-~]{1,255}$")
]
VatPercent = Annotated[Decimal, Field(ge=0, lt=100, decimal_places=2)]


class OperatorSettings(BaseModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
    vat_percent: VatPercent
    is_token_base64_encoded: bool


class Version(OcpiModel):
    version: str
    url: PeerUrl


class Endpoint(OcpiModel):
    identifier: str
    # The role has no meaning for the credentials module, where some peers omit it.
    role: str = "SENDER"
    url: PeerUrl


class VersionDetails(OcpiModel):
    endpoints: list[Endpoint]


class CredentialsRole(OcpiModel):
    role: str
    country_code: CountryCode
    party_id: PartyId


class PeerAccess(OcpiModel):
    """The peer's versions URL, and the token that it accepts."""

    url: PeerUrl
    token: CredentialsToken = Field(repr=False)


class Credentials(PeerAccess):
    roles: list[CredentialsRole] = Field(max_length=5000)
