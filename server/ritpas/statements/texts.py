"""The wording of a statement, and of the e-mail that links to it."""

from dataclasses import dataclass

from babel.dates import format_date

from ritpas.accounts.emails import EmailContent
from ritpas.accounts.models import Locale
from ritpas.statements.periods import Period

# Each key maps to its (Dutch, English) text.
TEXTS = {
    "title": ("Overzicht", "Statement"),
    "document_title": ("Ritpas-overzicht {period}", "Ritpas statement {period}"),
    "driver": ("Bestuurder", "Driver"),
    "company": ("Bedrijf", "Company"),
    "period": ("Periode", "Period"),
    "date_range": ("{start} t/m {end}", "{start} to {end}"),
    "created_on": ("Gemaakt op {date}", "Created on {date}"),
    "total": ("Totaal", "Total"),
    "total_with_vat": ("Totaal incl. btw", "Total incl. VAT"),
    "domestic_vat": ("Nederlandse btw", "Dutch VAT"),
    "foreign_vat": ("Buitenlandse btw", "Foreign VAT"),
    "pending_transactions": ("Nog in behandeling", "Still pending"),
    "corrections": ("Correcties op eerdere perioden", "Corrections to earlier periods"),
    "by_service": ("Per dienst", "By service"),
    "transactions": ("Transacties", "Transactions"),
    "no_transactions": (
        "Er zijn geen transacties in deze periode.",
        "There are no transactions in this period.",
    ),
    "count": ("Aantal", "Count"),
    "date": ("Datum", "Date"),
    "time": ("Tijd", "Time"),
    "service": ("Dienst", "Service"),
    "description": ("Omschrijving", "Description"),
    "note": ("Notitie", "Note"),
    "details": ("Details", "Details"),
    "country": ("Land", "Country"),
    "kwh": ("kWh", "kWh"),
    "litres": ("Liters", "Litres"),
    "net_amount": ("Excl. btw", "Excl. VAT"),
    "vat": ("Btw", "VAT"),
    "amount": ("Bedrag", "Amount"),
    "status": ("Status", "Status"),
    "receipt": ("Bon", "Receipt"),
    "receipt_date": ("Datum bon", "Receipt date"),
    "receipt_dated": ("bon van {date}", "receipt dated {date}"),
    "transaction_id": ("Transactie-ID", "Transaction ID"),
    "receipts_directory": ("bonnen", "receipts"),
    "receipt_file_name": ("bon-{number:03}.jpg", "receipt-{number:03}.jpg"),
    "file_stem": ("ritpas-overzicht-{period}", "ritpas-statement-{period}"),
    "status.pending": ("In behandeling", "Pending"),
    "status.settled": ("Verwerkt", "Settled"),
    "service.fuel": ("Tanken", "Fuel"),
    "service.charge": ("Laden", "Charging"),
    "service.park": ("Straatparkeren", "Street parking"),
    "service.garage": ("Parkeergarage", "Parking garage"),
    "service.wash": ("Wasstraat", "Car wash"),
    "service.expense": ("Declaratie", "Expense claim"),
    "service.other": ("Overig", "Other"),
    "category.fuel": ("Brandstof", "Fuel"),
    "category.parking": ("Parkeren", "Parking"),
    "category.toll": ("Tol", "Toll"),
    "category.transit": ("Openbaar vervoer", "Public transport"),
    "category.other": ("Overig", "Other"),
    "vat_explanation": (
        "Btw staat alleen vermeld als de aanbieder die heeft doorgegeven. "
        "De btw van een declaratie vind je op de bijgevoegde bon.",
        "VAT is shown only where the provider supplied it. "
        "The VAT of a claim is on the enclosed receipt.",
    ),
    "pending_explanation": (
        "Deze bedragen kunnen nog veranderen en tellen niet mee in het totaal. "
        "Vraag dit overzicht opnieuw aan zodra ze zijn verwerkt.",
        "These amounts can still change, and are not part of the total. "
        "Request this statement again once they are settled.",
    ),
    "corrections_explanation": (
        "Deze bedragen tellen mee in de periode van de oorspronkelijke betaling, niet in dit "
        "totaal. Vraag het overzicht van die periode opnieuw aan.",
        "These amounts count in the period of the original payment, not in this total. "
        "Request the statement of that period again.",
    ),
    "disclaimer": ("Dit overzicht is geen factuur.", "This statement is not an invoice."),
    "page_number": ("Pagina {number}", "Page {number}"),
    "email.subject": ("Je Ritpas-overzicht: {period}", "Your Ritpas statement: {period}"),
    "email.body": (
        "Je overzicht staat klaar. De download bevat een pdf, een csv-bestand voor Excel en de "
        "bonnen van je declaraties.",
        "Your statement is ready. The download has a PDF, a CSV file for Excel and the receipts "
        "of your claims.",
    ),
    "email.button": ("Overzicht downloaden", "Download statement"),
    "email.footnote": (
        "De link is {day_count} dagen geldig. Iedereen met de link kan het overzicht downloaden.",
        "The link is valid for {day_count} days. Anyone who has it can download the statement.",
    ),
}

CLDR_LOCALES = {Locale.NL: "nl_NL", Locale.EN: "en_GB"}


@dataclass(frozen=True)
class Translator:
    locale: Locale

    @property
    def cldr_locale(self) -> str:
        return CLDR_LOCALES[self.locale]

    def get_text(self, key: str, **values: object) -> str:
        dutch_text, english_text = TEXTS[key]
        return (dutch_text if self.locale == Locale.NL else english_text).format(**values)

    def format_period(self, period: Period) -> str:
        pattern = "MMMM y" if period.month_count == 1 else "QQQQ y"
        return format_date(period.start_date, pattern, self.cldr_locale)

    def build_email_content(self, period: Period, link_day_count: int) -> EmailContent:
        return EmailContent(
            subject=self.get_text("email.subject", period=self.format_period(period)),
            body=self.get_text("email.body"),
            button_label=self.get_text("email.button"),
            footnote=self.get_text("email.footnote", day_count=link_day_count),
        )
