"""The life cycle of a physical token. The user's row lock serializes every change."""

import re
from uuid import UUID

from sqlalchemy import exists, or_, select, update

from ritpas.accounts.models import User
from ritpas.accounts.service import lock_active_user
from ritpas.budgets.errors import ServiceNotAllowedError
from ritpas.charge_tokens.errors import (
    ChargeTokenAlreadyRequestedError,
    ChargeTokenNotShippedError,
    IncorrectTokenNumberError,
)
from ritpas.charge_tokens.models import ChargeToken, ChargeTokenState
from ritpas.charge_tokens.ocpi_tokens import get_or_create_account
from ritpas.charge_tokens.queries import find_current_token, is_charging_enabled
from ritpas.charge_tokens.schemas import TokenDeliveryRequest, TokenReportRequest, TokenShipment
from ritpas.charge_tokens.tasks import publish_token
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.core.errors import InvalidInputError, NotFoundError
from ritpas.core.realtime import CacheTag, publish_invalidation

CONFUSABLE_CHARACTERS = str.maketrans("OI", "01")


def normalize_printed_number(text: str) -> str:
    return re.sub(r"[\W_]", "", text.upper()).translate(CONFUSABLE_CHARACTERS)


@atomic()
def mark_prompt_shown(user: User) -> None:
    get_or_create_account(user).is_prompt_shown = True
    publish_invalidation(user.id, CacheTag.CHARGE_TOKEN)


def create_token(
    user: User, delivery: TokenDeliveryRequest, replaced_token: ChargeToken | None = None
) -> ChargeToken:
    destination = delivery.home_address or user.linked_company
    token = ChargeToken(
        account=get_or_create_account(user),
        state=ChargeTokenState.REQUESTED,
        replaced_token=replaced_token,
        address_kind=delivery.address_kind,
        address=destination.address,
        postal_code=destination.postal_code,
        city=destination.city,
    )
    db.session.add(token)
    db.session.flush()
    publish_invalidation(user.id, CacheTag.CHARGE_TOKEN)
    return token


@atomic()
def request_token(user: User, delivery: TokenDeliveryRequest) -> ChargeToken:
    lock_active_user(user)
    if find_current_token(user) is not None:
        raise ChargeTokenAlreadyRequestedError
    if not is_charging_enabled(user):
        raise ServiceNotAllowedError
    return create_token(user, delivery)


@atomic()
def ship_token(token_id: UUID, shipment: TokenShipment) -> None:
    token = db.session.get(ChargeToken, token_id)
    if token is None:
        raise NotFoundError(f"No charge token has token_id={token_id}.")
    lock_active_user(token.account.user)
    db.session.refresh(token)
    if token.state != ChargeTokenState.REQUESTED:
        raise InvalidInputError(f"token_id={token_id} has state={token.state}, not requested.")
    is_duplicate = or_(
        ChargeToken.uid == shipment.uid, ChargeToken.printed_number == shipment.printed_number
    )
    if db.session.scalar(select(exists().where(is_duplicate))):
        raise InvalidInputError(
            f"uid={shipment.uid} or printed_number={shipment.printed_number} is already in use."
        )
    token.state = ChargeTokenState.SHIPPED
    token.uid = shipment.uid
    token.printed_number = shipment.printed_number
    token.shipped_at = get_current_time()
    publish_token(token)
    publish_invalidation(token.user_id, CacheTag.CHARGE_TOKEN)


@atomic()
def activate_token(user: User, printed_number: str) -> None:
    """A repeated activation changes nothing."""
    lock_active_user(user)
    token = find_current_token(user)
    if token is None or token.printed_number is None:
        raise ChargeTokenNotShippedError
    if normalize_printed_number(printed_number) != normalize_printed_number(token.printed_number):
        raise IncorrectTokenNumberError
    if token.state == ChargeTokenState.ACTIVE:
        return
    token.state = ChargeTokenState.ACTIVE
    token.activated_at = get_current_time()
    db.session.execute(
        update(ChargeToken)
        .filter_by(user_id=user.id, state=ChargeTokenState.REPORTED_LOST)
        .values(state=ChargeTokenState.REPLACED)
    )
    publish_token(token)
    publish_invalidation(user.id, CacheTag.CHARGE_TOKEN)


def is_repeated_report(current_token: ChargeToken, report: TokenReportRequest) -> bool:
    reported_token = current_token.replaced_token
    return (
        current_token.state == ChargeTokenState.REQUESTED
        and reported_token is not None
        and reported_token.reason == report.reason
        and reported_token.incident_date == report.incident_date
    )


@atomic()
def report_token(user: User, report: TokenReportRequest) -> None:
    """Block the token and request its replacement. A retry after a lost reply changes nothing."""
    lock_active_user(user)
    token = find_current_token(user)
    if token is not None and is_repeated_report(token, report):
        return
    if token is None or token.state == ChargeTokenState.REQUESTED:
        raise ChargeTokenNotShippedError
    token.state = ChargeTokenState.REPORTED_LOST
    token.reported_at = get_current_time()
    token.reason = report.reason
    token.incident_date = report.incident_date
    publish_token(token)
    create_token(user, report, replaced_token=token)


@atomic()
def block_tokens_of_user(user: User) -> None:
    """Tell the operators that a deactivated user's token is no longer valid."""
    token = find_current_token(user)
    if token is not None and token.state == ChargeTokenState.ACTIVE:
        publish_token(token)


@atomic()
def erase_personal_data(user: User) -> None:
    db.session.execute(
        update(ChargeToken)
        .filter_by(user_id=user.id)
        .values(address=None, postal_code=None, city=None)
    )
