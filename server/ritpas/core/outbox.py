"""The transactional outbox: side effects that commit with the use case that causes them.

A message is delivered at least once, and retried with backoff until its handler returns.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic, ParamSpec
from uuid import UUID, uuid4

import structlog
from celery import shared_task
from kombu.exceptions import OperationalError as BrokerError
from pydantic import validate_call
from pydantic_core import to_jsonable_python
from sqlalchemy import Index, delete, select, text, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ritpas.core.clock import get_current_time
from ritpas.core.database import (
    Base,
    CreationTime,
    UuidPrimaryKey,
    atomic,
    db,
    run_after_commit,
    select_for_update,
)
from ritpas.core.tasks import periodic_task

logger = structlog.get_logger()

DEFAULT_LEASE = timedelta(seconds=45)
MAX_BACKOFF_EXPONENT = 7
REQUEUE_BATCH_SIZE = 500
DELIVERED_RETENTION = timedelta(days=7)

P = ParamSpec("P")


class OutboxMessage(Base):
    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("delivered_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    task_name: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    delivered_at: Mapped[datetime | None]


@dataclass(frozen=True)
class OutboxTask(Generic[P]):
    name: str
    handler: Callable[P, None]
    lease: timedelta

    def enqueue(self, *args: P.args, **kwargs: P.kwargs) -> None:
        """Add a message to the enclosing `atomic` block. Arguments are IDs, never secrets."""
        payload = to_jsonable_python({"args": args, "kwargs": kwargs})
        message = OutboxMessage(id=uuid4(), task_name=self.name, payload=payload)
        db.session.add(message)
        run_after_commit(lambda: notify_worker(message.id))


outbox_task_by_name: dict[str, OutboxTask[...]] = {}


def outbox_task(
    name: str, lease: timedelta = DEFAULT_LEASE
) -> Callable[[Callable[P, None]], OutboxTask[P]]:
    """Register a handler, which must tolerate redelivery. Stored messages refer to it by `name`.

    `lease` is how long an attempt may run before the message is delivered again.
    """

    def register_handler(handler: Callable[P, None]) -> OutboxTask[P]:
        # validate_call converts the JSON payload back to the annotated types.
        task = OutboxTask(name, validate_call(handler), lease)
        outbox_task_by_name[name] = task
        return task

    return register_handler


def notify_worker(message_id: UUID) -> None:
    try:
        deliver_message.delay(message_id)
    except BrokerError:
        # requeue_due_messages picks the message up once the broker is back.
        logger.warning("outbox_broker_unavailable", message_id=message_id)


@atomic()
def lease_message(message_id: UUID) -> OutboxMessage | None:
    """Return None if the message is delivered, leased by another worker or in backoff."""
    now = get_current_time()
    message = db.session.scalar(select_for_update(OutboxMessage).filter_by(id=message_id))
    if message is None or message.delivered_at is not None or message.next_attempt_at > now:
        return None
    message.attempt_count += 1
    message.next_attempt_at = now + outbox_task_by_name[message.task_name].lease
    return message


@atomic()
def update_message(message_id: UUID, **values: datetime) -> None:
    db.session.execute(update(OutboxMessage).filter_by(id=message_id).values(values))


@shared_task(name="core.deliver_message")
def deliver_message(message_id: UUID) -> None:
    message = lease_message(message_id)
    if message is None:
        return
    task = outbox_task_by_name[message.task_name]
    attempt_count = message.attempt_count
    try:
        task.handler(*message.payload["args"], **message.payload["kwargs"])
    except Exception:
        logger.exception(
            "outbox_delivery_failed",
            task_name=task.name,
            message_id=message_id,
            attempt_count=attempt_count,
        )
        db.session.rollback()
        backoff = timedelta(seconds=2 ** min(attempt_count, MAX_BACKOFF_EXPONENT))
        update_message(message_id, next_attempt_at=get_current_time() + backoff)
    else:
        update_message(message_id, delivered_at=get_current_time())


@atomic()
def list_due_message_ids() -> list[UUID]:
    statement = (
        select(OutboxMessage.id)
        .where(OutboxMessage.delivered_at.is_(None))
        .where(OutboxMessage.next_attempt_at <= get_current_time())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(REQUEUE_BATCH_SIZE)
    )
    return list(db.session.scalars(statement))


@periodic_task("core.requeue_due_messages", timedelta(seconds=2))
def requeue_due_messages() -> None:
    for message_id in list_due_message_ids():
        notify_worker(message_id)


@periodic_task("core.delete_delivered_messages", timedelta(hours=1))
@atomic()
def delete_delivered_messages() -> None:
    cutoff = get_current_time() - DELIVERED_RETENTION
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.delivered_at < cutoff))
