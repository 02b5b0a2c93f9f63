from enum import StrEnum


class Region(StrEnum):
    NL = "NL"
    BENELUX = "BENELUX"
    EUROPE = "EUROPE"


EEA_COUNTRY_CODES = (
    "AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU", "IE",
    "IS", "IT", "LI", "LT", "LU", "LV", "MT", "NL", "NO", "PL", "PT", "RO", "SE", "SI", "SK",
)  # fmt: skip

REGION_COUNTRY_CODES: dict[Region, tuple[str, ...]] = {
    Region.NL: ("NL",),
    Region.BENELUX: ("BE", "LU", "NL"),
    Region.EUROPE: (*EEA_COUNTRY_CODES, "CH", "GB"),
}
