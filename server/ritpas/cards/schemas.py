from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from ritpas.cards.models import CardStatus
from ritpas.clients.card_issuer import CardNetwork
from ritpas.core.schemas import RequestModel, ResponseModel

MAX_WALLET_VALUE_LENGTH = 8192
MAX_CERTIFICATE_COUNT = 5

WalletValue = Annotated[str, Field(min_length=1, max_length=MAX_WALLET_VALUE_LENGTH)]


class UpdateCardRequest(RequestModel):
    wallet_added: bool


class AppleProvisionRequest(RequestModel):
    wallet: Literal["apple"]
    nonce: WalletValue
    nonce_signature: WalletValue
    certificates: list[WalletValue] = Field(min_length=1, max_length=MAX_CERTIFICATE_COUNT)


class GoogleProvisionRequest(RequestModel):
    wallet: Literal["google"]
    device_id: WalletValue
    wallet_account_id: WalletValue


class WalletProvisionRequest(RootModel[AppleProvisionRequest | GoogleProvisionRequest]):
    pass


class CardResponse(ResponseModel):
    id: UUID
    user_id: UUID
    last4: str | None = Field(description="Null until the issuer has created the card.")
    network: CardNetwork | None
    status: CardStatus
    wallet_added: bool
    holder_name: str
    company_name: str


class ApplePayloadResponse(ResponseModel):
    encrypted_pass_data: str
    activation_data: str
    ephemeral_public_key: str


class GoogleAddressResponse(ResponseModel):
    name: str
    address_one: str
    address_two: str
    locality: str
    administrative_area: str
    country_code: str
    postal_code: str
    phone_number: str


class GooglePayloadResponse(ResponseModel):
    network: CardNetwork
    opaque_payment_card: str
    card_holder_name: str
    last_digits: str
    user_address: GoogleAddressResponse


class WalletProvisionResponse(ResponseModel):
    apple: ApplePayloadResponse | None
    google: GooglePayloadResponse | None
