"""The outbound clients of the running application."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from ritpas.clients.apds import ApdsClient
from ritpas.clients.card_issuer import CardIssuerClient
from ritpas.clients.file_storage import FileStorageClient
from ritpas.clients.mail import MailClient
from ritpas.clients.ocpi import OcpiClient
from ritpas.clients.photon import PhotonClient
from ritpas.clients.valhalla import ValhallaClient
from ritpas.core.config import Settings


@dataclass(frozen=True)
class Clients:
    apds: ApdsClient
    card_issuer: CardIssuerClient
    file_storage: FileStorageClient
    mail: MailClient
    ocpi: OcpiClient
    photon: PhotonClient
    valhalla: ValhallaClient


def create_clients(settings: Settings) -> Clients:
    return Clients(
        apds=ApdsClient(settings),
        card_issuer=CardIssuerClient(settings),
        file_storage=FileStorageClient(settings),
        mail=MailClient(settings),
        ocpi=OcpiClient(settings),
        photon=PhotonClient(settings),
        valhalla=ValhallaClient(settings),
    )


def get_clients() -> Clients:
    return cast(Clients, current_app.extensions["clients"])
