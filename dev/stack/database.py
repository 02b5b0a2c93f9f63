"""Checks PostgreSQL and Redis, and manages the database of one stack.

Usage: python database.py prepare|mark-seeded|remove
A failure prints one line to stderr and exits with code 1.
"""

import os
import sys

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

# The database's comment from its creation until the seed has finished. Only a database with
# this comment is ever recreated.
INCOMPLETE_SEED_COMMENT = "Ritpas dev seed is incomplete"
# DATABASE_URL may be exported for another project, whose database must not be migrated.
RITPAS_TABLE_NAME = "charge_tokens"
CONNECT_TIMEOUT_SECONDS = 5

DATABASE_URL = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql")
DATABASE_NAME = DATABASE_URL.database or ""


def connect_postgres(database_name: str) -> psycopg.Connection:
    url = DATABASE_URL.set(database=database_name).render_as_string(hide_password=False)
    return psycopg.connect(url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def connect_redis() -> redis.Redis:
    return redis.Redis.from_url(
        os.environ["REDIS_URL"], socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def execute_statement(template: str, comment: str | None = None) -> None:
    with connect_postgres("postgres") as connection:
        connection.execute(
            sql.SQL(template).format(name=sql.Identifier(DATABASE_NAME), comment=comment)
        )


def delete_redis_keys() -> None:
    client = connect_redis()
    for key in client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*"):
        client.delete(key)


def list_table_names() -> set[str]:
    with connect_postgres(DATABASE_NAME) as connection:
        query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        return {table_name for (table_name,) in connection.execute(query)}


def prepare_database() -> None:
    """Create the database if needed, and print `empty` or `seeded`."""
    connect_redis().ping()
    with connect_postgres("postgres") as connection:
        row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [DATABASE_NAME],
        ).fetchone()

    if row is None or row[0] == INCOMPLETE_SEED_COMMENT:
        remove_database()
        execute_statement("CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")

    table_names = list_table_names()
    if not table_names:
        execute_statement("COMMENT ON DATABASE {name} IS {comment}", INCOMPLETE_SEED_COMMENT)
        sys.stdout.write("empty")
    elif RITPAS_TABLE_NAME in table_names:
        sys.stdout.write("seeded")
    else:
        sys.exit(
            f'Database "{DATABASE_NAME}" belongs to another program: unset or change DATABASE_URL.'
        )


def mark_seeded() -> None:
    execute_statement("COMMENT ON DATABASE {name} IS NULL")


def remove_database() -> None:
    execute_statement("DROP DATABASE IF EXISTS {name} WITH (FORCE)")
    delete_redis_keys()


def get_first_line(error: Exception) -> str:
    return str(error).splitlines()[0]


def main() -> None:
    commands = {"prepare": prepare_database, "mark-seeded": mark_seeded, "remove": remove_database}
    try:
        commands[sys.argv[1]]()
    except psycopg.errors.InsufficientPrivilege as error:
        sys.exit(
            "The PostgreSQL role must be allowed to create databases: grant it CREATEDB, "
            f"or set DATABASE_URL ({get_first_line(error)})."
        )
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot reach PostgreSQL: start it, or set DATABASE_URL ({get_first_line(error)})."
        )
    except redis.RedisError as error:
        sys.exit(f"Cannot reach Redis: start it, or set REDIS_URL ({get_first_line(error)}).")


if __name__ == "__main__":
    main()
