"""The state machine of charging and parking sessions.

An event without a transition is ignored, which makes late and duplicate events harmless.
"""

from enum import StrEnum, auto


class SessionState(StrEnum):
    STARTING = "starting"
    ACTIVE = "active"
    STOPPING = "stopping"
    ENDED = "ended"
    FAILED = "failed"


class Phase(StrEnum):
    """The stored state. The API reports the coarser SessionState."""

    STARTING = "starting"
    START_FAILED = "start_failed"
    ACTIVE = "active"
    STOPPING = "stopping"
    STOP_FAILED = "stop_failed"
    # Closed without the operator's confirmation, so the session may still be running.
    END_ASSUMED = "end_assumed"
    ENDED = "ended"
    SETTLED = "settled"
    INVALIDATED = "invalidated"


class Event(StrEnum):
    CONFIRM_START = auto()
    FAIL_START = auto()
    REQUEST_STOP = auto()
    FAIL_STOP = auto()
    ASSUME_END = auto()
    REOPEN = auto()
    END = auto()
    SETTLE = auto()
    INVALIDATE = auto()


OPERATOR_OUTCOMES = {
    Event.END: Phase.ENDED,
    Event.SETTLE: Phase.SETTLED,
    Event.INVALIDATE: Phase.INVALIDATED,
}

TRANSITIONS: dict[Phase, dict[Event, Phase]] = {
    Phase.STARTING: {
        Event.CONFIRM_START: Phase.ACTIVE,
        Event.FAIL_START: Phase.START_FAILED,
        **OPERATOR_OUTCOMES,
    },
    Phase.START_FAILED: {Event.CONFIRM_START: Phase.ACTIVE, **OPERATOR_OUTCOMES},
    Phase.ACTIVE: {Event.REQUEST_STOP: Phase.STOPPING, **OPERATOR_OUTCOMES},
    Phase.STOPPING: {
        Event.FAIL_STOP: Phase.STOP_FAILED,
        Event.ASSUME_END: Phase.END_ASSUMED,
        **OPERATOR_OUTCOMES,
    },
    Phase.STOP_FAILED: {
        Event.REQUEST_STOP: Phase.STOPPING,
        Event.ASSUME_END: Phase.END_ASSUMED,
        **OPERATOR_OUTCOMES,
    },
    Phase.END_ASSUMED: {Event.REOPEN: Phase.ACTIVE, **OPERATOR_OUTCOMES},
    Phase.ENDED: {Event.SETTLE: Phase.SETTLED, Event.INVALIDATE: Phase.INVALIDATED},
    Phase.INVALIDATED: {Event.SETTLE: Phase.SETTLED},
    Phase.SETTLED: {},
}

STATE_BY_PHASE = {
    Phase.STARTING: SessionState.STARTING,
    Phase.START_FAILED: SessionState.FAILED,
    Phase.ACTIVE: SessionState.ACTIVE,
    Phase.STOPPING: SessionState.STOPPING,
    Phase.STOP_FAILED: SessionState.FAILED,
    Phase.END_ASSUMED: SessionState.ENDED,
    Phase.ENDED: SessionState.ENDED,
    Phase.SETTLED: SessionState.ENDED,
    Phase.INVALIDATED: SessionState.FAILED,
}

OPEN_PHASES = (Phase.STARTING, Phase.ACTIVE, Phase.STOPPING, Phase.STOP_FAILED)
UNCONFIRMED_PHASES = (Phase.STARTING, Phase.START_FAILED)
UNSETTLED_PHASES = (Phase.END_ASSUMED, Phase.ENDED)
