"""Real-time decisions on card payments. They need PostgreSQL only."""

from ritpas.budgets.errors import SpendingRefusedError
from ritpas.budgets.service import check_spending_allowed
from ritpas.cards import ledger
from ritpas.cards.derivation import sort_spend_messages
from ritpas.cards.issuer_schemas import AuthorizationDecision, AuthorizationRequest
from ritpas.cards.models import Card, CardStatus, IssuerMessage, MessageType
from ritpas.core.clock import get_month_start
from ritpas.core.database import atomic, db
from ritpas.transactions.models import DeclineReason

MESSAGE_TYPE_BY_KIND = {"initial": MessageType.REQUESTED, "incremental": MessageType.INCREMENTED}


def decide_request(
    card: Card | None, request: AuthorizationRequest, first_message: IssuerMessage
) -> tuple[int, DeclineReason | None]:
    """Return the approved cents and the decline reason.

    An increment is checked against the service and the month of its payment's `first_message`.
    """
    if card is None or card.status == CardStatus.BLOCKED or not card.user.is_active:
        return 0, DeclineReason.CARD_BLOCKED
    if first_message.service is None:
        return 0, DeclineReason.MERCHANT_NOT_SUPPORTED
    try:
        available_cents = check_spending_allowed(
            card.user,
            first_message.service,
            request.merchant.country_code,
            get_month_start(first_message.occurred_at),
        )
    except SpendingRefusedError as error:
        return 0, DeclineReason(error.code)
    if request.partial_approval_supported:
        return min(request.amount_cents, available_cents), None
    return request.amount_cents, None


def build_decision(message: IssuerMessage) -> AuthorizationDecision:
    if message.decline_reason is not None:
        decision = "declined"
    elif message.approved_amount_cents < message.amount_cents:
        decision = "partial"
    else:
        decision = "approved"
    return AuthorizationDecision(
        decision=decision,
        approved_amount_cents=message.approved_amount_cents,
        decline_reason=message.decline_reason,
    )


@atomic()
def authorize_card_payment(request: AuthorizationRequest) -> AuthorizationDecision:
    """Decide, and hold the approved amount. A repeated `request_id` gets the stored decision."""
    card = ledger.lock_card(request.card_id)
    message_id = ledger.build_request_message_id(request.request_id)
    message = ledger.build_message(message_id, MESSAGE_TYPE_BY_KIND[request.kind], request, card)
    # An event that has only this `request_id` can arrive before the request.
    provisional_payment_id = ledger.derive_payment_id(request.card_id, message_id)
    messages = [*ledger.list_messages(message.payment_id, provisional_payment_id), message]
    message.approved_amount_cents, message.decline_reason = decide_request(
        card, request, first_message=sort_spend_messages(messages)[0]
    )

    if not ledger.insert_message(message):
        return build_decision(db.session.get_one(IssuerMessage, message.id))
    if card is not None:
        if early_events := [event for event in messages if event.payment_id != message.payment_id]:
            ledger.move_messages(card, early_events, message.payment_id)
        ledger.book_payment(card, messages)
    return build_decision(message)
