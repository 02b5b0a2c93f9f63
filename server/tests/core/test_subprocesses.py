import os
from functools import partial
from subprocess import CalledProcessError
from threading import BoundedSemaphore

import pytest

from ritpas.claims.errors import InvalidReceiptError
from ritpas.claims.images import convert_receipt
from ritpas.core import subprocesses
from ritpas.core.errors import ServiceUnavailableError
from ritpas.core.subprocesses import call_in_child_process
from tests.factories.claims import PHOTO


def test_call_runs_in_a_child_of_this_process():
    assert call_in_child_process(os.getppid) == os.getpid()


def test_binary_result_is_returned_unchanged():
    assert call_in_child_process(partial(convert_receipt, PHOTO)) == convert_receipt(PHOTO)


def test_api_error_reaches_the_caller():
    with pytest.raises(InvalidReceiptError):
        call_in_child_process(partial(convert_receipt, b"not an image"))


def test_crash_of_the_child_raises_an_error():
    with pytest.raises(CalledProcessError):
        call_in_child_process(partial(os._exit, 139))


def test_call_is_refused_when_too_many_are_pending(monkeypatch):
    monkeypatch.setattr(subprocesses, "pending_call_semaphore", BoundedSemaphore(0))

    with pytest.raises(ServiceUnavailableError):
        call_in_child_process(os.getppid)
