from ritpas.clients.ocpi import OcpiClient


class FakeOcpiClient(OcpiClient):
    pass
