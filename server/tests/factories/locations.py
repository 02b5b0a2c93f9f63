import factory

from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.locations.enums import ConnectorStatus, ConnectorType, LocationType, Network, WashType
from ritpas.locations.filters import compute_connector_mask, compute_imported_location_mask
from ritpas.locations.models import Connector, Evse, Location, Tariff
from ritpas.locations.storage import refresh_connector_summaries
from tests.factories.base import ModelFactory
from tests.factories.operators import get_or_create_operator


class VersionedFactory(ModelFactory):
    class Meta:
        abstract = True

    last_updated = factory.LazyFunction(get_current_time)
    received_at = factory.LazyFunction(get_current_time)


class LocationFactory(VersionedFactory):
    class Meta:
        model = Location
        abstract = True

    external_id = factory.Sequence(lambda index: f"LOC{index}")
    lat = 52.09
    lon = 5.11
    country_code = "NL"
    address = "Croeselaan 6"
    city = "Utrecht"
    network = Network.NONE
    time_zone = "Europe/Amsterdam"
    cents_per_litre_by_fuel = factory.LazyFunction(dict)

    @factory.lazy_attribute
    def filter_mask(self):
        return compute_imported_location_mask(self.type, self.network, self.cents_per_litre_by_fuel)


class FuelStationFactory(LocationFactory):
    type = LocationType.FUEL
    name = "Tankpunt De Lucht"
    network = Network.DISCOUNT
    cents_per_litre_by_fuel = factory.LazyFunction(lambda: {"euro95": 194.9, "diesel": 179.9})


class GarageFactory(LocationFactory):
    type = LocationType.GARAGE
    name = "Garage Centrum"


class WashFactory(LocationFactory):
    type = LocationType.WASH
    name = "Wasstraat West"
    network = Network.STANDALONE
    wash_type = WashType.LANE


class ParkingZoneFactory(LocationFactory):
    type = LocationType.PARK_ZONE
    name = "Wittevrouwen"
    address = None
    zone_code = "33012"
    tariff_cents_per_hour = 580
    zone_radius_degrees = 0


class ChargeLocationFactory(LocationFactory):
    """Hidden until ConnectorFactory gives it a connector."""

    type = LocationType.CHARGE
    name = "Laadplein Jaarbeurs"
    network = Network.EXTENDED
    filter_mask = 0
    operator = factory.LazyFunction(get_or_create_operator)
    party_country_code = factory.LazyAttribute(lambda self: self.operator.parties[0].country_code)
    party_id = factory.LazyAttribute(lambda self: self.operator.parties[0].party_id)


class TariffFactory(VersionedFactory):
    """62 cents per kWh with VAT. Accepts the OCPI fields `elements` and `currency`."""

    class Meta:
        model = Tariff

    class Params:
        currency = "EUR"
        elements = ({"price_components": [{"type": "ENERGY", "price": 0.5124, "vat": 21}]},)

    operator_id = factory.LazyFunction(lambda: get_or_create_operator().id)
    is_removed = False

    @factory.lazy_attribute
    def document(self):
        return {
            "country_code": "NL",
            "party_id": "CPO",
            "id": "TARIFF",
            "currency": self.currency,
            "elements": self.elements,
            "last_updated": self.last_updated.isoformat(),
        }


class EvseFactory(VersionedFactory):
    class Meta:
        model = Evse

    location = factory.SubFactory(ChargeLocationFactory)
    uid = factory.Sequence(lambda index: f"EVSE{index}")
    printed_number = "1041"
    status = ConnectorStatus.AVAILABLE
    can_start_remotely = True
    is_removed = False
    document = factory.LazyFunction(dict)


class ConnectorFactory(VersionedFactory):
    """Accepts `tariff` (or None), `evse__status`, `evse__location__country_code` and so on."""

    class Meta:
        model = Connector
        exclude = ("tariff",)

    evse = factory.SubFactory(EvseFactory)
    tariff = factory.SubFactory(TariffFactory)
    external_id = "1"
    type = ConnectorType.CCS
    kw = 150
    filter_mask = factory.LazyAttribute(lambda self: compute_connector_mask(self.type, self.kw))
    tariff_ids = factory.LazyAttribute(lambda self: [self.tariff.id] if self.tariff else [])
    is_removed = False
    document = factory.LazyFunction(dict)

    @factory.post_generation
    def refresh_location(self, _create, _extracted):
        with atomic():
            refresh_connector_summaries([self.evse.location_id])
        db.session.refresh(self.evse.location)
