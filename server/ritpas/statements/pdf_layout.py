"""The page and the building blocks of the statement's PDF. Lengths are in millimetres."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import cast

from fpdf import FPDF, FontFace
from fpdf.enums import TableBordersLayout, VAlign, XPos, YPos
from fpdf.fonts import TTFFont

from ritpas.statements.fonts import (
    BOLD_FONT_PATH,
    REGULAR_FONT_PATH,
    replace_unprintable_characters,
)
from ritpas.statements.texts import Translator

Color = tuple[int, int, int]

NAVY = (10, 40, 133)
ON_NAVY = (255, 255, 255)
ON_NAVY_VARIANT = (203, 214, 255)
INK = (11, 21, 51)
MUTED = (86, 96, 132)
TINT = (244, 246, 252)
RULE = (227, 231, 243)

FONT_FAMILY = "sans"
LOGO_PATH = Path(__file__).with_name("logo.svg")
MARGIN = 16
BANNER_HEIGHT = 34
COLUMN_GAP = 4
FIGURE_HEIGHT = 19
LINE_HEIGHT_FACTOR = 1.45
# A heading, a table's header and its first row.
MIN_SECTION_HEIGHT = 42


@dataclass(frozen=True)
class Column:
    text_key: str
    relative_width: int
    align: str = "LEFT"


class StatementPdf(FPDF):
    def __init__(self, translator: Translator) -> None:
        super().__init__(format="A4")
        self.translator = translator
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, margin=MARGIN + 6)
        self.c_margin = 0
        # Otherwise `{nb}` in a user's text is replaced by the page count.
        self.alias_nb_pages("")
        self.add_font(FONT_FAMILY, "", REGULAR_FONT_PATH)
        self.add_font(FONT_FAMILY, "B", BOLD_FONT_PATH)

    def normalize_text(self, text: str) -> str:
        """fpdf2 passes all text through this method, and would omit what the font lacks."""
        return replace_unprintable_characters(text, cast(TTFFont, self.current_font).cmap)

    def footer(self) -> None:
        page_number = self.translator.get_text("page_number", number=self.page_no())
        disclaimer = f"{self.title} · {self.translator.get_text('disclaimer')}"
        for text, align in [(disclaimer, "L"), (page_number, "R")]:
            self.set_y(-MARGIN)
            self.add_text(text, size=7.5, color=MUTED, align=align)

    def add_text(
        self,
        text: str,
        *,
        size: float,
        color: Color = INK,
        is_bold: bool = False,
        width: float = 0,
        align: str = "L",
    ) -> None:
        self.set_font(FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(*color)
        line_height = self.font_size * LINE_HEIGHT_FACTOR
        self.multi_cell(width, line_height, text, align=align, new_x=XPos.LEFT, new_y=YPos.NEXT)

    def add_banner(self, title: str, subtitle: str) -> None:
        with self.local_context(fill_color=NAVY):
            self.rect(0, 0, self.w, BANNER_HEIGHT, style="F")
        self.image(LOGO_PATH, x=MARGIN, y=11.5, h=11)
        self.set_xy(MARGIN + 11.5, 12)
        self.add_text("Ritpas", size=20, color=ON_NAVY, is_bold=True)
        self.set_y(10)
        self.add_text(title, size=10, color=ON_NAVY_VARIANT, align="R")
        self.add_text(subtitle, size=16, color=ON_NAVY, is_bold=True, align="R")
        self.set_y(BANNER_HEIGHT + 9)

    def get_column_width(self, column_count: int) -> float:
        return (self.epw + COLUMN_GAP) / column_count - COLUMN_GAP

    def add_labelled_columns(self, columns: Sequence[tuple[str, str, str]]) -> None:
        """Each column is a (label, name, details)."""
        top = bottom = self.y
        width = self.get_column_width(len(columns))
        for index, (label, name, details) in enumerate(columns):
            self.set_xy(MARGIN + index * (width + COLUMN_GAP), top)
            self.add_text(label, size=8, color=MUTED, width=width)
            self.add_text(name, size=10.5, is_bold=True, width=width)
            self.add_text(details, size=9, width=width)
            bottom = max(bottom, self.y)
        self.set_y(bottom + 7)

    def add_figures(self, figures: Sequence[tuple[str, str]]) -> None:
        """Each figure is a (label, value) on a tinted card."""
        top = self.y
        width = self.get_column_width(len(figures))
        for index, (label, value) in enumerate(figures):
            left = MARGIN + index * (width + COLUMN_GAP)
            with self.local_context(fill_color=TINT):
                self.rect(left, top, width, FIGURE_HEIGHT, "F", round_corners=True, corner_radius=3)
            self.set_xy(left + 4, top + 3.5)
            self.add_text(label, size=8, color=MUTED)
            self.add_text(value, size=16, color=NAVY, is_bold=True)
        self.set_y(top + FIGURE_HEIGHT)

    def add_heading(self, text_key: str) -> None:
        if self.will_page_break(MIN_SECTION_HEIGHT):
            self.add_page()
        else:
            self.ln(8)
        self.add_text(self.translator.get_text(text_key), size=12, color=NAVY, is_bold=True)
        self.ln(1.5)

    def add_caption(self, text_key: str) -> None:
        self.ln(2)
        self.add_text(self.translator.get_text(text_key), size=8, color=MUTED)

    def add_table(self, columns: Sequence[Column], rows: Sequence[Sequence[str]]) -> None:
        """The last row holds the totals. The header repeats on every page."""
        self.set_font(FONT_FAMILY, "", 7.5)
        self.set_text_color(*INK)
        self.set_draw_color(*RULE)
        with self.table(
            borders_layout=TableBordersLayout.HORIZONTAL_LINES,
            col_widths=[column.relative_width for column in columns],
            headings_style=FontFace(emphasis="BOLD", color=MUTED, fill_color=TINT),
            line_height=self.font_size * LINE_HEIGHT_FACTOR,
            padding=1.5,
            text_align=[column.align for column in columns],
            v_align=VAlign.T,
        ) as table:
            table.row([self.translator.get_text(column.text_key) for column in columns])
            for cells in rows[:-1]:
                table.row(cells)
            table.row(rows[-1], style=FontFace(emphasis="BOLD"))
