from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, get_current_user_key, linked_user_auth
from ritpas.charge_tokens import service
from ritpas.charge_tokens.queries import describe_charge_token
from ritpas.charge_tokens.schemas import (
    ChargeTokenResponse,
    TokenActivationRequest,
    TokenDeliveryRequest,
    TokenReportRequest,
)
from ritpas.core.rate_limits import is_rejected_attempt, limiter
from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("charge_tokens", __name__, tag=CacheTag.CHARGE_TOKEN)


@blueprint.get("/charge-token")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(ChargeTokenResponse)
def get_charge_token() -> ChargeTokenResponse:
    """Get the signed-in user's current charge token, with the one that it replaces."""
    return describe_charge_token(get_current_user())


@blueprint.post("/charge-token/prompt-shown")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(ChargeTokenResponse)
def mark_charge_token_prompt_shown() -> ChargeTokenResponse:
    """Record that the app offered a token, so that no device offers it again."""
    service.mark_prompt_shown(get_current_user())
    return describe_charge_token(get_current_user())


@blueprint.post("/charge-token/request")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(TokenDeliveryRequest, arg_name="body")
@blueprint.output(ChargeTokenResponse)
def request_charge_token(body: TokenDeliveryRequest) -> ChargeTokenResponse:
    """Request a first token. The state must be `none`, and the policy must allow charging."""
    service.request_token(get_current_user(), body)
    return describe_charge_token(get_current_user())


@blueprint.post("/charge-token/activate")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("10 per 15 minutes", key_func=get_current_user_key, deduct_when=is_rejected_attempt)
@blueprint.input(TokenActivationRequest, arg_name="body")
@blueprint.output(ChargeTokenResponse)
def activate_charge_token(body: TokenActivationRequest) -> ChargeTokenResponse:
    """Activate the shipped token by its printed number. Case and separators are ignored."""
    service.activate_token(get_current_user(), body.printed_number)
    return describe_charge_token(get_current_user())


@blueprint.post("/charge-token/report")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(TokenReportRequest, arg_name="body")
@blueprint.output(ChargeTokenResponse)
def report_charge_token(body: TokenReportRequest) -> ChargeTokenResponse:
    """Block a lost or stolen token at once, and request its replacement."""
    service.report_token(get_current_user(), body)
    return describe_charge_token(get_current_user())
