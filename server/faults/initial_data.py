"""The operator, locations and company that the traffic uses."""

import json
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from benchmarks.stack import Stack
from faults.deployment import DEV_DIRECTORY
from ritpas.accounts.models import Company
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db
from ritpas.locations.enums import ConnectorStatus
from ritpas.locations.models import Connector, Evse, Location
from ritpas.locations.ocpi_schemas import OcpiLocation, OcpiTariff
from ritpas.locations.ocpi_writer import OcpiWriter
from ritpas.operators.models import Operator
from ritpas.operators.schemas import OperatorSettings, PeerAccess
from ritpas.operators.service import register_operator
from ritpas.policies.models import Service
from ritpas.policies.schemas import MAX_LIMIT_CENTS
from tests.factories.accounts import CompanyFactory
from tests.factories.locations import ParkingZoneFactory

OCPI_DATA_FILE = DEV_DIRECTORY / ".cache" / "geodata" / "ocpi.json"
CHARGE_LOCATION_COUNT = 500


@dataclass(frozen=True)
class InitialData:
    company: Company
    zone: Location
    connectors: list[Connector]


def register_charge_operator(stack: Stack) -> Operator:
    settings = OperatorSettings(name="Laadnet", vat_percent=21, is_token_base64_encoded=True)
    access = PeerAccess(
        url=f"{stack.providers_url}/charge-operator/versions",
        token=stack.environment["CHARGE_OPERATOR_TOKEN"],
    )
    return register_operator(settings, access)


def load_charge_locations(operator: Operator) -> None:
    """Store a part of what the simulator serves, which is quicker than a full pull."""
    documents = json.loads(OCPI_DATA_FILE.read_text())
    dutch_locations = [item for item in documents["locations"] if item["country"] == "NLD"]
    writer = OcpiWriter(operator.id, get_current_time())
    writer.write_tariffs(list(map(OcpiTariff.model_validate, documents["tariffs"])))
    writer.write_locations(
        list(map(OcpiLocation.model_validate, dutch_locations[:CHARGE_LOCATION_COUNT]))
    )


@atomic()
def list_available_connectors() -> list[Connector]:
    statement = (
        select(Connector)
        .join(Connector.evse)
        .where(Evse.status == ConnectorStatus.AVAILABLE, Evse.can_start_remotely)
        .options(contains_eager(Connector.evse))
    )
    return list(db.session.scalars(statement))


def create_initial_data(stack: Stack) -> InitialData:
    load_charge_locations(register_charge_operator(stack))
    return InitialData(
        company=CompanyFactory(default_policy__limits=dict.fromkeys(Service, MAX_LIMIT_CENTS)),
        # The simulator bills a zone that it does not know at every hour of the day.
        zone=ParkingZoneFactory(),
        connectors=list_available_connectors(),
    )
