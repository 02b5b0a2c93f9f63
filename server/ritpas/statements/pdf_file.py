"""The statement as a PDF: totals, totals per service, and every transaction."""

from collections.abc import Sequence
from datetime import date, timedelta

from babel.dates import format_date
from babel.numbers import format_currency, format_decimal

from ritpas.core.clock import get_business_date, get_current_time
from ritpas.statements.content import StatementContent, StatementLine, convert_to_euros
from ritpas.statements.pdf_layout import Column, StatementPdf
from ritpas.transactions.models import TransactionStatus

Lines = Sequence[StatementLine]

DOMESTIC_COUNTRY_CODE = "NL"
CURRENCY_PATTERN = "¤\N{NO-BREAK SPACE}#,##0.00;\N{MINUS SIGN}¤\N{NO-BREAK SPACE}#,##0.00"
UNKNOWN_AMOUNT = "\N{EN DASH}"
# A table row must fit on one page, whatever its glyphs. The CSV file has the full text.
MAX_DESCRIPTION_LENGTH = 100

AMOUNT_COLUMNS = [Column("vat", 23, "RIGHT"), Column("amount", 25, "RIGHT")]
SERVICE_COLUMNS = [Column("service", 110), Column("count", 20, "RIGHT"), *AMOUNT_COLUMNS]
TRANSACTION_COLUMNS = [
    Column("date", 20),
    Column("service", 25),
    Column("description", 60),
    Column("details", 25),
    *AMOUNT_COLUMNS,
]


def render_pdf(content: StatementContent) -> bytes:
    pdf = StatementPdf(content.translator)
    PdfRenderer(content, pdf).add_pages()
    return bytes(pdf.output())


def is_domestic(line: StatementLine) -> bool:
    return line.transaction.country_code == DOMESTIC_COUNTRY_CODE


def is_foreign(line: StatementLine) -> bool:
    return line.transaction.country_code not in (None, DOMESTIC_COUNTRY_CODE)


class PdfRenderer:
    def __init__(self, content: StatementContent, pdf: StatementPdf) -> None:
        self.content = content
        self.get_text = content.translator.get_text
        self.locale = content.translator.cldr_locale
        self.pdf = pdf

    def add_pages(self) -> None:
        settled_lines = self.list_lines(TransactionStatus.SETTLED)
        pending_lines = self.list_lines(TransactionStatus.PENDING)

        self.add_letterhead()
        self.add_totals(settled_lines)
        if settled_lines:
            self.add_service_table(settled_lines)
            self.add_transaction_table("transactions", settled_lines)
        if pending_lines:
            self.add_transaction_table("pending_transactions", pending_lines)
            self.pdf.add_caption("pending_explanation")
        if not self.content.lines:
            self.pdf.add_heading("no_transactions")
        if self.content.correction_lines:
            self.add_transaction_table("corrections", self.content.correction_lines)
            self.pdf.add_caption("corrections_explanation")

    def list_lines(self, status: TransactionStatus) -> Lines:
        return [line for line in self.content.lines if line.transaction.status == status]

    def add_letterhead(self) -> None:
        user, company, period = self.content.user, self.content.company, self.content.period
        date_range = self.get_text(
            "date_range",
            start=self.format_date(period.start_date, "d MMM"),
            end=self.format_date(period.end_date - timedelta(days=1), "d MMM y"),
        )
        today = self.format_date(get_business_date(get_current_time()), "d MMMM y")
        address = f"{company.address}\n{company.postal_code} {company.city}"
        columns = [
            (self.get_text("driver"), user.name or "", user.email or ""),
            (self.get_text("company"), company.name, address),
            (self.get_text("period"), date_range, self.get_text("created_on", date=today)),
        ]

        period_name = self.content.translator.format_period(period)
        self.pdf.set_title(self.get_text("document_title", period=period_name))
        self.pdf.set_lang(self.content.user.locale)
        self.pdf.add_page()
        self.pdf.add_banner(self.get_text("title"), period_name.capitalize())
        self.pdf.add_labelled_columns(columns)

    def add_totals(self, lines: Lines) -> None:
        # Foreign VAT is reclaimed abroad, so it must stay out of the Dutch VAT return.
        domestic_lines = [line for line in lines if is_domestic(line)]
        foreign_lines = [line for line in lines if is_foreign(line)]
        self.pdf.add_figures(
            [
                (self.get_text("total_with_vat"), self.format_total(lines)),
                (self.get_text("domestic_vat"), self.format_vat(domestic_lines)),
                (self.get_text("foreign_vat"), self.format_vat(foreign_lines)),
            ]
        )
        self.pdf.add_caption("vat_explanation")

    def add_service_table(self, lines: Lines) -> None:
        lines_by_label = {
            name: [line for line in lines if line.service_name == name]
            for name in sorted({line.service_name for line in lines})
        }
        lines_by_label[self.get_text("total")] = list(lines)
        rows = [
            [label, str(len(group)), *self.format_amounts(group)]
            for label, group in lines_by_label.items()
        ]
        self.pdf.add_heading("by_service")
        self.pdf.add_table(SERVICE_COLUMNS, rows)

    def add_transaction_table(self, heading_key: str, lines: Lines) -> None:
        rows = [
            [
                self.format_date(get_business_date(line.transaction.occurred_at)),
                line.service_name,
                self.format_description(line),
                line.receipt_file_name or self.format_quantity(line),
                *self.format_amounts([line]),
            ]
            for line in lines
        ]
        total_row = [self.get_text("total"), "", "", "", *self.format_amounts(lines)]
        self.pdf.add_heading(heading_key)
        self.pdf.add_table(TRANSACTION_COLUMNS, [*rows, total_row])

    def format_description(self, line: StatementLine) -> str:
        text = line.description
        if is_foreign(line):
            text += f" ({line.transaction.country_code})"
        if line.claim:
            text += f", {self.get_text('receipt_dated', date=self.format_date(line.claim.date))}"
        if line.claim and line.claim.note:
            text += f" · {line.claim.note}"
        text = " ".join(text.split())
        return text if len(text) <= MAX_DESCRIPTION_LENGTH else f"{text[:MAX_DESCRIPTION_LENGTH]}…"

    def format_quantity(self, line: StatementLine) -> str:
        for quantity, unit in [(line.transaction.kwh, "kWh"), (line.transaction.litres, "l")]:
            if quantity is not None:
                return f"{format_decimal(quantity, '#,##0.00', self.locale)} {unit}"
        return ""

    def format_amounts(self, lines: Lines) -> list[str]:
        return [self.format_vat(lines), self.format_total(lines)]

    def format_total(self, lines: Lines) -> str:
        return self.format_cents(sum(line.transaction.amount_cents for line in lines))

    def format_vat(self, lines: Lines) -> str:
        amounts = [vat for line in lines if (vat := line.transaction.vat_cents) is not None]
        return self.format_cents(sum(amounts)) if amounts else UNKNOWN_AMOUNT

    def format_cents(self, cents: int) -> str:
        return format_currency(convert_to_euros(cents), "EUR", CURRENCY_PATTERN, self.locale)

    def format_date(self, day: date, pattern: str = "dd-MM-y") -> str:
        return format_date(day, pattern, self.locale)
