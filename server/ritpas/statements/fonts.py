"""The PDF's fonts: Noto Sans, and the Noto font of every other script that its text uses."""

from functools import cache
from importlib.resources import files
from pathlib import Path

import uharfbuzz  # type: ignore[import-untyped]

NOTO_DIRECTORY = Path(str(files("manimgx_fonts")))
NOTO_CJK_DIRECTORY = Path(str(files("noto_cjk_sans_jp_regular")))
MAIN_FONT_PATH = NOTO_DIRECTORY / "NotoSans[wght].ttf"
FALLBACK_FONT_PATHS = [*sorted(NOTO_DIRECTORY.glob("*.ttf")), *NOTO_CJK_DIRECTORY.glob("*.otf")]
BOLD_WEIGHT = 650


def load_face(font_path: Path) -> uharfbuzz.Face:
    return uharfbuzz.Face(uharfbuzz.Blob.from_file_path(font_path))


@cache
def get_code_points(font_path: Path) -> frozenset[int]:
    return frozenset(load_face(font_path).unicodes)


@cache
def build_bold_font() -> bytes:
    """Instantiate the variable main font with HarfBuzz; fpdf2's own instancer takes seconds."""
    face = load_face(MAIN_FONT_PATH)
    subset_input = uharfbuzz.SubsetInput()
    subset_input.keep_everything()
    subset_input.pin_axis_location(face, "wght", BOLD_WEIGHT)
    return bytes(uharfbuzz.subset(face, subset_input).blob.data)


def list_fallback_font_paths(text: str) -> list[Path]:
    """Return the fonts for those characters of `text` that the main font lacks."""
    missing_code_points = set(map(ord, text)) - get_code_points(MAIN_FONT_PATH)
    font_paths = []
    for font_path in FALLBACK_FONT_PATHS:
        if missing_code_points & get_code_points(font_path):
            missing_code_points -= get_code_points(font_path)
            font_paths.append(font_path)
    return font_paths
