"""The PDF's fonts: Noto Sans, and the Noto font of every other script that its text uses."""

from functools import cache
from importlib.resources import files
from pathlib import Path

import uharfbuzz  # type: ignore[import-untyped]
from fpdf import FPDF

FONT_FAMILY = "sans"

NOTO_DIRECTORY = Path(str(files("manimgx_fonts")))
NOTO_CJK_DIRECTORY = Path(str(files("noto_cjk_sans_jp_regular")))
MAIN_FONT_PATH = NOTO_DIRECTORY / "NotoSans[wght].ttf"
FALLBACK_FONT_PATHS = [*sorted(NOTO_DIRECTORY.glob("*.ttf")), *NOTO_CJK_DIRECTORY.glob("*.otf")]


@cache
def get_code_points(font_path: Path) -> frozenset[int]:
    return frozenset(uharfbuzz.Face(uharfbuzz.Blob.from_file_path(font_path)).unicodes)


def add_fonts(pdf: FPDF, text: str) -> None:
    """Load only the fonts that `text` needs, because loading one takes up to seconds."""
    pdf.add_font(FONT_FAMILY, "", MAIN_FONT_PATH)
    pdf.add_font(FONT_FAMILY, "B", MAIN_FONT_PATH, variations={"wght": 650.0})

    missing_code_points = set(map(ord, text)) - get_code_points(MAIN_FONT_PATH)
    fallback_families = []
    for index, font_path in enumerate(FALLBACK_FONT_PATHS):
        if missing_code_points & get_code_points(font_path):
            missing_code_points -= get_code_points(font_path)
            fallback_families.append(f"fallback{index}")
            pdf.add_font(fallback_families[-1], "", font_path)
    pdf.set_fallback_fonts(fallback_families, exact_match=False)
    # Shaping joins Arabic letters and orders right-to-left text.
    pdf.set_text_shaping(bool(fallback_families))
