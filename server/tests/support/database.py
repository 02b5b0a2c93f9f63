from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, event, inspect, make_url, text

from ritpas.core.database import db


def create_maintenance_engine(database_url):
    url = make_url(database_url).set(drivername="postgresql+psycopg", database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


@contextmanager
def create_temporary_database(database_url):
    name = make_url(database_url).database
    engine = create_maintenance_engine(database_url)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
    try:
        yield
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def delete_all_rows():
    # One statement, so that foreign keys are checked after every table is empty.
    with db.engine.begin() as connection:
        table_names = inspect(connection).get_table_names()
        deletions = ", ".join(f"deleted_{name} AS (DELETE FROM {name})" for name in table_names)
        connection.execute(text(f"WITH {deletions} SELECT 1"))


@contextmanager
def record_queries():
    """Yield the list of SQL statements that the block executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
