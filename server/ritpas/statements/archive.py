from typing import BinaryIO
from zipfile import ZipFile

from ritpas.claims.receipts import read_receipt
from ritpas.statements.content import StatementContent
from ritpas.statements.csv_file import render_csv
from ritpas.statements.pdf_file import render_pdf


def write_archive(content: StatementContent, file_stem: str, output_file: BinaryIO) -> None:
    """Write a ZIP with the PDF, the CSV file and the receipts, which are read one at a time."""
    receipts_directory = content.translator.get_text("receipts_directory")
    with ZipFile(output_file, "w") as archive:
        archive.writestr(f"{file_stem}.pdf", render_pdf(content))
        archive.writestr(f"{file_stem}.csv", render_csv(content))
        for line in content.lines:
            if line.claim and line.claim.receipt_id:
                path = f"{receipts_directory}/{line.receipt_file_name}"
                archive.writestr(path, read_receipt(line.claim.receipt_id))
