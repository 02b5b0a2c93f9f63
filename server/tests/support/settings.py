import os

from sqlalchemy import make_url

from ritpas.core.config import Settings


def build_test_settings(namespace):
    """`namespace` names this process's database and prefixes its Redis keys and channel."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    return Settings(
        database_url=server_url.set(database=namespace).render_as_string(hide_password=False),
        redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
        redis_key_prefix=namespace,
        public_url="https://api.ritpas.test",
        trusted_proxy_count=1,
        log_level="INFO",
        jwt_secret_key="test-only-jwt-key-0123456789abcdef",
        encryption_key="test-only-encryption-key-0123456789",
        smtp_url="smtp://mail.test",
        mail_sender="noreply@ritpas.example",
        file_storage_url=f"memory://{namespace}",
        ocpi_country_code="NL",
        ocpi_party_id="RIT",
        apds_url="https://parking.test",
        apds_token_url="https://parking.test/oauth/token",
        apds_client_id="ritpas",
        apds_client_secret="test-only-apds-secret",
        card_issuer_url="https://issuer.test",
        card_issuer_api_key="test-only-issuer-key",
        card_issuer_webhook_secret="whsec_dGVzdC1vbmx5LXdlYmhvb2stc2VjcmV0LTAxMjM0NTY3",
        valhalla_url="https://valhalla.test",
        photon_url="https://photon.test",
        ios_app_id="TEAMID1234.nl.ritpas.app",
        android_cert_fingerprints=["AA:BB"],
    )
