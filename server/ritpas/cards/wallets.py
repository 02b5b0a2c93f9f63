"""Push provisioning for Apple Pay and Google Pay. The issuer's payload is never stored."""

from http import HTTPStatus

import httpx
import structlog
from pydantic import ValidationError

from ritpas.accounts.models import User
from ritpas.cards.errors import (
    CardBlockedError,
    CardIssuerUnavailableError,
    CardNotIssuedError,
    WalletProvisioningRefusedError,
)
from ritpas.cards.models import Card, CardStatus
from ritpas.cards.schemas import (
    AppleProvisionRequest,
    GoogleAddressResponse,
    GooglePayloadResponse,
    GoogleProvisionRequest,
    WalletProvisionResponse,
)
from ritpas.cards.service import get_card
from ritpas.clients.registry import get_clients
from ritpas.core.database import release_connection

logger = structlog.get_logger()


def build_billing_address(card: Card) -> GoogleAddressResponse:
    """Google Pay requires every field; those that Ritpas does not store are empty."""
    company = card.user.linked_company
    return GoogleAddressResponse(
        name=card.holder_name,
        address_one=company.address,
        address_two="",
        locality=company.city,
        administrative_area="",
        country_code="NL",
        postal_code=company.postal_code,
        phone_number="",
    )


def fetch_apple_payload(
    issuer_card_id: str, request: AppleProvisionRequest
) -> WalletProvisionResponse:
    release_connection()
    pass_data = get_clients().card_issuer.fetch_apple_pass_data(
        issuer_card_id, request.nonce, request.nonce_signature, request.certificates
    )
    return WalletProvisionResponse(apple=pass_data, google=None)


def fetch_google_payload(
    card: Card, issuer_card_id: str, request: GoogleProvisionRequest
) -> WalletProvisionResponse:
    billing_address = build_billing_address(card)
    release_connection()
    payment_card = get_clients().card_issuer.fetch_google_payment_card(
        issuer_card_id, request.device_id, request.wallet_account_id
    )
    payload = GooglePayloadResponse(
        network=card.network,
        opaque_payment_card=payment_card.opaque_payment_card,
        card_holder_name=card.holder_name,
        last_digits=card.last4,
        user_address=billing_address,
    )
    return WalletProvisionResponse(apple=None, google=payload)


def is_refusal(error: Exception) -> bool:
    return (
        isinstance(error, httpx.HTTPStatusError)
        and error.response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY
    )


def fetch_wallet_payload(
    user: User, request: AppleProvisionRequest | GoogleProvisionRequest
) -> WalletProvisionResponse:
    card = get_card(user)
    if card.issuer_card_id is None:
        raise CardNotIssuedError
    if card.status == CardStatus.BLOCKED:
        raise CardBlockedError
    try:
        if isinstance(request, AppleProvisionRequest):
            return fetch_apple_payload(card.issuer_card_id, request)
        return fetch_google_payload(card, card.issuer_card_id, request)
    except (httpx.HTTPError, ValidationError) as error:
        if is_refusal(error):
            raise WalletProvisioningRefusedError from error
        logger.error("wallet_provisioning_failed", card_id=card.id, exc_info=error)
        raise CardIssuerUnavailableError from error
