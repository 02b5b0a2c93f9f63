from apiflask import APIBlueprint, EmptySchema
from flask import Response

from ritpas.accounts.authentication import get_current_user, get_current_user_key, user_auth
from ritpas.accounts.schemas import UserResponse
from ritpas.core.rate_limits import is_rejected_attempt, limiter
from ritpas.core.realtime import CacheTag
from ritpas.memberships import service
from ritpas.memberships.schemas import LinkCompanyRequest

blueprint = APIBlueprint("memberships", __name__, tag=CacheTag.ME)


@blueprint.post("/auth/link-company")
@blueprint.auth_required(user_auth)
@limiter.limit("100 per hour", deduct_when=is_rejected_attempt)
@limiter.limit("10 per 15 minutes", key_func=get_current_user_key)
@blueprint.input(LinkCompanyRequest, arg_name="body")
@blueprint.output(UserResponse)
def link_company(body: LinkCompanyRequest) -> UserResponse:
    """Link the signed-in user to the company that has this invite code."""
    return UserResponse.model_validate(service.link_company(get_current_user(), body.invite_code))


@blueprint.delete("/me")
@blueprint.auth_required(user_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(tags=[CacheTag.AUTH])
def delete_account() -> Response:
    """Deactivate the account and erase its personal data. Financial records are kept."""
    service.delete_account(get_current_user())
    return Response(status=204)
