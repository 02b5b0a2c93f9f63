"""Credit CDRs, and further CDRs for one session."""

from itertools import permutations

import pytest

from ritpas.sessions.cdrs import list_unbilled_cdrs
from tests.sessions.support import pick_fields

REPLACEMENT_FIELDS = {"id": "Cdr2", "total_cost": {"excl_vat": 5, "incl_vat": 6.05}}


def list_unbilled_statuses():
    return [record.status for record in list_unbilled_cdrs()]


@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
def test_original_credit_and_replacement_add_up_in_any_order(api, ended_id, cpo, order):
    cdrs = [cpo.build_cdr(), cpo.build_credit_cdr(), cpo.build_cdr(**REPLACEMENT_FIELDS)]

    for index in order:
        cpo.push_cdr(**cdrs[index])

    assert api.list_transactions("amountCents", "vatCents", "kwh") == [
        (-1210, -210, -20),
        (605, 105, 20),
        (1210, 210, 20),
    ]
    assert pick_fields(api.get_session(ended_id), "costCents", "kwh") == (605, 20)


@pytest.mark.usefixtures("ended_id")
def test_second_cdr_for_one_period_is_not_billed_without_a_credit(api, cpo):
    cpo.push_cdr()

    cpo.push_cdr(**REPLACEMENT_FIELDS)

    assert api.get_spent_cents("charge") == 1210
    assert list_unbilled_statuses() == ["awaiting_credit"]


@pytest.mark.usefixtures("ended_id")
def test_cdrs_for_consecutive_periods_of_one_session_are_both_billed(api, cpo):
    cpo.push_cdr(end_date_time="2027-03-10T10:15:00Z")

    cpo.push_cdr(start_date_time="2027-03-10T10:15:00Z", **REPLACEMENT_FIELDS)

    assert api.list_transactions("amountCents") == [(605,), (1210,)]


def test_credit_waits_for_its_original(api, cpo):
    cpo.push_credit_cdr()

    assert api.list_transactions("id") == []
    assert list_unbilled_statuses() == ["awaiting_original"]


def test_one_cdr_is_credited_once(api, cpo):
    cpo.push_cdr()
    cpo.push_credit_cdr()

    cpo.push_credit_cdr(id="Cdr1-C2")

    assert api.list_transactions("amountCents") == [(-1210,), (1210,)]


def test_credit_without_vat_cancels_an_original_with_vat(api, cpo):
    cpo.push_cdr(total_cost={"excl_vat": 10, "incl_vat": 11.9})

    cpo.push_credit_cdr(total_cost={"excl_vat": -10})

    assert api.list_transactions("amountCents", "vatCents") == [(-1190, -190), (1190, 190)]


def test_credit_cancels_its_original_after_the_vat_rate_changed(api, cpo, operator, run_command):
    cpo.push_cdr(total_cost={"excl_vat": 10})
    assert run_command("operators", "set-vat", operator.name, "9").exit_code == 0

    cpo.push_credit_cdr(total_cost={"excl_vat": -10})

    assert api.list_transactions("amountCents") == [(-1210,), (1210,)]


def test_credit_without_a_minus_sign_is_not_a_debit(api, cpo):
    cpo.push_cdr()

    cpo.push_credit_cdr(total_cost={"excl_vat": 10, "incl_vat": 12.1})

    assert api.list_transactions("amountCents", "vatCents") == [(-1210, -210), (1210, 210)]


@pytest.mark.usefixtures("ended_id")
def test_late_cdrs_count_in_the_month_of_the_session(api, cpo, advance_time):
    cdrs = [cpo.build_cdr(), cpo.build_credit_cdr(), cpo.build_cdr(**REPLACEMENT_FIELDS)]
    advance_time(days=40)

    for cdr in cdrs:
        cpo.push_cdr(**cdr)

    assert api.list_transactions("budgetMonth") == [("2027-03-01",)] * 3
    assert api.get_spent_cents("charge") == 0
