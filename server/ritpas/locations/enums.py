from enum import IntEnum, StrEnum

from ritpas.policies.models import Service


class LocationType(StrEnum):
    FUEL = "fuel"
    CHARGE = "charge"
    PARK_ZONE = "park_zone"
    GARAGE = "garage"
    WASH = "wash"

    @property
    def service(self) -> Service:
        return Service.PARK if self is LocationType.PARK_ZONE else Service(self.value)


class Network(StrEnum):
    DISCOUNT = "discount"
    EXTENDED = "extended"
    STANDALONE = "standalone"
    NONE = "none"


class FuelType(StrEnum):
    EURO95 = "euro95"
    SUPER98 = "super98"
    DIESEL = "diesel"
    HVO100 = "hvo100"
    LPG = "lpg"
    CNG = "cng"
    ADBLUE = "adblue"


class WashType(StrEnum):
    ROLLOVER = "rollover"
    LANE = "lane"
    SELF_SERVICE = "self_service"


class ConnectorType(StrEnum):
    TYPE2 = "type2"
    CCS = "ccs"
    CHADEMO = "chademo"
    TYPE1 = "type1"
    DOMESTIC = "domestic"
    OTHER = "other"


class ConnectorStatus(StrEnum):
    AVAILABLE = "available"
    OCCUPIED = "occupied"
    OFFLINE = "offline"


class PowerClass(IntEnum):
    """A minimum charging power in kW."""

    ANY = 0
    KW_22 = 22
    KW_50 = 50
    KW_150 = 150
    KW_300 = 300
