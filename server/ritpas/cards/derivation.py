"""Derives a payment's transactions from its messages, independent of their order of arrival."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid5

from ritpas.cards.models import IssuerMessage, MessageType
from ritpas.core.clock import get_month_start
from ritpas.transactions.models import (
    DeclineReason,
    Transaction,
    TransactionSource,
    TransactionStatus,
)

RANK_BY_TYPE = {message_type: rank for rank, message_type in enumerate(MessageType)}
REQUEST_TYPES = (MessageType.REQUESTED, MessageType.INCREMENTED)


@dataclass
class Balance:
    hold_cents: int = 0
    cleared_cents: int = 0
    # The most recent positive hold, which a reversed transaction displays.
    last_hold_cents: int = 0


def get_sort_key(message: IssuerMessage) -> tuple[bool, datetime, int, str]:
    # The initial request sorts first even if the issuer's clocks disagree.
    is_follow_up = message.type != MessageType.REQUESTED
    return is_follow_up, message.occurred_at, RANK_BY_TYPE[message.type], message.id


def sort_spend_messages(messages: Sequence[IssuerMessage]) -> list[IssuerMessage]:
    """Omit the refunds. The first message sets the payment's merchant, service and month."""
    spend_messages = [message for message in messages if message.type != MessageType.REFUNDED]
    return sorted(spend_messages, key=get_sort_key)


def filter_by_type(
    messages: Sequence[IssuerMessage], message_type: MessageType
) -> list[IssuerMessage]:
    return [message for message in messages if message.type == message_type]


def find_declined_request_ids(sorted_messages: Sequence[IssuerMessage]) -> set[str | None]:
    """A decline without a `request_id` refers to the latest request for the same amount."""
    request_id_by_amount = {}
    declined_request_ids = set()
    for message in sorted_messages:
        if message.type in REQUEST_TYPES:
            request_id_by_amount[message.amount_cents] = message.request_id
        elif message.type == MessageType.DECLINED:
            request_id = message.request_id or request_id_by_amount.get(message.amount_cents)
            declined_request_ids.add(request_id)
    return declined_request_ids


def calculate_balance(sorted_messages: Sequence[IssuerMessage]) -> Balance:
    declined_request_ids = find_declined_request_ids(sorted_messages)
    balance = Balance()
    for message in sorted_messages:
        match message.type:
            case MessageType.REQUESTED | MessageType.INCREMENTED:
                if message.request_id not in declined_request_ids:
                    balance.hold_cents += message.approved_amount_cents
            case MessageType.ADJUSTED:
                balance.hold_cents = message.amount_cents - balance.cleared_cents
            case MessageType.REVERSED:
                balance.hold_cents -= message.amount_cents
            case MessageType.EXPIRED:
                balance.hold_cents = 0
            case MessageType.CLEARED:
                balance.hold_cents -= message.amount_cents
                balance.cleared_cents += message.amount_cents
        balance.hold_cents = max(balance.hold_cents, 0)
        balance.last_hold_cents = balance.hold_cents or balance.last_hold_cents
    if any(clearing.is_final for clearing in filter_by_type(sorted_messages, MessageType.CLEARED)):
        balance.hold_cents = 0
    return balance


def find_decline_reason(sorted_messages: Sequence[IssuerMessage]) -> DeclineReason | None:
    for message in sorted_messages:
        if message.decline_reason is not None:
            return message.decline_reason
        if message.type == MessageType.DECLINED:
            return DeclineReason.ISSUER_DECLINED
    return None


def summarize_purchase(messages: Sequence[IssuerMessage], amount_cents: int) -> dict[str, Any]:
    """Return the details that all of `messages` supply, if they add up to `amount_cents`."""
    if not messages or sum(message.amount_cents for message in messages) != amount_cents:
        return {}
    details: dict[str, Any] = {}
    for field_name in ("vat_cents", "litres", "kwh"):
        values = [getattr(message, field_name) for message in messages]
        if None not in values:
            details[field_name] = sum(values)
    if messages[0].fuel_type is not None:
        details["fuel_type"] = messages[0].fuel_type
    return details


def build_transaction(user_id: UUID, message: IssuerMessage, **overrides: Any) -> Transaction:
    """Every derived column gets a value, so that a merge also clears the outdated ones."""
    values = {
        "id": message.payment_id,
        "user_id": user_id,
        "source": TransactionSource.CARD,
        "service": message.service,
        "amount_cents": message.amount_cents,
        "occurred_at": message.occurred_at,
        "budget_month": get_month_start(message.occurred_at),
        "merchant_name": message.merchant_name or None,
        "address": message.address,
        "city": message.city,
        "country_code": message.country_code,
        **dict.fromkeys(("decline_reason", "vat_cents", "litres", "kwh", "fuel_type")),
    }
    return Transaction(**values | overrides)


def derive_spend(user_id: UUID, sorted_messages: Sequence[IssuerMessage]) -> Transaction:
    first_message = sorted_messages[0]
    balance = calculate_balance(sorted_messages)
    clearings = filter_by_type(sorted_messages, MessageType.CLEARED)

    if balance.hold_cents > 0 or clearings:
        amount_cents = balance.hold_cents + balance.cleared_cents
        last_advice = filter_by_type(sorted_messages, MessageType.ADJUSTED)[-1:]
        advice_details = summarize_purchase(last_advice, amount_cents)
        return build_transaction(
            user_id,
            first_message,
            status=TransactionStatus.PENDING if balance.hold_cents else TransactionStatus.SETTLED,
            amount_cents=amount_cents,
            **advice_details | summarize_purchase(clearings, amount_cents),
        )

    decline_reason = find_decline_reason(sorted_messages)
    if decline_reason is not None and balance.last_hold_cents == 0:
        return build_transaction(
            user_id, first_message, status=TransactionStatus.DECLINED, decline_reason=decline_reason
        )
    return build_transaction(
        user_id,
        first_message,
        status=TransactionStatus.REVERSED,
        amount_cents=balance.last_hold_cents or first_message.amount_cents,
    )


def derive_refund(user_id: UUID, refund: IssuerMessage, original: IssuerMessage) -> Transaction:
    return build_transaction(
        user_id,
        refund,
        id=uuid5(refund.payment_id, refund.id),
        status=TransactionStatus.SETTLED,
        service=original.service,
        budget_month=get_month_start(original.occurred_at),
        amount_cents=-refund.amount_cents,
        vat_cents=None if refund.vat_cents is None else -refund.vat_cents,
    )


def is_card_verification(messages: Sequence[IssuerMessage]) -> bool:
    """A wallet or a garage's entry terminal verifies a card by authorizing 0 cents."""
    has_amount = any(message.amount_cents for message in messages)
    return not has_amount and find_decline_reason(messages) is None


def derive_transactions(user_id: UUID, messages: Sequence[IssuerMessage]) -> list[Transaction]:
    """Return the spend and one transaction per refund. `messages` share one `payment_id`."""
    if is_card_verification(messages):
        return []
    spend_messages = sort_spend_messages(messages)
    refunds = filter_by_type(messages, MessageType.REFUNDED)
    if not spend_messages:
        return [derive_refund(user_id, refund, original=refund) for refund in refunds]
    return [
        derive_spend(user_id, spend_messages),
        *(derive_refund(user_id, refund, original=spend_messages[0]) for refund in refunds),
    ]
