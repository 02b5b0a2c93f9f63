"""OCPI 2.2.1 transport: the Authorization header, the response envelope and pagination."""

import base64
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

import httpx
from pydantic import BaseModel, ValidationError
from pydantic_core import to_jsonable_python

from ritpas.core.config import Settings
from ritpas.core.http import NUL_ESCAPE_PATTERN

REQUEST_TIMEOUT_SECONDS = 15
PAGE_TIMEOUT_SECONDS = 60
PAGE_SIZE = 500
MAX_PAGE_COUNT = 50_000
MAX_RESPONSE_BYTES = 16 * 1024 * 1024
SUCCESS_STATUS_CODES = range(1000, 2000)


class OcpiRequestError(Exception):
    """Both codes are None when no reply arrived, in which case the peer may still have acted."""

    def __init__(
        self, message: str, http_status: int | None = None, status_code: int | None = None
    ) -> None:
        super().__init__(message)
        self.http_status = http_status
        self.status_code = status_code


@dataclass(frozen=True)
class OcpiAuthorization:
    token: str = field(repr=False)
    is_base64_encoded: bool

    def build_header(self) -> str:
        encoded_token = base64.b64encode(self.token.encode()).decode()
        return f"Token {encoded_token if self.is_base64_encoded else self.token}"


class Envelope(BaseModel):
    data: Any = None
    status_code: int
    status_message: str | None = None


def read_body(response: httpx.Response) -> bytes:
    """Read at most MAX_RESPONSE_BYTES, and drop U+0000, which PostgreSQL cannot store."""
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            message = f"the response exceeds MAX_RESPONSE_BYTES={MAX_RESPONSE_BYTES}"
            raise OcpiRequestError(message, response.status_code)
    return NUL_ESCAPE_PATTERN.sub(lambda match: match[0].removesuffix(rb"\u0000"), bytes(body))


def read_data(response: httpx.Response) -> Any:
    summary = f"{response.request.method} {response.url.host} answered HTTP {response.status_code}"
    try:
        envelope = Envelope.model_validate_json(read_body(response))
    except ValidationError:
        raise OcpiRequestError(f"{summary} without an envelope", response.status_code) from None
    if not response.is_success or envelope.status_code not in SUCCESS_STATUS_CODES:
        message = f"{summary}, status_code={envelope.status_code}: {envelope.status_message!r}"
        raise OcpiRequestError(message, response.status_code, envelope.status_code)
    return envelope.data


def get_next_page_url(response: httpx.Response) -> str | None:
    """Refuse a link to another origin, which would receive the token."""
    if "next" not in response.links:
        return None
    url = response.url.join(response.links["next"]["url"])
    if (url.scheme, url.netloc) != (response.url.scheme, response.url.netloc):
        raise OcpiRequestError(
            f"the Link header points to another origin: {url.scheme}://{url.host}"
        )
    return str(url)


class OcpiClient:
    def __init__(self, settings: Settings, transport: httpx.BaseTransport | None = None) -> None:
        self._http = httpx.Client(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS)
        self._settings = settings

    def send_request(
        self,
        authorization: OcpiAuthorization,
        method: str,
        url: str,
        *,
        body: Any = None,
        params: Mapping[str, str] | None = None,
        recipient: tuple[str, str] | None = None,
    ) -> Any:
        """Return the envelope's `data`. A hub routes by `recipient`: (country_code, party_id)."""
        headers = self._build_routing_headers(*recipient) if recipient else {}
        data, _ = self._fetch_data(
            authorization, method, url, headers, json=to_jsonable_python(body), params=params
        )
        return data

    def iterate_pages(
        self, authorization: OcpiAuthorization, url: str, params: Mapping[str, str]
    ) -> Iterator[list[Any]]:
        """Yield each page's unvalidated objects. Only one page is in memory at a time."""
        page_url = str(httpx.URL(url).copy_merge_params({**params, "limit": PAGE_SIZE}))
        for _ in range(MAX_PAGE_COUNT):
            objects, next_url = self._fetch_data(
                authorization, "GET", page_url, {}, timeout=PAGE_TIMEOUT_SECONDS
            )
            if not objects:
                return
            if not isinstance(objects, list):
                raise OcpiRequestError(f"data must be a list, got {type(objects).__name__}")
            yield objects
            if next_url is None:
                return
            if next_url == page_url:
                raise OcpiRequestError("the Link header points to the current page")
            page_url = next_url
        raise OcpiRequestError(f"the list exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}")

    def _build_routing_headers(self, country_code: str, party_id: str) -> dict[str, str]:
        return {
            "OCPI-from-country-code": self._settings.ocpi_country_code,
            "OCPI-from-party-id": self._settings.ocpi_party_id,
            "OCPI-to-country-code": country_code,
            "OCPI-to-party-id": party_id,
        }

    def _fetch_data(
        self,
        authorization: OcpiAuthorization,
        method: str,
        url: str,
        routing_headers: dict[str, str],
        **options: Any,
    ) -> tuple[Any, str | None]:
        """Return the envelope's `data` and the URL of the next page."""
        headers = routing_headers | {
            "Authorization": authorization.build_header(),
            "X-Request-ID": str(uuid4()),
            "X-Correlation-ID": str(uuid4()),
        }
        try:
            with self._http.stream(method, url, headers=headers, **options) as response:
                return read_data(response), get_next_page_url(response)
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise OcpiRequestError(f"{method} failed with {error!r}") from error
