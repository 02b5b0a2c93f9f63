from apiflask import APIBlueprint, EmptySchema
from flask import Response

from ritpas.accounts import service
from ritpas.accounts.authentication import (
    get_current_auth_session,
    get_current_user,
    get_current_user_key,
    user_auth,
)
from ritpas.accounts.schemas import SetPasswordRequest, UpdateUserRequest, UserResponse
from ritpas.core.rate_limits import limiter
from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("accounts", __name__, tag=CacheTag.ME)


@blueprint.get("/me")
@blueprint.auth_required(user_auth)
@blueprint.output(UserResponse)
def get_me() -> UserResponse:
    """Get the signed-in user."""
    return UserResponse.model_validate(get_current_user())


@blueprint.patch("/me")
@blueprint.auth_required(user_auth)
@blueprint.input(UpdateUserRequest, arg_name="body")
@blueprint.output(UserResponse)
def update_me(body: UpdateUserRequest) -> UserResponse:
    """Change the name, language or background location setting. Omitted fields stay as they are."""
    return UserResponse.model_validate(service.update_user(get_current_user(), body))


@blueprint.put("/me/password")
@blueprint.auth_required(user_auth)
@limiter.limit("10 per 15 minutes", key_func=get_current_user_key)
@blueprint.input(SetPasswordRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def set_password(body: SetPasswordRequest) -> Response:
    """Set the password, and sign out every other device."""
    service.change_password(get_current_auth_session(), body)
    return Response(status=204)
