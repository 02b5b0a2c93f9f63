import pytest

from ritpas.sessions.errors import InvalidLicensePlateError
from ritpas.sessions.license_plates import normalize_license_plate
from tests.factories.accounts import UserFactory
from tests.factories.sessions import SavedLicensePlateFactory

ONE_PLATE_PER_SERIES = [
    "GB1234", "1234GB", "12GB34", "GB12HD", "GBHD12", "12GBHD", "12GBH3",
    "1GBH23", "GB123H", "G123BH", "GBH12D", "G12BHD", "1GB234", "123GB4",
]  # fmt: skip


def list_plates(client):
    return [item["licensePlate"] for item in client.get("/license-plates").json["items"]]


def test_every_dutch_series_is_accepted():
    plates = [normalize_license_plate(plate, "NL") for plate in ONE_PLATE_PER_SERIES]

    assert plates == ONE_PLATE_PER_SERIES


@pytest.mark.parametrize(
    "typed_plate",
    ["X-999-XX", " x 999 xx\n", "x999xx", "X\u2013999\u2011XX", "X.999\u00a0XX\u200b", "X9-99-XX"],
)
def test_case_and_separators_are_ignored(typed_plate):
    assert normalize_license_plate(typed_plate, "NL") == "X999XX"


@pytest.mark.parametrize(
    ("typed_plate", "country_code"),
    [("", "NL"), ("123456", "NL"), ("1-ABC-234", "NL"), ("Ö-999-XX", "NL"), ("=A1+B2", "DE")],
)
def test_invalid_plate_is_refused(typed_plate, country_code):
    with pytest.raises(InvalidLicensePlateError):
        normalize_license_plate(typed_plate, country_code)


def test_foreign_plate_is_saved_with_its_country(client):
    body = {"licensePlate": "tü-ab 1234", "countryCode": "de"}

    plate = client.post("/license-plates", json=body).json

    assert (plate["licensePlate"], plate["countryCode"]) == ("TÜAB1234", "DE")


def test_saving_a_plate_again_moves_it_to_the_front(client, time_machine):
    for typed_plate in ("X-999-XX", "12-ABC-3", "x999xx"):
        time_machine.shift(1)
        client.post("/license-plates", json={"licensePlate": typed_plate})

    assert list_plates(client) == ["X999XX", "12ABC3"]


@pytest.mark.usefixtures("parking_id")
def test_parking_saves_the_plate(client):
    assert list_plates(client) == ["X999XX"]


def test_21st_plate_evicts_the_least_recently_used(client, user, time_machine):
    SavedLicensePlateFactory(user_id=user.id, license_plate="GB1234")
    time_machine.shift(1)
    SavedLicensePlateFactory.create_batch(19, user_id=user.id)

    client.post("/license-plates", json={"licensePlate": "12-ABC-3"})

    assert len(list_plates(client)) == 20
    assert "GB1234" not in list_plates(client)


def test_deleted_plate_stays_on_its_session(api, client, parking_id):
    [plate] = client.get("/license-plates").json["items"]

    client.delete(f"/license-plates/{plate['id']}")

    assert list_plates(client) == []
    assert api.get_session(parking_id)["licensePlate"] == "X999XX"


def test_another_users_plate_is_neither_listed_nor_deleted(client):
    plate = SavedLicensePlateFactory(user_id=UserFactory().id)

    assert list_plates(client) == []
    assert client.delete(f"/license-plates/{plate.id}").status_code == 404
