"""Limits and headers that apply to every request."""

import json
import re
from typing import Any

from flask import Flask, Request, Response, request
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.middleware.proxy_fix import ProxyFix

from ritpas.core.errors import MalformedRequestError

# A route that accepts more sets `request.max_content_length` before it reads the body.
MAX_BODY_BYTES = 64 * 1024

# The JSON escape \u0000, unless its backslash is itself escaped. PostgreSQL cannot store NUL.
NUL_ESCAPE_PATTERN = re.compile(rb"(?<!\\)(?:\\\\)*\\u0000")

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
}


class StrictJsonProvider(DefaultJSONProvider):
    """Rejects NUL, lone surrogates, NaN, Infinity and nesting deeper than 200 levels."""

    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        document = s.encode() if isinstance(s, str) else s
        if NUL_ESCAPE_PATTERN.search(document):
            raise ValueError("JSON strings must not contain U+0000")
        # By default the parser keeps up to 16,384 values, passwords included, for later requests.
        value = from_json(document, allow_inf_nan=False, cache_strings="keys")
        # The parser rounds 1e999 to infinity, for which the encoder raises ValueError.
        json.dumps(value, allow_nan=False)
        return value


class SizeLimitedRequest(Request):
    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        data = super().get_data(*args, **kwargs)
        # Werkzeug truncates a chunked body at `max_content_length` instead of refusing it.
        if self.content_length is None and len(data) == self.max_content_length:
            raise RequestEntityTooLarge
        return data


def reject_nul_in_url() -> None:
    if "\0" in request.path or b"%00" in request.query_string or b"\0" in request.query_string:
        raise MalformedRequestError("The URL must not contain a NUL character.")


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


def configure_http(app: Flask, trusted_proxy_count: int) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.request_class = SizeLimitedRequest
    app.json = StrictJsonProvider(app)
    app.before_request(reject_nul_in_url)
    app.after_request(add_security_headers)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=trusted_proxy_count, x_proto=trusted_proxy_count
    )
