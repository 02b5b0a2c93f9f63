from uuid import UUID

from sqlalchemy import delete

from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.core.realtime import CacheTag, publish_invalidation
from ritpas.policies.models import Budget, DefaultPolicy, Policy
from ritpas.policies.schemas import PolicySettings

POLICY_DEPENDENT_TAGS = (
    CacheTag.POLICY,
    CacheTag.BUDGETS,
    CacheTag.LOCATIONS,
    CacheTag.GEO,
    CacheTag.CHARGE_TOKEN,
)


def get_policy(user_id: UUID) -> Policy:
    """`user_id` must belong to a linked user."""
    return db.session.get_one(Policy, user_id)


@atomic()
def set_policy(user_id: UUID, settings: PolicySettings) -> None:
    """Replace the user's policy and budgets. The caller holds the user's row lock."""
    db.session.merge(
        Policy(
            user_id=user_id,
            services=settings.services,
            region=settings.region,
            updated_at=get_current_time(),
        )
    )
    db.session.execute(
        delete(Budget).where(Budget.user_id == user_id, Budget.service.not_in(settings.services))
    )
    for service, limit_cents in settings.limit_cents_by_service.items():
        db.session.merge(Budget(user_id=user_id, service=service, limit_cents=limit_cents))
    publish_invalidation(user_id, *POLICY_DEPENDENT_TAGS)


def get_default_policy(company_id: UUID) -> PolicySettings:
    default_policy = db.session.get_one(DefaultPolicy, company_id)
    return PolicySettings.model_validate(default_policy, from_attributes=True)


@atomic()
def set_default_policy(company_id: UUID, settings: PolicySettings) -> None:
    db.session.merge(
        DefaultPolicy(
            company_id=company_id,
            region=settings.region,
            limit_cents_by_service=settings.limit_cents_by_service,
        )
    )
