from collections.abc import Sequence

from sqlalchemy import select

from ritpas.accounts.models import User
from ritpas.charge_tokens.models import ChargeAccount, ChargeToken, ChargeTokenState
from ritpas.charge_tokens.schemas import ChargeTokenResponse
from ritpas.core.database import db
from ritpas.policies.models import Service
from ritpas.policies.service import get_policy


def find_current_token(user: User) -> ChargeToken | None:
    return db.session.scalar(
        select(ChargeToken).where(ChargeToken.user_id == user.id, ChargeToken.reported_at.is_(None))
    )


def list_requested_tokens() -> Sequence[ChargeToken]:
    """Return the tokens that await shipment, oldest first."""
    return db.session.scalars(
        select(ChargeToken)
        .join(User, User.id == ChargeToken.user_id)
        .where(ChargeToken.state == ChargeTokenState.REQUESTED, User.deactivated_at.is_(None))
        .order_by(ChargeToken.requested_at)
    ).all()


def is_charging_enabled(user: User) -> bool:
    return Service.CHARGE in get_policy(user.id).services


def is_prompt_shown(user: User) -> bool:
    account = db.session.get(ChargeAccount, user.id)
    return account is not None and account.is_prompt_shown


def describe_charge_token(user: User) -> ChargeTokenResponse:
    token = find_current_token(user)
    return ChargeTokenResponse(
        id=token and token.id,
        user_id=user.id,
        state=token.state if token else ChargeTokenState.NONE,
        should_prompt=token is None and is_charging_enabled(user) and not is_prompt_shown(user),
        # Entering the number proves that the token arrived, so it is withheld until then.
        printed_number=token.printed_number if token and token.activated_at else None,
        address_kind=token and token.address_kind,
        delivery_address=token,
        company_address=user.linked_company,
        requested_at=token and token.requested_at,
        shipped_at=token and token.shipped_at,
        activated_at=token and token.activated_at,
        replaced_token=token and token.replaced_token,
    )
