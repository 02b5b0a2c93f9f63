from http import HTTPStatus

from ritpas.core.errors import ApiError


class CardBlockedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "card_blocked"
    message = "Your card is blocked. Unblock it first."


class CardNotIssuedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "card_not_issued"
    message = "Your card is still being prepared. Try again in a moment."


class WalletProvisioningRefusedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "wallet_provisioning_refused"
    message = "The card issuer did not allow this card to be added to your wallet."


class CardIssuerUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "card_issuer_unavailable"
    message = "The card issuer cannot be reached. Try again in a moment."
