"""The card issuer's calls, signed according to Standard Webhooks."""

from typing import Any

from apiflask import APIBlueprint
from flask import Response, request
from standardwebhooks import Webhook, WebhookVerificationError

from ritpas.cards.authorizations import authorize_card_payment
from ritpas.cards.events import record_event
from ritpas.cards.issuer_schemas import AuthorizationRequest, IssuerEvent
from ritpas.core.config import get_settings
from ritpas.core.errors import UnauthenticatedError

blueprint = APIBlueprint(
    "card_issuer", __name__, url_prefix="/webhooks/card-issuer", enable_openapi=False
)


@blueprint.before_request
def verify_signature() -> None:
    webhook = Webhook(get_settings().card_issuer_webhook_secret.get_secret_value())
    try:
        webhook.verify(request.get_data(), dict(request.headers), json_parse=False)
    except WebhookVerificationError as error:
        raise UnauthenticatedError(f"Webhook verification failed: {error}") from error


@blueprint.post("/authorizations")
@blueprint.input(AuthorizationRequest, arg_name="body")
def receive_authorization(body: AuthorizationRequest) -> dict[str, Any]:
    return authorize_card_payment(body).model_dump(mode="json")


@blueprint.post("/events")
@blueprint.input(IssuerEvent, arg_name="body")
def receive_event(body: IssuerEvent) -> Response:
    record_event(body)
    return Response(status=204)
