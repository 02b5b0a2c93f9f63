"""Random tokens, and the forms in which secrets are stored."""

import base64
import hashlib
import secrets

from cryptography.fernet import Fernet

from ritpas.core.config import get_settings

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    """Return the lookup key of a token from `generate_token`; its entropy makes a salt needless."""
    return hashlib.sha256(token.encode()).hexdigest()


def create_cipher() -> Fernet:
    key = hashlib.sha256(get_settings().encryption_key.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_secret(plaintext: str) -> str:
    return create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_secret(ciphertext: str) -> str:
    return create_cipher().decrypt(ciphertext).decode()
