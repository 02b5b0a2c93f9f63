from ritpas.clients.valhalla import ValhallaClient


class FakeValhallaClient(ValhallaClient):
    pass
