from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from ritpas.accounts.models import User
from ritpas.admin.models import AuditLogEntry
from ritpas.admin.schemas import AuditLogQuery, AuditLogResponse
from ritpas.core.database import db
from ritpas.core.pagination import fetch_page
from ritpas.core.realtime import CacheTag, publish_invalidation


def record_change(
    admin: User, action: str, target_id: UUID, details: BaseModel | None = None
) -> None:
    """Add the entry to the enclosing `atomic` block, so that it commits with the change."""
    db.session.add(
        AuditLogEntry(
            company_id=admin.company_id,
            admin_id=admin.id,
            action=action,
            target_id=target_id,
            details=details.model_dump(mode="json", by_alias=True) if details else {},
        )
    )
    publish_invalidation(admin.id, CacheTag.ADMIN)


def list_entries(admin: User, query: AuditLogQuery) -> AuditLogResponse:
    statement = (
        select(AuditLogEntry)
        .where(AuditLogEntry.company_id == admin.company_id)
        .order_by(AuditLogEntry.id.desc())
    )
    if query.cursor is not None:
        statement = statement.where(AuditLogEntry.id < int(query.cursor))
    page = fetch_page(statement, query.limit, lambda entry: str(entry.id))
    return AuditLogResponse.model_validate(page)
