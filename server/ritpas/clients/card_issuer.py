from ritpas.core.config import Settings


class CardIssuerClient:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
