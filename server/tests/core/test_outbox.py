from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import select

from ritpas.core import outbox
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from tests.support.concurrency import run_concurrently
from tests.support.outbox import deliver_outbox

ITEM_ID = UUID(int=1)


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(get_current_time(), tick=False)


@pytest.fixture
def handler():
    return Mock(return_value=None)


@pytest.fixture
def enqueue_message(handler):
    @outbox.outbox_task("tests.handle_item")
    def handle_item(item_id: UUID):
        handler(item_id)

    return atomic()(lambda: handle_item.enqueue(ITEM_ID))


def test_handler_receives_its_typed_argument(enqueue_message, handler):
    enqueue_message()

    deliver_outbox()

    handler.assert_called_once_with(ITEM_ID)


def test_message_is_discarded_when_the_outer_transaction_rolls_back(enqueue_message):
    with suppress(ValueError), atomic():
        enqueue_message()
        raise ValueError

    assert outbox.list_due_message_ids() == []


def test_concurrent_deliveries_call_the_handler_once(enqueue_message, handler):
    enqueue_message()
    [message_id] = outbox.list_due_message_ids()

    run_concurrently([lambda: outbox.deliver_message.run(message_id)] * 5)

    assert handler.call_count == 1


@pytest.mark.parametrize(("delay_seconds", "expected_call_count"), [(1, 1), (2, 2)])
def test_failed_message_is_retried_after_its_backoff(
    enqueue_message, handler, time_machine, delay_seconds, expected_call_count
):
    handler.side_effect = ConnectionError
    enqueue_message()
    deliver_outbox()

    time_machine.shift(delay_seconds)
    deliver_outbox()

    assert handler.call_count == expected_call_count


def test_message_of_a_killed_worker_is_delivered_after_its_lease(
    enqueue_message, handler, time_machine
):
    enqueue_message()
    outbox.lease_message(*outbox.list_due_message_ids())

    time_machine.shift(45)
    deliver_outbox()

    assert handler.call_count == 1


def test_cleanup_deletes_only_delivered_messages(enqueue_message, time_machine):
    enqueue_message()
    deliver_outbox()
    enqueue_message()
    time_machine.shift(timedelta(days=8))

    outbox.delete_delivered_messages()

    assert db.session.scalars(select(outbox.OutboxMessage.delivered_at)).all() == [None]
