from ritpas.clients.photon import PhotonClient


class FakePhotonClient(PhotonClient):
    pass
