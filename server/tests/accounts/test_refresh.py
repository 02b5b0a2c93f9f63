from datetime import timedelta

import pytest
from sqlalchemy import select

from ritpas.accounts.models import AuthSession
from ritpas.accounts.tasks import delete_expired_credentials
from ritpas.core.clock import get_current_time
from ritpas.core.database import db
from tests.support.api_client import build_bearer_header
from tests.support.concurrency import run_concurrently


@pytest.fixture
def tokens(user, sign_in):
    return sign_in().json


@pytest.fixture
def refresh_tokens(app):
    return lambda token: app.test_client().post("/auth/refresh", headers=build_bearer_header(token))


@pytest.fixture
def get_me(anonymous_client):
    return lambda token: anonymous_client.get("/me", headers=build_bearer_header(token))


def test_refresh_returns_a_working_access_token(tokens, refresh_tokens, get_me):
    new_tokens = refresh_tokens(tokens["refreshToken"]).json

    assert get_me(new_tokens["accessToken"]).status_code == 200


def test_refresh_token_still_works_after_lost_replies(tokens, refresh_tokens):
    refresh_tokens(tokens["refreshToken"])
    refresh_tokens(tokens["refreshToken"])

    new_tokens = refresh_tokens(tokens["refreshToken"]).json

    assert refresh_tokens(new_tokens["refreshToken"]).status_code == 200


def test_reuse_after_the_successor_was_used_revokes_the_device(tokens, refresh_tokens, get_me):
    second_tokens = refresh_tokens(tokens["refreshToken"]).json
    third_tokens = refresh_tokens(second_tokens["refreshToken"]).json

    response = refresh_tokens(tokens["refreshToken"])

    assert response.status_code == 401
    assert get_me(third_tokens["accessToken"]).status_code == 401
    assert refresh_tokens(third_tokens["refreshToken"]).status_code == 401


def test_concurrent_refreshes_all_succeed(tokens, refresh_tokens):
    responses = run_concurrently([lambda: refresh_tokens(tokens["refreshToken"])] * 10)

    assert [response.status_code for response in responses] == [200] * 10


def test_access_token_cannot_refresh(tokens, refresh_tokens):
    assert refresh_tokens(tokens["accessToken"]).status_code == 401


def test_refresh_token_cannot_authenticate_a_request(tokens, get_me):
    assert get_me(tokens["refreshToken"]).status_code == 401


def test_refresh_token_expires_after_60_days(tokens, refresh_tokens, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=61))

    assert refresh_tokens(tokens["refreshToken"]).status_code == 401


@pytest.mark.parametrize(("age_days", "expected_count"), [(59, 1), (61, 0)])
def test_only_expired_auth_sessions_are_deleted(tokens, time_machine, age_days, expected_count):
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    delete_expired_credentials()

    assert len(db.session.scalars(select(AuthSession)).all()) == expected_count
