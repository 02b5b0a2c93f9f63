"""The declarative base, the session, and the one function that commits."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime, timedelta
from enum import StrEnum
from pathlib import Path
from typing import Annotated, Any, TypeVar
from uuid import UUID, uuid4

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    CursorResult,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Select,
    Text,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from ritpas.core.clock import get_current_time
from ritpas.core.threads import run_in_background

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
REQUEST_STATEMENT_TIMEOUT = timedelta(seconds=10)
BATCH_STATEMENT_TIMEOUT = timedelta(minutes=30)
CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
AFTER_COMMIT_KEY = "after_commit_callbacks"

# Both ends close a connection after 25 s without a sign of the other machine. With Linux's default
# of two hours, a lost machine would keep its locks, and a failover would block the pool.
CLIENT_KEEPALIVE_OPTIONS = {
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 25_000,
}
SESSION_SETTINGS = {
    "tcp_keepalives_idle": 10,
    "tcp_keepalives_interval": 5,
    "tcp_keepalives_count": 3,
    "tcp_user_timeout": 25_000,
    "timezone": "UTC",
    "jit": "off",
}

CONSTRAINT_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members' values as VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: create_enum_type(StrEnum),
        },
    )


ModelT = TypeVar("ModelT", bound=Base)

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def configure_database(app: Flask, database_url: str, statement_timeout: timedelta) -> None:
    timeout_ms = statement_timeout // timedelta(milliseconds=1)
    settings = SESSION_SETTINGS | {"statement_timeout": timeout_ms}
    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(database_url).set("postgresql+psycopg")
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": POOL_SIZE,
        "max_overflow": 0,
        "pool_timeout": REQUEST_STATEMENT_TIMEOUT.total_seconds(),
        "pool_pre_ping": True,
        "pool_use_lifo": True,
        # Parameters contain personal data, and exception messages are logged.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in settings.items()),
            **CLIENT_KEEPALIVE_OPTIONS,
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


@contextmanager
def atomic() -> Iterator[None]:
    """Run a use case in one database transaction; also usable as a decorator.

    The outermost block commits, or rolls back on an exception. Nested blocks join it.
    """
    if AFTER_COMMIT_KEY in db.session.info:
        yield
        return

    callbacks: list[Callable[[], None]] = []
    db.session.info[AFTER_COMMIT_KEY] = callbacks
    try:
        yield
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    finally:
        del db.session.info[AFTER_COMMIT_KEY]
    for callback in callbacks:
        run_in_background(callback)


def run_after_commit(callback: Callable[[], None]) -> None:
    """Call `callback` once the enclosing `atomic` block has committed.

    A reply does not wait for it, so an unresponsive Redis cannot delay a card authorization.
    `callback` cannot use the application context.
    """
    db.session.info[AFTER_COMMIT_KEY].append(callback)


def release_connection() -> None:
    """End the read transaction, so that a slow call that follows holds no pooled connection."""
    if AFTER_COMMIT_KEY in db.session.info:
        raise RuntimeError("release_connection() must not be called inside atomic()")
    db.session.commit()


def execute_without_orm(statement: Executable, parameters: Mapping[str, Any]) -> CursorResult[Any]:
    """Execute in the session's transaction, but flush nothing and return plain rows.

    This is for the statements that run most often, because it takes less CPU time.
    """
    return db.session.connection().execute(statement, parameters)


def select_for_update(model: type[ModelT]) -> Select[ModelT]:
    """Select rows of `model` under a row lock, and overwrite stale attributes in the session.

    FOR NO KEY UPDATE serializes writers without blocking inserts that reference the row.
    """
    return (
        select(model)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )


def lock_row(instance: Base) -> None:
    """Take the lock of `select_for_update` on a loaded instance, and reload its attributes."""
    db.session.flush()
    db.session.refresh(instance, with_for_update={"key_share": True, "of": type(instance)})
