import csv
from datetime import datetime
from decimal import Decimal
from io import StringIO

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.claims import create_submitted_claim
from tests.factories.transactions import TransactionFactory


@pytest.fixture
def download_rows(download_archive):
    def download_and_parse(period="2027-01"):
        content = download_archive(period).read(f"ritpas-overzicht-{period}.csv")
        return list(csv.DictReader(StringIO(content.decode("utf-8-sig")), delimiter=";"))

    return download_and_parse


def test_file_has_the_format_of_dutch_excel(user, download_archive):
    transaction = TransactionFactory(
        user_id=user.id,
        amount_cents=123_456,
        vat_cents=21_426,
        litres=Decimal("602.5"),
        merchant_name='Café "De Pomp"; A2',
        country_code="NL",
    )

    content = download_archive().read("ritpas-overzicht-2027-01.csv").decode()

    assert content == (
        "\ufeffDatum;Tijd;Dienst;Omschrijving;Land;kWh;Liters;Excl. btw;Btw;Bedrag;Status;Bon;"
        "Datum bon;Notitie;Transactie-ID\r\n"
        '10-01-2027;10:00;Tanken;"Café ""De Pomp""; A2";NL;;602,500;1020,30;214,26;1234,56;'
        f"Verwerkt;;;;{transaction.id}\r\n"
    )


@pytest.mark.parametrize("formula", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1"])
def test_merchant_name_that_starts_a_formula_stays_text(user, download_rows, formula):
    TransactionFactory(user_id=user.id, merchant_name=formula)

    [row] = download_rows()

    assert row["Omschrijving"] == f"'{formula.strip()}"


def test_refund_is_a_negative_number_without_invented_vat(user, download_rows):
    TransactionFactory(user_id=user.id, amount_cents=-5)

    [row] = download_rows()

    assert (row["Bedrag"], row["Btw"], row["Excl. btw"]) == ("-0,05", "", "")


def test_claim_names_its_receipt_date_and_note(user, download_rows):
    create_submitted_claim(user, date="2026-12-30", note="=A1")

    [row] = download_rows()

    assert (row["Bon"], row["Datum bon"], row["Notitie"]) == ("bon-001.jpg", "30-12-2026", "'=A1")


def test_declined_reversed_and_other_users_rows_are_omitted(user, download_rows):
    TransactionFactory(user_id=user.id, status="declined")
    TransactionFactory(user_id=user.id, status="reversed")
    TransactionFactory(user_id=UserFactory(company=user.company).id)

    assert download_rows() == []


def test_quarter_follows_amsterdam_time(user, download_rows):
    for time in ["2026-09-30T21:59", "2026-09-30T22:00", "2026-12-31T22:59", "2026-12-31T23:00"]:
        TransactionFactory(user_id=user.id, occurred_at=datetime.fromisoformat(f"{time}Z"))

    rows = download_rows("2026-Q4")

    assert [(row["Datum"], row["Tijd"]) for row in rows] == [
        ("01-10-2026", "00:00"),
        ("31-12-2026", "23:59"),
    ]
