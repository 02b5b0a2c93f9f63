"""The CSV file as Dutch Excel reads it: UTF-8 with a BOM, semicolons and decimal commas."""

import csv
from datetime import date
from decimal import Decimal
from io import StringIO

from ritpas.core.clock import BUSINESS_TIME_ZONE
from ritpas.statements.content import StatementContent, StatementLine, convert_to_euros
from ritpas.statements.texts import Translator

CellValue = str | Decimal | date | None

COLUMN_KEYS = (
    *("date", "time", "service", "description", "country", "kwh", "litres"),
    *("net_amount", "vat", "amount", "status", "receipt", "receipt_date", "note", "transaction_id"),
)
FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_cell(value: CellValue) -> str:
    match value:
        case None:
            return ""
        case Decimal():
            return f"{value:f}".replace(".", ",")
        case date():
            return f"{value:%d-%m-%Y}"
        case str():
            text = " ".join(value.split())
            # The apostrophe keeps a spreadsheet from evaluating the text as a formula.
            return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def get_cell_values(line: StatementLine, translator: Translator) -> dict[str, CellValue]:
    transaction = line.transaction
    local_time = transaction.occurred_at.astimezone(BUSINESS_TIME_ZONE)
    values: dict[str, CellValue] = {
        "date": local_time.date(),
        "time": f"{local_time:%H:%M}",
        "service": line.service_name,
        "description": line.description,
        "country": transaction.country_code,
        "kwh": transaction.kwh,
        "litres": transaction.litres,
        "amount": convert_to_euros(transaction.amount_cents),
        "status": translator.get_text(f"status.{transaction.status}"),
        "receipt": line.receipt_file_name,
        "transaction_id": str(transaction.id),
    }
    if transaction.vat_cents is not None:
        values["vat"] = convert_to_euros(transaction.vat_cents)
        values["net_amount"] = convert_to_euros(transaction.amount_cents - transaction.vat_cents)
    if line.claim is not None:
        values["receipt_date"] = line.claim.date
        values["note"] = line.claim.note
    return values


def render_csv(content: StatementContent) -> bytes:
    output = StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(content.translator.get_text(key) for key in COLUMN_KEYS)
    for line in content.lines:
        values = get_cell_values(line, content.translator)
        writer.writerow(format_cell(values.get(key)) for key in COLUMN_KEYS)
    return output.getvalue().encode("utf-8-sig")
