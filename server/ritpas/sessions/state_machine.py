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
    ENDED = "ended"
    SETTLED = "settled"
    INVALIDATED = "invalidated"


class Event(StrEnum):
    CONFIRM_START = auto()
    FAIL_START = auto()
    REQUEST_STOP = auto()
    FAIL_STOP = auto()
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
    Phase.STOPPING: {Event.FAIL_STOP: Phase.STOP_FAILED, **OPERATOR_OUTCOMES},
    Phase.STOP_FAILED: {Event.REQUEST_STOP: Phase.STOPPING, **OPERATOR_OUTCOMES},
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
    Phase.ENDED: SessionState.ENDED,
    Phase.SETTLED: SessionState.ENDED,
    Phase.INVALIDATED: SessionState.FAILED,
}

OPEN_PHASES = (Phase.STARTING, Phase.ACTIVE, Phase.STOPPING, Phase.STOP_FAILED)
UNCONFIRMED_PHASES = (Phase.STARTING, Phase.START_FAILED)
