"""Operator events in any order, with duplicates, interleaved with stops and timeouts."""

from datetime import timedelta
from functools import partial
from uuid import uuid4

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from ritpas.core.database import db
from ritpas.sessions.models import MobilitySession
from ritpas.sessions.tasks import (
    advance_overdue_sessions,
    pull_charge_operators,
    retry_failed_stops,
)
from ritpas.transactions.queries import SPENT_CENTS
from tests.factories.accounts import UserFactory
from tests.factories.charge_tokens import ActiveTokenFactory
from tests.factories.operators import get_or_create_operator
from tests.sessions.support import (
    START_TIME,
    ChargeOperatorApi,
    UserApi,
    create_connector,
    format_time_from_now,
    list_start_commands,
    list_stop_commands,
)
from tests.support.database import delete_all_rows
from tests.support.outbox import deliver_outbox

CDR_INDEXES = st.integers(0, 2)
COMMAND_RESULTS = st.sampled_from(["ACCEPTED", "REJECTED", "TIMEOUT", "UNKNOWN_SESSION"])
# Status, kWh, and minutes after the start.
SESSION_VERSIONS = st.sampled_from(
    [
        ("PENDING", 0, 0),
        ("ACTIVE", 0, 0),
        ("ACTIVE", 9, 15),
        ("COMPLETED", 19, 30),
        ("INVALID", 19, 31),
    ]
)


class OperatorEventMachine(RuleBasedStateMachine):
    """One charging session of EUR 12.10, which the operator later corrects to EUR 6.05."""

    def __init__(self, clients, time_machine):
        super().__init__()
        db.session.remove()
        delete_all_rows()
        time_machine.move_to(START_TIME)
        clients.ocpi.requests.clear()
        self.clients = clients
        self.time_machine = time_machine
        self.user = UserFactory()
        self.api = UserApi(self.user)
        self.cdrs = []

    @initialize(is_app_start=st.booleans(), has_reference=st.booleans(), has_id=st.booleans())
    def start_session(self, is_app_start, has_reference, has_id):
        connector = create_connector()
        operator = get_or_create_operator()
        fields = {} if has_reference else {"authorization_reference": str(uuid4())}
        if is_app_start:
            self.api.start_charging(connector)
            deliver_outbox()
            [command] = list_start_commands(self.clients)
            self.cpo = ChargeOperatorApi.from_start_command(operator, command, **fields)
        else:
            self.cpo = ChargeOperatorApi(operator, ActiveTokenFactory(user=self.user).uid, **fields)

        cdr_fields = {
            "end_date_time": format_time_from_now(minutes=30),
            "session_id": "Session1" if has_id else None,
        }
        self.cdrs = [
            self.cpo.build_cdr(**cdr_fields),
            self.cpo.build_credit_cdr(**cdr_fields),
            self.cpo.build_cdr(id="Cdr2", total_cost={"excl_vat": 5}, **cdr_fields),
        ]

    @rule(version=SESSION_VERSIONS)
    def push_session(self, version):
        status, kwh, minutes = version
        timestamp = (START_TIME + timedelta(minutes=minutes)).isoformat()
        end = timestamp if status == "COMPLETED" else None
        self.cpo.push_session(status, kwh=kwh, last_updated=timestamp, end_date_time=end)

    @rule(index=CDR_INDEXES)
    def push_cdr(self, index):
        self.cpo.push_cdr(**self.cdrs[index])

    @rule(indexes=st.lists(CDR_INDEXES, max_size=2))
    def pull_cdrs(self, indexes):
        self.clients.ocpi.objects_by_module["cdrs"] = [self.cdrs[index] for index in indexes]
        pull_charge_operators()

    @rule(result=COMMAND_RESULTS)
    def push_command_results(self, result):
        for command in list_start_commands(self.clients) + list_stop_commands(self.clients):
            self.cpo.push_command_result(command, result)

    @rule()
    def stop_session(self):
        for session in self.api.list_sessions():
            assert self.api.stop_session(session["id"]).status_code == 200
        deliver_outbox()

    @rule(seconds=st.sampled_from([61, 86_400]))
    def advance_time(self, seconds):
        self.time_machine.shift(seconds)
        advance_overdue_sessions()
        retry_failed_stops()
        deliver_outbox()

    @invariant()
    def check_user_never_pays_twice(self):
        assert 0 <= db.session.scalar(select(SPENT_CENTS)) <= 1210

    @invariant()
    def check_session_is_not_duplicated(self):
        assert len(db.session.scalars(select(MobilitySession.id)).all()) <= 1

    def teardown(self):
        if not self.cdrs:
            return
        self.pull_cdrs([0, 1, 2])

        assert self.api.list_open_session_ids() == []
        assert self.api.list_transactions("amountCents", "status") == [
            (-1210, "settled"),
            (605, "settled"),
            (1210, "settled"),
        ]


def test_each_operator_record_is_billed_exactly_once(clients, time_machine):
    run_state_machine_as_test(
        partial(OperatorEventMachine, clients, time_machine),
        settings=settings(
            max_examples=40,
            stateful_step_count=12,
            deadline=None,
            derandomize=True,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
