import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from ritpas.core.database import db


def test_statements_of_a_request_time_out_after_10_seconds():
    assert db.session.scalar(text("SHOW statement_timeout")) == "10s"


def test_statement_timeout_is_answered_with_503(app):
    db.session.execute(text("SET LOCAL statement_timeout = 50"))
    with pytest.raises(OperationalError) as error_info:
        db.session.execute(text("SELECT pg_sleep(60)"))

    with app.test_request_context():
        response = app.handle_user_exception(error_info.value)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
