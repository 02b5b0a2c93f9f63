import json

import httpx

from ritpas.clients.apds import ApdsClient


def build_status_response(status_code):
    status = "ok" if status_code < 400 else "error"
    return httpx.Response(status_code, json={"status": status, "code": status_code})


class FakeApdsClient(ApdsClient):
    """The real client, connected to an in-memory parking operator."""

    def __init__(self, settings):
        super().__init__(settings, httpx.MockTransport(self._handle_request))
        self.requests = []
        self.documents_by_path = {}
        self.access_token = "first-access-token"
        # What an ended session costs. None leaves it unpriced.
        self.fee = {"currencyType": "EUR", "currencyValue": 4.06}
        self.is_down = False
        self.is_refusing = False
        # The operator stores a session, and the client times out waiting for the reply.
        self.drops_session_replies = False
        # When set, it answers every request except the one for a token.
        self.forced_response = None
        # A handler takes no arguments, and replaces the reply if it returns one.
        self.handler_by_path = {}

    def get_session_document(self, session_id):
        return self.documents_by_path.get(f"/sessions/{session_id}")

    def _handle_request(self, request):
        if self.is_down:
            raise httpx.ConnectError("FakeApdsClient.is_down=True")
        self.requests.append(request)
        if request.url.path == "/oauth/token":
            return httpx.Response(200, json={"access_token": self.access_token})
        if request.headers["Authorization"] != f"Bearer {self.access_token}":
            return httpx.Response(401)
        if self.forced_response is not None:
            return self.forced_response
        handler = self.handler_by_path.get(request.url.path)
        if handler and (response := handler()):
            return response
        if request.method == "GET":
            return self._get_document(request.url.path)
        return self._store_document(request)

    def _get_document(self, path):
        if path not in self.documents_by_path:
            return build_status_response(404)
        is_priced = path.startswith("/rights/") and self.fee is not None
        price = {"monetaryValue": {"taxIncluded": True, "value": self.fee}} if is_priced else {}
        return httpx.Response(200, json=self.documents_by_path[path] | price)

    def _store_document(self, request):
        if self.is_refusing:
            return build_status_response(400)
        document = json.loads(request.content)
        is_creation = request.method == "POST"
        path = f"{request.url.path}/{document['id']}" if is_creation else request.url.path
        if is_creation and path in self.documents_by_path:
            return build_status_response(409)
        self.documents_by_path[path] = document
        if self.drops_session_replies and path.startswith("/sessions/"):
            raise httpx.ReadTimeout("FakeApdsClient.drops_session_replies=True")
        return build_status_response(201 if is_creation else 200)
