from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, linked_user_auth
from ritpas.budgets import service
from ritpas.budgets.schemas import BudgetListResponse
from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("budgets", __name__, tag=CacheTag.BUDGETS)


@blueprint.get("/me/budgets")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(BudgetListResponse)
def list_budgets() -> BudgetListResponse:
    """List this month's limit and spending for each service of the signed-in user."""
    return service.list_budgets(get_current_user().id)
