from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric, UniqueConstraint, case, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from ritpas.accounts.models import User
from ritpas.core.clock import get_current_time
from ritpas.core.database import Base, CreationTime, UuidPrimaryKey
from ritpas.locations.models import Connector, Location, OcpiDocument
from ritpas.operators.models import Operator
from ritpas.sessions.estimates import estimate_charging_cents, estimate_parking_cents
from ritpas.sessions.state_machine import (
    OPEN_PHASES,
    STATE_BY_PHASE,
    TRANSITIONS,
    Event,
    Phase,
    SessionState,
)
from ritpas.transactions.models import Transaction

COMMAND_TIMEOUT = timedelta(seconds=60)
STOP_RETRY_PERIOD = timedelta(hours=24)

# No constraint may refuse what an operator reports, so the sessions that a report created or
# reopened are exempt.
EXCLUSIVE_SESSION_SQL = "idempotency_key IS NOT NULL AND ended_at IS NULL AND NOT is_reopened"

UnitsPerEuro = Annotated[Decimal, mapped_column(Numeric(12, 6))]


class SessionType(StrEnum):
    """Each value is also a Service."""

    CHARGE = "charge"
    PARK = "park"


class SessionOrigin(StrEnum):
    APP = "app"
    TOKEN = "token"


class FailureReason(StrEnum):
    TIMEOUT = "timeout"
    REFUSED = "refused"
    CONNECTOR_OCCUPIED = "connector_occupied"
    CONNECTOR_OFFLINE = "connector_offline"
    NOT_SUPPORTED = "not_supported"
    CANCELLED = "cancelled"
    INVALIDATED = "invalidated"


class CdrStatus(StrEnum):
    UNASSIGNED = "unassigned"
    AWAITING_RATE = "awaiting_rate"
    AWAITING_ORIGINAL = "awaiting_original"
    AWAITING_CREDIT = "awaiting_credit"
    BILLED = "billed"
    CREDITED = "credited"


class MobilitySession(Base):
    """A charging or parking session. It is open while `ended_at` is NULL."""

    __tablename__ = "mobility_sessions"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(
            "uq_mobility_sessions_operator_session",
            *("party_country_code", "party_id", "operator_session_id"),
            unique=True,
        ),
        Index(
            "uq_mobility_sessions_open_user",
            *("user_id", "type"),
            unique=True,
            postgresql_where=text(EXCLUSIVE_SESSION_SQL),
        ),
        Index(
            "uq_mobility_sessions_open_evse",
            "evse_id",
            unique=True,
            postgresql_where=text(EXCLUSIVE_SESSION_SQL),
        ),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("ended_at IS NULL")),
        Index(None, "phase", "ended_at"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[SessionType]
    origin: Mapped[SessionOrigin] = mapped_column(default=SessionOrigin.APP)
    idempotency_key: Mapped[str | None]
    # The body that a repeated `idempotency_key` must match.
    start_request: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    revision: Mapped[int] = mapped_column(default=0)

    phase: Mapped[Phase] = mapped_column(default=Phase.STARTING)
    failure_reason: Mapped[FailureReason | None]
    is_reopened: Mapped[bool] = mapped_column(default=False)
    # The latest command to the operator. Earlier ones are neither retried nor awaited.
    command_id: Mapped[UUID | None] = mapped_column(unique=True)

    created_at: Mapped[CreationTime]
    state_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The time of the request, until the operator reports its own.
    started_at: Mapped[CreationTime]
    ends_at: Mapped[datetime | None] = mapped_column()
    stop_requested_at: Mapped[datetime | None] = mapped_column()
    ended_at: Mapped[datetime | None]
    # When `lifecycle.enforce_deadline` ends the current phase.
    deadline_at: Mapped[datetime | None] = column_property(
        case(
            (phase.in_([Phase.STARTING, Phase.STOPPING]), state_changed_at + COMMAND_TIMEOUT),
            (phase == Phase.ACTIVE, ends_at),
            (phase == Phase.STOP_FAILED, stop_requested_at + STOP_RETRY_PERIOD),
        )
    )

    # NULL for a token session at a location that the operator has not sent.
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("locations.id"))
    connector_id: Mapped[UUID | None] = mapped_column(ForeignKey("connectors.id"))
    # Not a foreign key: it is derived from the OCPI IDs, also for an unknown EVSE.
    evse_id: Mapped[UUID | None]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    party_country_code: Mapped[str | None]
    party_id: Mapped[str | None]
    # In upper case; OperatorSession.document has the operator's spelling.
    operator_session_id: Mapped[str | None]
    # `last_updated` of the newest OCPI Session.
    reported_at: Mapped[datetime | None]
    kwh: Mapped[Decimal | None] = mapped_column(Numeric(12, 3))
    power_kw: Mapped[float | None]
    battery_percent: Mapped[int | None]

    license_plate: Mapped[str | None]
    license_plate_country_code: Mapped[str | None]

    # Of the tariffs and `operator_cost_cents`, which all include VAT.
    currency: Mapped[str] = mapped_column(default=Transaction.currency)
    tariff_cents_per_kwh: Mapped[int | None]
    tariff_cents_per_hour: Mapped[int | None]
    # The operator's running total; once settled, the sum of its records.
    operator_cost_cents: Mapped[int | None] = mapped_column(BigInteger)
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))

    user: Mapped[User] = relationship()
    location: Mapped[Location | None] = relationship()
    connector: Mapped[Connector | None] = relationship()
    operator: Mapped[Operator | None] = relationship()

    @property
    def state(self) -> SessionState:
        return STATE_BY_PHASE[self.phase]

    @property
    def failed_command(self) -> str | None:
        return {Phase.START_FAILED: "start", Phase.STOP_FAILED: "stop"}.get(self.phase)

    @property
    def is_settled(self) -> bool:
        return self.phase == Phase.SETTLED

    @property
    def cost_cents(self) -> int | None:
        if self.phase in (Phase.START_FAILED, Phase.INVALIDATED):
            return None
        if not self.is_settled and self.tariff_cents_per_kwh is not None:
            return estimate_charging_cents(self.kwh or Decimal(0), self.tariff_cents_per_kwh)
        if not self.is_settled and self.tariff_cents_per_hour is not None:
            parked_until = self.ended_at or self.stop_requested_at or get_current_time()
            duration = parked_until - self.started_at
            return estimate_parking_cents(duration, self.tariff_cents_per_hour)
        return self.operator_cost_cents

    def apply_event(self, event: Event, failure_reason: FailureReason | None = None) -> bool:
        """Return whether the current phase has a transition for `event`."""
        next_phase = TRANSITIONS[self.phase].get(event)
        if next_phase is None:
            return False
        self.phase = next_phase
        self.failure_reason = failure_reason
        self.state_changed_at = get_current_time()
        if next_phase not in OPEN_PHASES:
            self.ended_at = self.ended_at or self.state_changed_at
        elif self.ended_at is not None:
            self.ended_at = None
            self.is_reopened = True
        return True


class OperatorSession(Base):
    """The newest version of an OCPI Session, whether or not it matches a user."""

    __tablename__ = "operator_sessions"

    party_country_code: Mapped[str] = mapped_column(primary_key=True)
    party_id: Mapped[str] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    last_updated: Mapped[datetime]
    document: Mapped[OcpiDocument]


class ChargeDetailRecord(Base):
    """An OCPI CDR. It has been billed if and only if `transaction_id` is set."""

    __tablename__ = "charge_detail_records"
    __table_args__ = (
        UniqueConstraint(
            "party_country_code", "party_id", "external_id", name="uq_charge_detail_records_key"
        ),
        Index(None, "user_id", postgresql_where=text("transaction_id IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"))
    party_country_code: Mapped[str]
    party_id: Mapped[str]
    external_id: Mapped[str]
    # For a credit CDR, the `external_id` of its original.
    credited_external_id: Mapped[str | None]
    document: Mapped[OcpiDocument]
    received_at: Mapped[CreationTime]

    status: Mapped[CdrStatus] = mapped_column(default=CdrStatus.UNASSIGNED)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    session_id: Mapped[UUID | None] = mapped_column(ForeignKey("mobility_sessions.id"), index=True)
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"), unique=True)
    # The rate at which it was billed, which its credit uses too.
    units_per_euro: Mapped[UnitsPerEuro | None]

    operator: Mapped[Operator] = relationship()


class ExchangeRate(Base):
    __tablename__ = "exchange_rates"

    currency: Mapped[str] = mapped_column(primary_key=True)
    valid_from: Mapped[date] = mapped_column(primary_key=True)
    units_per_euro: Mapped[UnitsPerEuro]


class SavedLicensePlate(Base):
    __tablename__ = "saved_license_plates"
    __table_args__ = (UniqueConstraint("user_id", "country_code", "license_plate"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    license_plate: Mapped[str]
    country_code: Mapped[str]
    last_used_at: Mapped[datetime]
