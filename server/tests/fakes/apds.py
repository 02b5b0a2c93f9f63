from ritpas.clients.apds import ApdsClient


class FakeApdsClient(ApdsClient):
    pass
