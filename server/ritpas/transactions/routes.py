from uuid import UUID

from apiflask import APIBlueprint

from ritpas.accounts.authentication import get_current_user, linked_user_auth
from ritpas.core.realtime import CacheTag
from ritpas.transactions import queries
from ritpas.transactions.schemas import (
    TransactionListResponse,
    TransactionQuery,
    TransactionResponse,
)

blueprint = APIBlueprint("transactions", __name__, tag=CacheTag.TRANSACTIONS)


@blueprint.get("/transactions")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(TransactionQuery, location="query", arg_name="query")
@blueprint.output(TransactionListResponse)
def list_transactions(query: TransactionQuery) -> TransactionListResponse:
    """List the signed-in user's transactions by budget month, newest first."""
    return queries.list_transactions(get_current_user().id, query)


@blueprint.get("/transactions/<uuid:transaction_id>")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(TransactionResponse)
def get_transaction(transaction_id: UUID) -> TransactionResponse:
    """Get one of the signed-in user's transactions."""
    transaction = queries.get_transaction(get_current_user().id, transaction_id)
    return TransactionResponse.model_validate(transaction)
