import pytest

from tests.support.card_issuer import CardPayment, list_transaction_values


@pytest.mark.parametrize(
    ("mcc", "expected_service"),
    [("5541", "fuel"), ("5542", "fuel"), ("5552", "charge"), ("7523", "garage"), ("7542", "wash")],
)
def test_category_code_selects_the_service(client, card, mcc, expected_service):
    CardPayment(card.issuer_card_id, mcc=mcc).request_authorization(1500)

    assert list_transaction_values(client, "service", "status") == [(expected_service, "pending")]


def test_wash_terminal_at_a_fuel_station_is_booked_as_wash(client, card, run_command):
    run_command("cards", "set-override", "merchant_1", "wash", "--terminal-id", "rollover")

    CardPayment(card.issuer_card_id, mcc="5541", terminal_id="rollover").request_authorization(1500)
    CardPayment(card.issuer_card_id, mcc="5541", terminal_id="pump").request_authorization(6000)

    assert list_transaction_values(client, "service") == [("wash",), ("fuel",)]


def test_wash_outside_the_network_is_declined_by_its_override(card, run_command):
    run_command("cards", "set-override", "merchant_1", "decline")

    reply = CardPayment(card.issuer_card_id, mcc="7542").request_authorization(1500)

    assert reply["decline_reason"] == "merchant_not_supported"


def test_terminal_override_precedes_the_merchant_override(client, payment, run_command):
    run_command("cards", "set-override", "merchant_1", "garage")
    run_command("cards", "set-override", "merchant_1", "wash", "--terminal-id", "terminal_1")

    payment.request_authorization(1500)

    assert list_transaction_values(client, "service") == [("wash",)]


def test_clearing_keeps_the_service_of_its_authorization(client, payment, run_command):
    payment.request_authorization(1500)
    run_command("cards", "set-override", "merchant_1", "wash")

    payment.send_event("transaction.cleared", 1500)

    assert list_transaction_values(client, "service") == [("fuel",)]


def test_set_override_replaces_the_previous_one(run_command):
    run_command("cards", "set-override", "merchant_1", "wash")

    run_command("cards", "set-override", "merchant_1", "decline")

    assert run_command("cards", "list-overrides").stdout == "merchant_1\t*\tdecline\n"


def test_deleted_override_no_longer_applies(payment, run_command):
    run_command("cards", "set-override", "merchant_1", "decline")

    run_command("cards", "delete-override", "merchant_1")

    assert payment.request_authorization(1500)["decision"] == "approved"


def test_delete_override_names_an_unknown_merchant(run_command):
    result = run_command("cards", "delete-override", "merchant_9")

    assert result.exit_code == 1
    assert "merchant_id='merchant_9'" in result.stderr
