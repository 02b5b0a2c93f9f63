import json

import httpx

from ritpas.clients.ocpi import OcpiClient

OPERATOR_URL = "https://operator.test"


def build_envelope_response(data=None, status_code=1000, http_status=200, headers=None):
    envelope = {"data": data, "status_code": status_code, "timestamp": "2026-01-01T00:00:00Z"}
    return httpx.Response(http_status, json=envelope, headers=headers)


class FakeOcpiClient(OcpiClient):
    """The real client, connected to an in-memory operator whose modules are at `/<module>`.

    A GET of a module lists `objects_by_module[module]` in pages. Any other request succeeds
    without data, unless `set_response` or `set_handler` says otherwise.
    """

    def __init__(self, settings):
        super().__init__(settings, httpx.MockTransport(self._handle_request))
        self.requests = []
        self.objects_by_module = {}
        self.page_size = 2
        self.is_down = False
        self._handlers = {}

    def set_handler(self, method, path, handler):
        """`handler` takes an httpx.Request and returns an httpx.Response."""
        self._handlers[method, path] = handler

    def set_response(self, method, path, data=None, **options):
        self.set_handler(method, path, lambda _request: build_envelope_response(data, **options))

    def get_bodies(self, method, path_prefix):
        return [
            json.loads(request.content)
            for request in self.requests
            if request.method == method and request.url.path.startswith(path_prefix)
        ]

    def _handle_request(self, request):
        if self.is_down:
            raise httpx.ConnectError("FakeOcpiClient.is_down=True")
        self.requests.append(request)
        if handler := self._handlers.get((request.method, request.url.path)):
            return handler(request)
        return (
            self._build_page(request.url) if request.method == "GET" else build_envelope_response()
        )

    def _build_page(self, url):
        objects = self.objects_by_module.get(url.path.strip("/"), [])
        offset = int(url.params.get("offset", 0))
        next_offset = offset + self.page_size
        link = f'<{url.copy_set_param("offset", next_offset)}>; rel="next"'
        headers = {"Link": link} if next_offset < len(objects) else {}
        return build_envelope_response(objects[offset:next_offset], headers=headers)
