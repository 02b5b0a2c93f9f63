import pytest

from ritpas.sessions.cdrs import list_unbilled_cdrs
from tests.sessions.support import create_connector, pick_fields


@pytest.fixture
def set_rate(run_command):
    def set_rate(units_per_euro, valid_from="2027-03-01", currency="GBP"):
        arguments = ("set-rate", currency, units_per_euro, "--valid-from", valid_from)
        return run_command("sessions", *arguments)

    return set_rate


def test_cdr_is_converted_at_the_rate_of_its_start_date(api, rfid_cpo, set_rate):
    set_rate("0.5", "2027-03-09")
    set_rate("0.85", "2027-03-10")
    set_rate("2", "2027-03-11")

    rfid_cpo.push_cdr(currency="GBP")

    assert api.list_transactions("currency", "amountCents", "vatCents") == [("EUR", 1424, 247)]


def test_estimate_is_in_the_tariffs_currency_and_its_transaction_in_euros(api, rfid_cpo, set_rate):
    create_connector(tariff__currency="GBP")
    set_rate("0.8")

    rfid_cpo.push_session("COMPLETED", kwh=10, currency="GBP")

    assert pick_fields(api.list_sessions()[0], "currency", "costCents") == ("GBP", 620)
    assert api.list_transactions("status", "amountCents") == [("pending", 775)]


def test_cdr_without_a_rate_ends_the_session_and_waits(api, rfid_cpo):
    rfid_cpo.push_session("ACTIVE", currency="GBP")

    rfid_cpo.push_cdr(currency="GBP")

    assert api.list_open_session_ids() == []
    assert api.list_transactions("status") == [("pending",)]
    assert [record.status for record in list_unbilled_cdrs()] == ["awaiting_rate"]


def test_setting_the_rate_bills_the_waiting_cdr(api, rfid_cpo, set_rate):
    rfid_cpo.push_cdr(currency="GBP")

    result = set_rate("0,85", currency="gbp")

    assert result.stdout == "1 EUR = 0.85 GBP from 2027-03-01\n"
    assert api.list_transactions("status", "amountCents") == [("settled", 1424)]


def test_credit_uses_the_rate_of_its_original(api, rfid_cpo, set_rate):
    set_rate("0.85")
    rfid_cpo.push_cdr(currency="GBP")
    set_rate("0.9")

    rfid_cpo.push_credit_cdr(currency="GBP")

    assert api.list_transactions("amountCents") == [(-1424,), (1424,)]


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"currency": "EUR"}, "ISO 4217 code other than EUR"),
        ({"currency": "XYZ"}, "ISO 4217 code other than EUR"),
        ({"units_per_euro": "0"}, "greater than or equal to 0.1"),
        ({"units_per_euro": "nan"}, "finite number"),
        ({"valid_from": "01-03-2027"}, "valid date"),
    ],
)
def test_invalid_rate_is_refused_with_the_cause(set_rate, arguments, expected_message):
    result = set_rate(**({"units_per_euro": "0.85"} | arguments))

    assert result.exit_code == 2
    assert expected_message in result.output
