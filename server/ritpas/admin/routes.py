from uuid import UUID

from apiflask import APIBlueprint

from ritpas.accounts.authentication import admin_auth, get_current_user
from ritpas.admin import audit_log, service
from ritpas.admin.schemas import (
    AuditLogQuery,
    AuditLogResponse,
    CompanyResponse,
    CompanyUserListResponse,
    CompanyUserQuery,
    CompanyUserResponse,
)
from ritpas.budgets.schemas import BudgetListResponse
from ritpas.budgets.service import list_budgets
from ritpas.core.realtime import CacheTag
from ritpas.policies import service as policies_service
from ritpas.policies.schemas import PolicyResponse, PolicySettings

blueprint = APIBlueprint("admin", __name__, tag=CacheTag.ADMIN, url_prefix="/admin")


@blueprint.get("/users")
@blueprint.auth_required(admin_auth)
@blueprint.input(CompanyUserQuery, location="query", arg_name="query")
@blueprint.output(CompanyUserListResponse)
def list_company_users(query: CompanyUserQuery) -> CompanyUserListResponse:
    """List the company's drivers and admins by name."""
    page = service.list_company_users(get_current_user(), query)
    return CompanyUserListResponse.model_validate(page)


@blueprint.get("/users/<uuid:user_id>/policy")
@blueprint.auth_required(admin_auth)
@blueprint.output(PolicyResponse)
def get_user_policy(user_id: UUID) -> PolicyResponse:
    """Get a user's policy, as that user sees it."""
    user = service.get_company_user(get_current_user(), user_id)
    return PolicyResponse.model_validate(policies_service.get_policy(user.id))


@blueprint.get("/users/<uuid:user_id>/budgets")
@blueprint.auth_required(admin_auth)
@blueprint.output(BudgetListResponse)
def list_user_budgets(user_id: UUID) -> BudgetListResponse:
    """List a user's budgets of this month, as that user sees them."""
    return list_budgets(service.get_company_user(get_current_user(), user_id).id)


@blueprint.put("/users/<uuid:user_id>/policy")
@blueprint.auth_required(admin_auth)
@blueprint.input(PolicySettings, arg_name="body")
@blueprint.output(PolicyResponse)
def set_user_policy(user_id: UUID, body: PolicySettings) -> PolicyResponse:
    """Replace a user's services, region and budgets. The change applies at once."""
    return PolicyResponse.model_validate(service.set_user_policy(get_current_user(), user_id, body))


@blueprint.post("/users/<uuid:user_id>/deactivate")
@blueprint.auth_required(admin_auth)
@blueprint.output(CompanyUserResponse)
def deactivate_user(user_id: UUID) -> CompanyUserResponse:
    """Deactivate a user.

    Signs out their devices, stops their sessions, blocks their card and tokens, and rotates the
    company's invite code.
    """
    return CompanyUserResponse.model_validate(service.deactivate_user(get_current_user(), user_id))


@blueprint.get("/company")
@blueprint.auth_required(admin_auth)
@blueprint.output(CompanyResponse)
def get_company() -> CompanyResponse:
    """Get the company with its current invite code."""
    return CompanyResponse.model_validate(get_current_user().linked_company)


@blueprint.post("/company/rotate-invite-code")
@blueprint.auth_required(admin_auth)
@blueprint.output(CompanyResponse)
def rotate_invite_code() -> CompanyResponse:
    """Replace the invite code. The previous one stops working."""
    return CompanyResponse.model_validate(service.rotate_invite_code(get_current_user()))


@blueprint.get("/company/default-policy")
@blueprint.auth_required(admin_auth)
@blueprint.output(PolicySettings)
def get_default_policy() -> PolicySettings:
    """Get the policy that a user receives on linking."""
    return policies_service.get_default_policy(get_current_user().linked_company.id)


@blueprint.put("/company/default-policy")
@blueprint.auth_required(admin_auth)
@blueprint.input(PolicySettings, arg_name="body")
@blueprint.output(PolicySettings)
def set_default_policy(body: PolicySettings) -> PolicySettings:
    """Replace the default policy. Users who are already linked keep theirs."""
    service.set_default_policy(get_current_user(), body)
    return body


@blueprint.get("/audit-log")
@blueprint.auth_required(admin_auth)
@blueprint.input(AuditLogQuery, location="query", arg_name="query")
@blueprint.output(AuditLogResponse)
def list_audit_log(query: AuditLogQuery) -> AuditLogResponse:
    """List the changes that the company's admins made, newest first."""
    return audit_log.list_entries(get_current_user(), query)
