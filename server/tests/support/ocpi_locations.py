from ritpas.locations.ocpi_ids import derive_location_id

LOCATION_URL = "/ocpi/2.2.1/locations/NL/CPO/L1"
EVSE_URL = f"{LOCATION_URL}/E1"
CONNECTOR_URL = f"{EVSE_URL}/1"
TARIFF_URL = "/ocpi/2.2.1/tariffs/NL/CPO/T1"
DETAIL_URL = f"/locations/{derive_location_id('NL', 'CPO', 'L1')}"
EARLIER = "2026-03-01T09:00:00Z"
LATER = "2026-03-01T11:00:00Z"


def get_first_connector(client):
    return client.get(DETAIL_URL).json["connectors"][0]
