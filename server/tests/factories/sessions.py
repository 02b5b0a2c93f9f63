from datetime import timedelta

import factory

from ritpas.core.clock import get_current_time
from ritpas.sessions.models import MobilitySession, SavedLicensePlate, SessionType
from ritpas.sessions.state_machine import Phase
from tests.factories.base import ModelFactory
from tests.factories.locations import ConnectorFactory, ParkingZoneFactory


class SavedLicensePlateFactory(ModelFactory):
    """Requires `user_id`."""

    class Meta:
        model = SavedLicensePlate

    license_plate = factory.Sequence(lambda index: f"X{index % 1000:03}XX")
    country_code = "NL"
    last_used_at = factory.LazyFunction(get_current_time)


class ActiveParkingSessionFactory(ModelFactory):
    """Requires `user_id`."""

    class Meta:
        model = MobilitySession

    type = SessionType.PARK
    phase = Phase.ACTIVE
    location = factory.SubFactory(ParkingZoneFactory)
    license_plate = "X999XX"
    license_plate_country_code = "NL"
    tariff_cents_per_hour = 580


class EndedChargingSessionFactory(ModelFactory):
    """Requires `user_id`."""

    class Meta:
        model = MobilitySession

    type = SessionType.CHARGE
    phase = Phase.ENDED
    connector = factory.SubFactory(ConnectorFactory)
    location = factory.SelfAttribute("connector.evse.location")
    started_at = factory.LazyAttribute(lambda session: session.ended_at - timedelta(minutes=30))
    ended_at = factory.LazyFunction(get_current_time)
