from uuid import UUID

from pydantic import Field

from ritpas.core.schemas import RequestModel, ResponseModel
from ritpas.statements.periods import PERIOD_PATTERN


class StatementRequest(RequestModel):
    period: str = Field(pattern=PERIOD_PATTERN, examples=["2027-01", "2026-Q4"])


class StatementResponse(ResponseModel):
    id: UUID
    period: str
    email: str = Field(description="The address that receives the download link.")
