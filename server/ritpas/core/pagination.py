"""Keyset pagination for lists of the form `{items, nextCursor}`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import Field
from sqlalchemy import Select

from ritpas.core.database import db
from ritpas.core.schemas import QueryModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

RowT = TypeVar("RowT")


class PageQuery(QueryModel):
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


@dataclass(frozen=True)
class Page(Generic[RowT]):
    items: Sequence[RowT]
    next_cursor: str | None


def fetch_page(
    statement: Select[RowT], page_size: int, get_cursor: Callable[[RowT], str]
) -> Page[RowT]:
    """`statement` is ordered, and already filtered to the rows after the request's cursor."""
    rows = db.session.scalars(statement.limit(page_size + 1)).all()
    items = rows[:page_size]
    return Page(items, get_cursor(items[-1]) if len(rows) > page_size else None)
