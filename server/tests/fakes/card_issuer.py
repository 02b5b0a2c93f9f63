import json

import httpx

from ritpas.clients.card_issuer import CardIssuerClient

WALLET_PAYLOADS = {
    "wallets/apple": {
        "encrypted_pass_data": "cGFzcw==",
        "activation_data": "YWN0aXZhdGlvbg==",
        "ephemeral_public_key": "a2V5",
    },
    "wallets/google": {"opaque_payment_card": "b3BhcXVl"},
}


class FakeCardIssuerClient(CardIssuerClient):
    """The real client, connected to an in-memory issuer."""

    def __init__(self, settings):
        super().__init__(settings, httpx.MockTransport(self._handle_request))
        self.requests = []
        self.status_by_card_id = {}
        # When set, it answers every request.
        self.forced_response = None
        # Each callback runs once, while the next request is in flight.
        self.in_flight_callbacks = []

    def _handle_request(self, request):
        self.requests.append(request)
        while self.in_flight_callbacks:
            self.in_flight_callbacks.pop()()
        if self.forced_response is not None:
            return self.forced_response

        body = json.loads(request.content)
        if request.url.path == "/cards":
            card_id = f"card_{body['reference']}"
            self.status_by_card_id.setdefault(card_id, "active")
            return httpx.Response(201, json={"id": card_id, "last4": "4821", "network": "visa"})
        card_id, resource = request.url.path.removeprefix("/cards/").split("/", 1)
        if resource == "status":
            self.status_by_card_id[card_id] = body["status"]
            return httpx.Response(204)
        return httpx.Response(200, json=WALLET_PAYLOADS[resource])
