from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, get_current_user_key, linked_user_auth
from ritpas.cards import service, wallets
from ritpas.cards.models import CardStatus
from ritpas.cards.schemas import (
    CardResponse,
    UpdateCardRequest,
    WalletProvisionRequest,
    WalletProvisionResponse,
)
from ritpas.core.rate_limits import limiter
from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("cards", __name__, tag=CacheTag.CARD)


@blueprint.get("/card")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(CardResponse)
def get_card() -> CardResponse:
    """Get the signed-in user's masked card."""
    return CardResponse.model_validate(service.get_card(get_current_user()))


@blueprint.patch("/card")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(UpdateCardRequest, arg_name="body")
@blueprint.output(CardResponse)
def update_card(body: UpdateCardRequest) -> CardResponse:
    """Record that the card was added to a wallet."""
    card = service.set_wallet_added(get_current_user(), body.wallet_added)
    return CardResponse.model_validate(card)


@blueprint.post("/card/block")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(CardResponse)
def block_card() -> CardResponse:
    """Block the card. Payments are declined from this moment."""
    card = service.set_card_status(get_current_user(), CardStatus.BLOCKED)
    return CardResponse.model_validate(card)


@blueprint.post("/card/unblock")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("30 per hour", key_func=get_current_user_key)
@blueprint.output(CardResponse)
def unblock_card() -> CardResponse:
    """Unblock the card."""
    card = service.set_card_status(get_current_user(), CardStatus.ACTIVE)
    return CardResponse.model_validate(card)


@blueprint.post("/card/wallet-provision")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("30 per hour", key_func=get_current_user_key)
@blueprint.input(WalletProvisionRequest, arg_name="body")
@blueprint.output(WalletProvisionResponse)
def provision_wallet(body: WalletProvisionRequest) -> WalletProvisionResponse:
    """Get the issuer's payload that adds the card to Apple Pay or Google Pay."""
    return wallets.fetch_wallet_payload(get_current_user(), body.root)
