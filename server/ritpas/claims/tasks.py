from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from ritpas.claims.models import ClaimStatus, ExpenseClaim
from ritpas.claims.receipts import delete_receipt
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.core.outbox import outbox_task
from ritpas.core.tasks import periodic_task

DRAFT_RETENTION = timedelta(days=30)


@outbox_task("claims.delete_unused_receipt")
def delete_unused_receipt(receipt_id: UUID) -> None:
    delete_receipt(receipt_id)


@periodic_task("claims.delete_abandoned_drafts", timedelta(hours=6))
@atomic()
def delete_abandoned_drafts() -> None:
    """A phone that still has the draft sends its fields again, so this loses nothing."""
    cutoff = get_current_time() - DRAFT_RETENTION
    db.session.execute(
        delete(ExpenseClaim).where(
            ExpenseClaim.status == ClaimStatus.DRAFT, ExpenseClaim.created_at < cutoff
        )
    )
