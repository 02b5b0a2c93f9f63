"""What each sample user has spent, claimed and requested."""

from datetime import timedelta

import time_machine

from ritpas.accounts.models import User
from ritpas.charge_tokens import service as token_service
from ritpas.charge_tokens.schemas import TokenDeliveryRequest, TokenShipment
from ritpas.claims.models import ClaimCategory, ClaimStatus
from ritpas.core.clock import get_current_time
from ritpas.policies.models import Service
from ritpas.sessions.license_plates import save_license_plate
from ritpas.transactions.models import DeclineReason
from seed.claims import SampleClaim, create_sample_claim
from seed.transactions import Spend, create_transactions

OVER_BUDGET = DeclineReason.BUDGET_EXHAUSTED

LICENSE_PLATE_BY_ACCOUNT = {
    "driver": "X-482-RT",
    "evDriver": "GKB-27-N",
    "exhaustedBudgetDriver": "TN-915-K",
    "freelancer": "VDH-63-P",
    "otherCompanyDriver": "R-207-LZ",
}

# Against the limits in accounts.py, the driver's parking bar is amber and the wash bar is red.
SPENDS_BY_ACCOUNT = {
    "driver": [
        Spend(Service.WASH, 1500, "Utrecht"),
        Spend(Service.PARK, 1885, "Amsterdam"),
        Spend(Service.CHARGE, 2108, "Amersfoort"),
        Spend(Service.GARAGE, 1950, "Rotterdam"),
        Spend(Service.GARAGE, -650, "Rotterdam", month_age=0),
        Spend(Service.FUEL, 6810, "Utrecht"),
        Spend(Service.FUEL, 5500, "Breda", decline_reason=DeclineReason.CARD_BLOCKED, month_age=1),
        Spend(Service.FUEL, 5935, "Antwerpen", month_age=1),
        Spend(Service.PARK, 2175, "Rotterdam"),
        Spend(Service.CHARGE, 2877, "Eindhoven"),
        Spend(Service.WASH, 1500, "Nieuwegein"),
        Spend(Service.PARK, 1305, "Zwolle"),
        Spend(Service.GARAGE, 1400, "Utrecht"),
        Spend(Service.PARK, 1257, "Utrecht"),
        Spend(Service.FUEL, 7484, "Zwolle"),
        Spend(Service.WASH, 1500, "Utrecht", decline_reason=OVER_BUDGET, month_age=0),
        Spend(Service.CHARGE, 2554, "Utrecht", is_pending=True, month_age=0),
    ],
    "evDriver": [
        Spend(Service.CHARGE, 3120, "Utrecht"),
        Spend(Service.PARK, 870, "Breda"),
        Spend(Service.CHARGE, 3865, "Antwerpen"),
        Spend(Service.GARAGE, 1800, "Antwerpen"),
        Spend(Service.CHARGE, 2742, "Tilburg"),
    ],
    "exhaustedBudgetDriver": [
        Spend(Service.FUEL, 8240, "Arnhem"),
        Spend(Service.CHARGE, 2600, "Nijmegen"),
        Spend(Service.PARK, 2000, "Utrecht"),
        Spend(Service.CHARGE, 2400, "Arnhem"),
        Spend(Service.FUEL, 6760, "Utrecht"),
        Spend(Service.FUEL, 6000, "Arnhem", decline_reason=OVER_BUDGET, month_age=0),
    ],
    "freelancer": [
        Spend(Service.FUEL, 12890, "Utrecht", fuel_type="diesel"),
        Spend(Service.PARK, 3480, "Amsterdam"),
        Spend(Service.FUEL, 13412, "Almere", fuel_type="diesel"),
        Spend(Service.WASH, 2250, "Utrecht"),
        Spend(Service.PARK, 2610, "Haarlem"),
        Spend(Service.FUEL, 11967, "Gouda", fuel_type="diesel"),
    ],
    "otherCompanyDriver": [
        Spend(Service.FUEL, 7120, "Groningen"),
        Spend(Service.GARAGE, 950, "Leeuwarden"),
    ],
}

PARKING, TOLL = ClaimCategory.PARKING, ClaimCategory.TOLL
TRANSIT, OTHER = ClaimCategory.TRANSIT, ClaimCategory.OTHER
SUBMITTED, REJECTED = ClaimStatus.SUBMITTED, ClaimStatus.REJECTED

CLAIMS_BY_ACCOUNT = {
    "driver": [
        SampleClaim(2, TRANSIT, 3140, "Spoorloket", "Dagretour", "Trein naar Den Haag", SUBMITTED),
        SampleClaim(4, TOLL, 1480, "Tolplein Noord", "2 passages", "Liefkenshoek"),
        SampleClaim(6, OTHER, 995, "Autoshop Vleuten", "Ruitenvloeistof", "", REJECTED),
        SampleClaim(8, PARKING, 1250, "Parkeren Centrum", "3 uur 20 min", "Klantbezoek Zwolle"),
        SampleClaim(23, ClaimCategory.FUEL, 4820, "Dorpspomp Ommen", "Euro 95", "Pas vergeten"),
        SampleClaim(37, TRANSIT, 2460, "Taxi Maasstad", "Rit 7,4 km", "Taxi naar de beurs"),
        SampleClaim(58, OTHER, 1750, "Veerdienst Waal", "Tienrittenkaart", "Pont bij Tiel"),
    ],
    "freelancer": [
        SampleClaim(12, TOLL, 820, "Tolplein Kiltunnel", "2 passages", "Klus Dordrecht"),
    ],
    "otherCompanyDriver": [
        SampleClaim(3, PARKING, 600, "P+R Hoogkerk", "Dagkaart", "Overleg gemeente", SUBMITTED),
    ],
}


def create_active_token(user: User) -> None:
    shipment = TokenShipment(uid="04A1B2C3D4E5F6", printed_number="NL-RIT-100001")
    with time_machine.travel(get_current_time() - timedelta(days=150)) as clock:
        token_service.mark_prompt_shown(user)
        token = token_service.request_token(user, TokenDeliveryRequest())
        clock.shift(timedelta(days=1))
        token_service.ship_token(token.id, shipment)
        clock.shift(timedelta(days=2))
        token_service.activate_token(user, shipment.printed_number)


def create_history(user_by_key: dict[str, User]) -> None:
    for key, license_plate in LICENSE_PLATE_BY_ACCOUNT.items():
        save_license_plate(user_by_key[key], license_plate, "NL")
    for key, spends in SPENDS_BY_ACCOUNT.items():
        create_transactions(user_by_key[key], spends)
    for key, samples in CLAIMS_BY_ACCOUNT.items():
        for sample in samples:
            create_sample_claim(user_by_key[key], sample)
    create_active_token(user_by_key["driver"])
