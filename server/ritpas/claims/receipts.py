"""A receipt's files in the file storage."""

from uuid import UUID, uuid4

from ritpas.claims.images import ReceiptSize, convert_receipt
from ritpas.clients.registry import get_clients
from ritpas.core.subprocesses import run_in_subprocess


def get_receipt_path(receipt_id: UUID, size: ReceiptSize) -> str:
    # The prefix spreads the files of a local storage over 256 directories.
    return f"receipts/{receipt_id.hex[:2]}/{receipt_id}-{size}.jpg"


def store_receipt(upload: bytes) -> UUID:
    """Store the re-encoded photo and its thumbnail, and return their new receipt ID."""
    content_by_size = run_in_subprocess(convert_receipt, upload)
    receipt_id = uuid4()
    for size, content in content_by_size.items():
        get_clients().file_storage.write_file(get_receipt_path(receipt_id, size), content)
    return receipt_id


def read_receipt(receipt_id: UUID, size: ReceiptSize = ReceiptSize.FULL) -> bytes:
    return get_clients().file_storage.read_file(get_receipt_path(receipt_id, size))


def delete_receipt(receipt_id: UUID) -> None:
    for size in ReceiptSize:
        get_clients().file_storage.delete_file(get_receipt_path(receipt_id, size))
