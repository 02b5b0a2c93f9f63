"""The outbound half of the vendor-neutral issuer contract in docs/cards.md."""

from enum import StrEnum
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx
from pydantic import BaseModel, ConfigDict, Field

from ritpas.core.config import Settings

TIMEOUT_SECONDS = 10


class CardNetwork(StrEnum):
    VISA = "visa"
    MASTERCARD = "mastercard"


class IssuerReply(BaseModel):
    # Validation errors are logged, and a reply may contain card data.
    model_config = ConfigDict(hide_input_in_errors=True)


class IssuedCard(IssuerReply):
    id: str = Field(min_length=1)
    last4: str = Field(pattern=r"^[0-9]{4}$")
    network: CardNetwork


class ApplePassData(IssuerReply):
    encrypted_pass_data: str
    activation_data: str
    ephemeral_public_key: str


class GooglePaymentCard(IssuerReply):
    opaque_payment_card: str


def build_card_path(issuer_card_id: str, resource: str) -> str:
    return f"/cards/{quote(issuer_card_id, safe='')}/{resource}"


class CardIssuerClient:
    """Every method raises httpx.HTTPError, or pydantic.ValidationError for an invalid reply."""

    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None = None) -> None:
        self._http_client = httpx.Client(
            base_url=settings.card_issuer_url,
            headers={"Authorization": f"Bearer {settings.card_issuer_api_key.get_secret_value()}"},
            timeout=TIMEOUT_SECONDS,
            transport=transport,
        )

    def issue_card(self, reference: UUID, holder_name: str, company_name: str) -> IssuedCard:
        """A repeated `reference` returns the first card."""
        body = {
            "reference": str(reference),
            "holder_name": holder_name,
            "company_name": company_name,
        }
        return IssuedCard.model_validate_json(self._send_request("POST", "/cards", body))

    def set_card_status(self, issuer_card_id: str, status: str) -> None:
        self._send_request("PUT", build_card_path(issuer_card_id, "status"), {"status": status})

    def fetch_apple_pass_data(
        self, issuer_card_id: str, nonce: str, nonce_signature: str, certificates: list[str]
    ) -> ApplePassData:
        path = build_card_path(issuer_card_id, "wallets/apple")
        body = {"nonce": nonce, "nonce_signature": nonce_signature, "certificates": certificates}
        return ApplePassData.model_validate_json(self._send_request("POST", path, body))

    def fetch_google_payment_card(
        self, issuer_card_id: str, device_id: str, wallet_account_id: str
    ) -> GooglePaymentCard:
        path = build_card_path(issuer_card_id, "wallets/google")
        body = {"device_id": device_id, "wallet_account_id": wallet_account_id}
        return GooglePaymentCard.model_validate_json(self._send_request("POST", path, body))

    def _send_request(self, method: str, path: str, body: dict[str, Any]) -> bytes:
        return self._http_client.request(method, path, json=body).raise_for_status().content
