from ritpas.core.config import Settings


class PhotonClient:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
