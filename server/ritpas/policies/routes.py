from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, linked_user_auth
from ritpas.core.realtime import CacheTag
from ritpas.policies import service
from ritpas.policies.schemas import PolicyResponse

blueprint = APIBlueprint("policies", __name__, tag=CacheTag.POLICY)


@blueprint.get("/me/policy")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(PolicyResponse)
def get_policy() -> PolicyResponse:
    """Get the services and the region that the signed-in user may use."""
    return PolicyResponse.model_validate(service.get_policy(get_current_user().id))
