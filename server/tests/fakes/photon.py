import httpx

from ritpas.clients.photon import PhotonClient


class FakePhotonClient(PhotonClient):
    """The real client, connected to a geocoder that answers with the added features."""

    def __init__(self, settings):
        super().__init__(settings, httpx.MockTransport(self._handle_request))
        self.requests = []
        self.error_response = None
        self.is_down = False
        self._features = []

    def add_feature(self, lat=51.44, lon=5.48, **properties):
        geometry = {"type": "Point", "coordinates": [lon, lat]}
        self._features.append({"type": "Feature", "geometry": geometry, "properties": properties})

    def _handle_request(self, request):
        if self.is_down:
            raise httpx.ConnectError("FakePhotonClient.is_down=True")
        self.requests.append(request)
        return self.error_response or httpx.Response(200, json={"features": self._features})
