"""The primary keys of OCPI objects, derived from their case-insensitive OCPI identifiers."""

from uuid import UUID

from ritpas.locations.storage import derive_id


def derive_location_id(country_code: str, party_id: str, ocpi_id: str) -> UUID:
    return derive_id("location", country_code, party_id, ocpi_id)


def derive_evse_id(location_id: UUID, uid: str) -> UUID:
    return derive_id(uid, parent_id=location_id)


def derive_connector_id(evse_id: UUID, ocpi_id: str) -> UUID:
    return derive_id(ocpi_id, parent_id=evse_id)


def derive_tariff_id(country_code: str, party_id: str, ocpi_id: str) -> UUID:
    return derive_id("tariff", country_code, party_id, ocpi_id)
