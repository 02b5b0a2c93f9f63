"""Which user a CDR is billed to."""

import json
from threading import Event

import pytest

from ritpas.accounts.models import User
from ritpas.core.database import atomic, db, lock_row
from ritpas.memberships.service import delete_account
from ritpas.sessions.cdrs import list_unbilled_cdrs
from tests.factories.charge_tokens import ActiveTokenFactory
from tests.sessions.support import ChargeOperatorApi, UserApi
from tests.support.concurrency import is_lock_awaited, run_concurrently
from tests.support.polling import wait_until


@pytest.fixture
def other_token():
    return ActiveTokenFactory()


@pytest.fixture
def other_api(other_token):
    return UserApi(other_token.account.user)


@pytest.fixture
def unknown_token_cpo(operator):
    return ChargeOperatorApi(operator, "UNKNOWN", session_id=None)


@pytest.fixture
def assign_original(user, run_command):
    def assign_original():
        records = map(json.loads, run_command("sessions", "list-unbilled").stdout.splitlines())
        [record_id] = [record["record_id"] for record in records if record["cdr"]["id"] == "Cdr1"]
        run_command("sessions", "assign-cdr", record_id, user.email)

    return assign_original


def test_replacement_with_a_corrected_token_is_billed_to_that_tokens_user(
    api, rfid_cpo, other_token, other_api
):
    rfid_cpo.push_cdr()
    rfid_cpo.push_credit_cdr()

    rfid_cpo.push_cdr(id="Cdr2", cdr_token={"uid": other_token.uid, "type": "RFID"})

    assert (api.get_spent_cents("charge"), other_api.get_spent_cents("charge")) == (0, 1210)


def test_token_session_with_the_reference_of_another_users_start_is_not_billed_to_that_user(
    api, operator, charging_id, other_token, other_api
):
    cpo = ChargeOperatorApi(operator, other_token.uid, authorization_reference=charging_id)

    cpo.push_session("ACTIVE")
    cpo.push_cdr()

    assert (api.get_spent_cents("charge"), other_api.get_spent_cents("charge")) == (0, 1210)


def test_cdr_with_an_unknown_token_is_billed_by_its_reference(api, cpo):
    cpo.push_cdr(cdr_token={"uid": "UNKNOWN", "type": "OTHER"})

    assert api.get_spent_cents("charge") == 1210


def test_credit_follows_an_original_that_was_assigned_earlier(
    api, unknown_token_cpo, assign_original
):
    unknown_token_cpo.push_cdr()
    assign_original()

    unknown_token_cpo.push_credit_cdr()

    assert api.list_transactions("amountCents") == [(-1210,), (1210,)]


def test_assigning_an_original_assigns_its_credit(api, unknown_token_cpo, assign_original):
    unknown_token_cpo.push_cdr()
    unknown_token_cpo.push_credit_cdr()

    assign_original()

    assert api.list_transactions("amountCents") == [(-1210,), (1210,)]


def test_cdr_that_arrives_during_account_deletion_is_billed(user, rfid_cpo):
    user_id = user.id
    user_locked = Event()

    @atomic()
    def delete_account_while_cdr_waits():
        locked_user = db.session.get_one(User, user_id)
        lock_row(locked_user)
        user_locked.set()
        wait_until(is_lock_awaited)
        delete_account(locked_user)

    def push_cdr():
        wait_until(user_locked.is_set)
        rfid_cpo.push_cdr()

    run_concurrently([delete_account_while_cdr_waits, push_cdr])

    assert list_unbilled_cdrs() == []
