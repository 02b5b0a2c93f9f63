import json

import httpx
import polyline

from ritpas.clients.valhalla import ValhallaClient


class FakeValhallaClient(ValhallaClient):
    """The real client, connected to a router that draws straight lines through `via_positions`."""

    def __init__(self, settings):
        super().__init__(settings, httpx.MockTransport(self._handle_request))
        self.via_positions = []
        self.summary = {"length": 111.195, "time": 5040.4}
        self.error_response = None
        self.is_down = False

    def _handle_request(self, request):
        if self.is_down:
            raise httpx.ConnectError("FakeValhallaClient.is_down=True")
        locations = json.loads(request.content)["locations"]
        origin, destination = ((location["lat"], location["lon"]) for location in locations)
        shape = polyline.encode([origin, *self.via_positions, destination], 6)
        trip = {"summary": self.summary, "legs": [{"shape": shape}]}
        return self.error_response or httpx.Response(200, json={"trip": trip})
