"""The PDF's font: DejaVu Sans, from Matplotlib's data directory."""

import unicodedata
from collections.abc import Container
from pathlib import Path

from matplotlib import get_data_path

FONT_DIRECTORY = Path(get_data_path(), "fonts", "ttf")
REGULAR_FONT_PATH = FONT_DIRECTORY / "DejaVuSans.ttf"
BOLD_FONT_PATH = FONT_DIRECTORY / "DejaVuSans-Bold.ttf"

# Without text shaping, the letters of these bidirectional classes would print in reverse order.
RIGHT_TO_LEFT_CLASSES = ("R", "AL")


def is_printable(character: str, font_code_points: Container[int]) -> bool:
    if unicodedata.bidirectional(character) in RIGHT_TO_LEFT_CLASSES:
        return False
    return character == "\n" or ord(character) in font_code_points


def replace_unprintable_characters(text: str, font_code_points: Container[int]) -> str:
    return "".join(
        character if is_printable(character, font_code_points) else "\N{REPLACEMENT CHARACTER}"
        for character in unicodedata.normalize("NFC", text)
    )
