"""Argon2id password hashes."""

from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from ritpas.core.crypto import generate_token
from ritpas.core.threads import run_in_thread

# 19 MiB per hash keeps a burst of sign-ins within an API worker's memory limit.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return run_in_thread(password_hasher.hash, password)


@cache
def get_unmatchable_hash() -> str:
    return hash_password(generate_token())


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no account."""
    try:
        run_in_thread(password_hasher.verify, password_hash or get_unmatchable_hash(), password)
    except VerifyMismatchError:
        return False
    return True
