from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from ritpas.accounts.models import Role
from ritpas.accounts.schemas import MAX_NAME_LENGTH
from ritpas.core.pagination import PageQuery
from ritpas.core.schemas import ResponseModel


class CompanyUserQuery(PageQuery):
    search: str = Field("", max_length=MAX_NAME_LENGTH, description="Part of a name or address.")
    cursor: UUID | None = None


class CompanyUserResponse(ResponseModel):
    id: UUID
    email: str
    name: str | None
    role: Role
    is_active: bool


class CompanyUserListResponse(ResponseModel):
    items: list[CompanyUserResponse]
    next_cursor: str | None


class CompanyResponse(ResponseModel):
    id: UUID
    name: str
    invite_code: str


class AuditLogQuery(PageQuery):
    cursor: str | None = Field(None, pattern=r"^[0-9]{1,18}$")


class AuditLogEntryResponse(ResponseModel):
    admin_id: UUID
    action: str
    target_id: UUID
    details: dict[str, Any]
    created_at: datetime


class AuditLogResponse(ResponseModel):
    items: list[AuditLogEntryResponse]
    next_cursor: str | None
