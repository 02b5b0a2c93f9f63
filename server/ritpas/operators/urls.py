"""Public URLs of this server's OCPI endpoints."""

from ritpas.core.config import get_settings
from ritpas.operators.ocpi_types import OCPI_VERSION


def build_versions_url() -> str:
    return f"{get_settings().public_url}/ocpi/versions"


def build_ocpi_url(*path_segments: str) -> str:
    return "/".join([get_settings().public_url, "ocpi", OCPI_VERSION, *path_segments])
