from datetime import date
from io import BytesIO

import pytest
from pypdf import PdfReader

from ritpas.statements.content import load_content
from ritpas.statements.pdf_file import render_pdf
from ritpas.statements.periods import parse_period
from tests.factories.accounts import UserFactory
from tests.factories.claims import create_approved_claim
from tests.factories.transactions import TransactionFactory


def render_page_texts(user):
    document = render_pdf(load_content(user, parse_period("2027-01")))
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(document)).pages]


def test_dutch_and_foreign_vat_are_totalled_separately(user):
    TransactionFactory(user_id=user.id, amount_cents=121_000, vat_cents=21_000, country_code="NL")
    TransactionFactory(user_id=user.id, amount_cents=11_900, vat_cents=1900, country_code="DE")

    [text] = render_page_texts(user)

    assert "Totaal incl. btw € 1.329,00 Nederlandse btw € 210,00 Buitenlandse btw € 19,00" in text


def test_large_total_is_not_split_over_two_lines(user):
    TransactionFactory(user_id=user.id, amount_cents=9_999_999, vat_cents=1_735_537)

    [text] = render_page_texts(user)

    assert "Totaal € 17.355,37 € 99.999,99" in text


def test_pending_amounts_are_listed_outside_the_total(user):
    TransactionFactory(user_id=user.id, amount_cents=1000)
    TransactionFactory(user_id=user.id, amount_cents=250, status="pending")

    [text] = render_page_texts(user)

    settled_text, pending_text = text.split("Nog in behandeling")
    assert "Totaal incl. btw € 10,00" in settled_text
    assert "€ 2,50" in pending_text


def test_refund_of_an_earlier_period_is_listed_outside_the_total(user):
    TransactionFactory(user_id=user.id, amount_cents=1000)
    TransactionFactory(user_id=user.id, amount_cents=-250, budget_month=date(2026, 12, 1))

    [text] = render_page_texts(user)

    settled_text, corrections_text = text.split("Correcties op eerdere perioden")
    assert "Totaal incl. btw € 10,00" in settled_text
    assert "\N{MINUS SIGN}€ 2,50" in corrections_text


def test_claim_shows_the_date_of_its_receipt(user):
    create_approved_claim(user, date="2026-12-30")

    [text] = render_page_texts(user)

    assert "bon van 30-12-2026" in text


def test_empty_statement_says_so_in_the_language_of_the_user():
    [text] = render_page_texts(UserFactory(locale="en"))

    assert "Statement January 2027" in text
    assert "There are no transactions in this period." in text


@pytest.mark.parametrize("name", ["Łukasz Çağlar", "Nguyễn", "Наталія", "Ελένη", "{nb} **bold**"])
def test_name_is_printed_as_written(name):
    [text] = render_page_texts(UserFactory(name=name))

    assert name in text


@pytest.mark.parametrize("name", ["李明", "دو"], ids=["Chinese", "Arabic"])
def test_unsupported_script_is_printed_as_replacement_characters(name):
    [text] = render_page_texts(UserFactory(name=f"Li {name}"))

    assert "Li \ufffd\ufffd" in text


def test_table_header_repeats_on_every_page(user):
    TransactionFactory.create_batch(40, user_id=user.id)

    texts = render_page_texts(user)

    assert ["Datum Dienst Omschrijving" in text for text in texts] == [True, True]


@pytest.mark.parametrize(
    "note", ["x\n" * 250, "\N{PER TEN THOUSAND SIGN}" * 500], ids=["line breaks", "wide glyphs"]
)
def test_longest_note_fits_the_table(user, note):
    create_approved_claim(user, note=note)

    assert "bon-001.jpg" in " ".join(render_page_texts(user))
