"""Maps a merchant to a service: by its override if it has one, otherwise by its category code."""

from collections.abc import Sequence

from sqlalchemy import bindparam, delete, or_, select

from ritpas.cards.issuer_schemas import Merchant
from ritpas.cards.models import MerchantOverride
from ritpas.core.database import atomic, db
from ritpas.core.errors import NotFoundError
from ritpas.policies.models import Service

SERVICE_BY_MCC = {
    "5541": Service.FUEL,
    "5542": Service.FUEL,
    "5552": Service.CHARGE,
    "7523": Service.GARAGE,
    "7542": Service.WASH,
}

SELECT_OVERRIDE = (
    select(MerchantOverride.service)
    .where(
        MerchantOverride.merchant_id == bindparam("merchant_id"),
        or_(
            MerchantOverride.terminal_id == bindparam("terminal_id"),
            MerchantOverride.terminal_id.is_(None),
        ),
    )
    .order_by(MerchantOverride.terminal_id.nulls_last())
)


def resolve_service(merchant: Merchant) -> Service | None:
    parameters = {"merchant_id": merchant.id, "terminal_id": merchant.terminal_id}
    override_services = db.session.scalars(SELECT_OVERRIDE, parameters).all()
    return override_services[0] if override_services else SERVICE_BY_MCC.get(merchant.mcc)


def list_overrides() -> Sequence[MerchantOverride]:
    sort_columns = (MerchantOverride.merchant_id, MerchantOverride.terminal_id)
    return db.session.scalars(select(MerchantOverride).order_by(*sort_columns)).all()


@atomic()
def set_override(merchant_id: str, terminal_id: str | None, service: Service | None) -> None:
    key = {"merchant_id": merchant_id, "terminal_id": terminal_id}
    db.session.execute(delete(MerchantOverride).filter_by(**key))
    db.session.add(MerchantOverride(**key, service=service))


@atomic()
def delete_override(merchant_id: str, terminal_id: str | None) -> None:
    override = db.session.scalar(
        select(MerchantOverride).filter_by(merchant_id=merchant_id, terminal_id=terminal_id)
    )
    if override is None:
        raise NotFoundError(f"No override has {merchant_id=} and {terminal_id=}.")
    db.session.delete(override)
