"""The fields of the OCPI Locations and Tariffs modules that Ritpas reads."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Any, Literal, get_args

import pycountry
from pydantic import AfterValidator, Field, SkipValidation, StringConstraints, model_validator

from ritpas.locations.geometry import Latitude, Longitude
from ritpas.locations.opening_hours import (
    ExceptionalPeriod,
    LocalEndTime,
    LocalTime,
    TimeZoneName,
    Weekday,
)
from ritpas.operators.ocpi_types import CountryCode, OcpiId, OcpiModel, OcpiTimestamp, PartyId

DayOfWeek = Literal["MONDAY", "TUESDAY", "WEDNESDAY", "THURSDAY", "FRIDAY", "SATURDAY", "SUNDAY"]
DAY_NAMES = get_args(DayOfWeek)
CHILD_FIELDS = frozenset({"evses", "connectors"})


def convert_to_alpha_2(alpha_3: str) -> str:
    country = pycountry.countries.get(alpha_3=alpha_3)
    if country is None:
        raise ValueError("must be an ISO 3166-1 alpha-3 code, such as NLD")
    return str(country.alpha_2)


ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=255)]
Quantity = Annotated[float, Field(ge=0, le=2**32)]
Amount = Annotated[Decimal, Field(ge=-100_000, le=100_000)]


class OcpiObject(OcpiModel):
    last_updated: OcpiTimestamp
    # The object as received, without nulls and children. GET returns it and PATCH merges into it.
    document: SkipValidation[dict[str, Any]]

    @model_validator(mode="before")
    @classmethod
    def capture_document(cls, values: Any) -> Any:
        if not isinstance(values, dict):
            return values
        document = {
            name: value
            for name, value in values.items()
            if value is not None and name not in CHILD_FIELDS
        }
        return values | {"document": document}

    def get_latest_update(self) -> datetime:
        """Include the children, because not every operator propagates `last_updated`."""
        children = (child for name in CHILD_FIELDS for child in vars(self).get(name, []))
        return max([self.last_updated, *(child.get_latest_update() for child in children)])


class PartyObject(OcpiObject):
    country_code: CountryCode
    party_id: PartyId
    id: OcpiId

    @property
    def party(self) -> tuple[str, str]:
        return self.country_code, self.party_id


class OcpiConnector(OcpiObject):
    id: OcpiId
    standard: str
    power_type: str | None = None
    max_voltage: Quantity = 0
    max_amperage: Quantity = 0
    max_electric_power: Quantity = 0
    tariff_ids: list[ShortText] = Field([], max_length=50)


class OcpiEvse(OcpiObject):
    uid: OcpiId
    evse_id: ShortText | None = None
    physical_reference: ShortText | None = None
    status: str
    capabilities: list[str] = Field([], max_length=50)
    connectors: list[OcpiConnector] = Field([], max_length=20)

    @model_validator(mode="before")
    @classmethod
    def inherit_last_updated(cls, values: Any) -> Any:
        """The specification's example of adding an EVSE omits the connector's `last_updated`."""
        match values:
            case {"last_updated": last_updated, "connectors": list(connectors)}:
                defaults = {"last_updated": last_updated}
                items = [defaults | item if isinstance(item, dict) else item for item in connectors]
                return values | {"connectors": items}
        return values


class Coordinates(OcpiModel):
    latitude: Latitude
    longitude: Longitude


class BusinessDetails(OcpiModel):
    name: ShortText | None = None


class RegularHours(OcpiModel):
    weekday: Weekday
    period_begin: LocalTime
    period_end: LocalEndTime


class Hours(OcpiModel):
    twentyfourseven: bool = False
    regular_hours: list[RegularHours] = Field([], max_length=70)
    exceptional_openings: list[ExceptionalPeriod] = Field([], max_length=400)
    exceptional_closings: list[ExceptionalPeriod] = Field([], max_length=400)


class OcpiLocation(PartyObject):
    publish: bool
    name: ShortText | None = None
    address: ShortText
    city: ShortText
    postal_code: ShortText | None = None
    # Holds the alpha-2 code after validation.
    country: Annotated[str, AfterValidator(convert_to_alpha_2)]
    coordinates: Coordinates
    evses: list[OcpiEvse] = Field([], max_length=2000)
    operator: BusinessDetails | None = None
    time_zone: TimeZoneName
    opening_times: Hours | None = None


class PriceComponent(OcpiModel):
    type: Literal["ENERGY", "FLAT", "PARKING_TIME", "TIME"]
    price: Amount
    vat: Decimal | None = Field(None, ge=0, le=100)


class TariffRestrictions(OcpiModel):
    """Durations are in seconds, power in kW and current in amperes."""

    start_time: LocalTime = "00:00"
    end_time: LocalEndTime = "24:00"
    start_date: date = date.min
    end_date: date = date.max
    day_of_week: frozenset[DayOfWeek] = frozenset()
    min_kwh: Quantity = 0
    max_kwh: Quantity | None = None
    min_current: Quantity = 0
    max_current: Quantity | None = None
    min_power: Quantity = 0
    max_power: Quantity | None = None
    min_duration: Quantity = 0
    max_duration: Quantity | None = None
    reservation: str | None = None

    @property
    def is_all_day(self) -> bool:
        return self.start_time == self.end_time.replace("24:00", "00:00")

    @property
    def weekdays(self) -> list[int] | None:
        """ISO weekday numbers, or None for every day."""
        weekdays = sorted(DAY_NAMES.index(name) + 1 for name in self.day_of_week)
        return weekdays if 0 < len(weekdays) < len(DAY_NAMES) else None


class TariffElement(OcpiModel):
    price_components: list[PriceComponent] = Field(min_length=1, max_length=20)
    restrictions: TariffRestrictions = TariffRestrictions()


class TotalPrice(OcpiModel):
    excl_vat: Amount
    incl_vat: Amount | None = None


class OcpiTariff(PartyObject):
    currency: Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]
    type: str = "REGULAR"
    min_price: TotalPrice | None = None
    elements: list[TariffElement] = Field(min_length=1, max_length=500)
    start_date_time: OcpiTimestamp | None = None
    end_date_time: OcpiTimestamp | None = None
