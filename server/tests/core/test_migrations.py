"""Runs the migrations on a database of their own, through the `flask db` functions."""

from uuid import uuid4

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from sqlalchemy import inspect

from ritpas.core.database import BATCH_STATEMENT_TIMEOUT, Base, configure_database, db
from tests.support.database import create_temporary_database
from tests.support.settings import build_test_settings


@pytest.fixture(autouse=True)
def empty_database(app_context):
    database_url = build_test_settings(f"ritpas_test_{uuid4().hex[:12]}").database_url
    migration_app = Flask(__name__)
    configure_database(migration_app, database_url, BATCH_STATEMENT_TIMEOUT)
    with create_temporary_database(database_url), migration_app.app_context():
        yield
        db.engine.dispose()


def list_schema_differences():
    with db.engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def test_upgrade_from_empty_matches_the_models():
    flask_migrate.upgrade()

    assert list_schema_differences() == []


def test_downgrade_removes_every_table():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_upgrade_works_again_after_a_downgrade():
    flask_migrate.upgrade()
    flask_migrate.downgrade(revision="base")

    flask_migrate.upgrade()

    assert list_schema_differences() == []
