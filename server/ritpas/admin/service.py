"""What an admin does to their own company. Every change is audit-logged."""

from uuid import UUID

from sqlalchemy import func, or_, select, tuple_

from ritpas.accounts.models import Company, User
from ritpas.admin.audit_log import record_change
from ritpas.admin.errors import SelfDeactivationError
from ritpas.admin.schemas import CompanyUserQuery
from ritpas.core.database import atomic, db, lock_row
from ritpas.core.errors import NotFoundError
from ritpas.core.pagination import Page, fetch_page
from ritpas.memberships import companies
from ritpas.memberships import service as memberships_service
from ritpas.policies import service as policies_service
from ritpas.policies.models import Policy
from ritpas.policies.schemas import PolicySettings


def get_company_user(admin: User, user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None or user.is_deleted or user.company_id != admin.company_id:
        raise NotFoundError
    return user


def list_company_users(admin: User, query: CompanyUserQuery) -> Page[User]:
    """List by name. Deleted accounts have no name or address, so no search matches them."""
    sort_name = func.lower(func.coalesce(User.name, User.email, ""))
    search = query.search.strip()
    statement = (
        select(User)
        .where(User.company_id == admin.company_id)
        .where(
            or_(
                User.name.icontains(search, autoescape=True),
                User.email.icontains(search, autoescape=True),
            )
        )
        .order_by(sort_name, User.id)
    )
    if query.cursor is not None:
        cursor_id = get_company_user(admin, query.cursor).id
        cursor_name = db.session.scalar(select(sort_name).where(User.id == cursor_id))
        statement = statement.where(tuple_(sort_name, User.id) > (cursor_name, cursor_id))
    return fetch_page(statement, query.limit, lambda user: str(user.id))


@atomic()
def set_user_policy(admin: User, user_id: UUID, settings: PolicySettings) -> Policy:
    user = get_company_user(admin, user_id)
    lock_row(user)
    policies_service.set_policy(user.id, settings)
    record_change(admin, "user.policy_set", user.id, settings)
    return policies_service.get_policy(user.id)


@atomic()
def set_default_policy(admin: User, settings: PolicySettings) -> None:
    company = admin.linked_company
    policies_service.set_default_policy(company.id, settings)
    record_change(admin, "company.default_policy_set", company.id, settings)


@atomic()
def rotate_invite_code(admin: User) -> Company:
    company = admin.linked_company
    companies.rotate_invite_code(company)
    record_change(admin, "company.invite_code_rotated", company.id)
    return company


@atomic()
def deactivate_user(admin: User, user_id: UUID) -> User:
    user = get_company_user(admin, user_id)
    if user.id == admin.id:
        raise SelfDeactivationError
    memberships_service.deactivate_user(user)
    record_change(admin, "user.deactivated", user.id)
    return user
