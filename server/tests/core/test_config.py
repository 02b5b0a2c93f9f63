import subprocess
import sys
from pathlib import Path

import pytest
from dotenv import dotenv_values

from ritpas.core.config import load_settings

SERVER_DIRECTORY = Path(__file__).parents[2]
DEV_ENV_PATH = SERVER_DIRECTORY.parent / "dev" / "dev.env"


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in dotenv_values(DEV_ENV_PATH).items():
        monkeypatch.setenv(name, value)


def test_trailing_slash_is_removed_from_a_url(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://api.ritpas.example/")

    assert load_settings().public_url == "https://api.ritpas.example"


def test_missing_secret_is_named(monkeypatch):
    monkeypatch.delenv("JWT_SECRET_KEY")

    with pytest.raises(SystemExit, match="JWT_SECRET_KEY: Field required"):
        load_settings()


@pytest.mark.parametrize("name", ["JWT_SECRET_KEY", "ENCRYPTION_KEY", "CARD_ISSUER_WEBHOOK_SECRET"])
@pytest.mark.parametrize("secret", ["changeme", "ab" * 32])
def test_weak_secret_is_refused_without_being_printed(monkeypatch, name, secret):
    monkeypatch.setenv(name, secret)

    with pytest.raises(SystemExit, match=f"{name}: .* at least 32 characters") as exit_info:
        load_settings()

    assert secret not in str(exit_info.value)


def test_public_url_must_use_https(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "http://api.ritpas.example")

    with pytest.raises(SystemExit, match=r"PUBLIC_URL: .*https"):
        load_settings()


def test_gunicorn_exits_on_a_weak_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET_KEY", "changeme")
    command = [sys.executable, "-m", "gunicorn", "--bind=127.0.0.1:0"]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, capture_output=True, timeout=120)

    assert result.returncode != 0
    assert b"Invalid configuration. JWT_SECRET_KEY" in result.stderr
