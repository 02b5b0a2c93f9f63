from ritpas.core.database import atomic, db
from ritpas.core.realtime import CacheTag, publish_invalidation
from ritpas.transactions.models import Transaction


@atomic()
def save_transaction(transaction: Transaction) -> Transaction:
    """Write a new or modified transaction, and notify the user's open apps."""
    db.session.add(transaction)
    db.session.flush()
    publish_invalidation(transaction.user_id, CacheTag.TRANSACTIONS, CacheTag.BUDGETS)
    return transaction
