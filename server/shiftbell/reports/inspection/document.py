"""An A4 document made of rows of wrapped text.

fpdf2's own tables lay out every cell several times, which takes minutes for a year of records.
"""

import textwrap
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Literal, cast

from fpdf import FPDF
from fpdf.fonts import TTFFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_FAMILY = "Inter"
MISSING_GLYPH_MARKER = "□"
# Unicode categories with no glyph of their own: control, format, combining mark and separator.
UNMARKED_CATEGORIES = ("Cc", "Cf", "M", "Z")

TEXT_COLOR = "#0f172a"
MUTED_COLOR = "#586780"
PRIMARY_COLOR = "#4f46e5"
DANGER_COLOR = "#b91c1c"
FILL_COLOR = "#f1f5f9"
BORDER_COLOR = "#e2e8f0"

# Millimetres.
MARGIN = 15
CONTENT_WIDTH = 180
CONTENT_BOTTOM = 278
CELL_PADDING = 1.5
LINE_HEIGHT_PER_POINT = 0.47

MAX_CACHED_CELL_COUNT = 2000


@dataclass(frozen=True)
class Cell:
    text: str
    width: float = CONTENT_WIDTH
    color: str = TEXT_COLOR
    style: Literal["", "B"] = ""


class Document(FPDF):
    def __init__(self, *, footer_text: str) -> None:
        super().__init__(format="A4")
        self.footer_text = footer_text
        self.lines_by_cell: dict[tuple[Cell, float], list[str]] = {}
        self.add_font(FONT_FAMILY, "", FONT_DIRECTORY / "Inter-Regular.ttf")
        self.add_font(FONT_FAMILY, "B", FONT_DIRECTORY / "Inter-SemiBold.ttf")
        # By default fpdf2 replaces "{nb}" in `footer_text` with the page count.
        self.alias_nb_pages("")
        self.set_margin(MARGIN)
        self.set_draw_color(BORDER_COLOR)
        self.add_page()

    def footer(self) -> None:
        self.set_y(CONTENT_BOTTOM + 5)
        self.set_font(FONT_FAMILY, size=8)
        self.set_text_color(MUTED_COLOR)
        text = self.mark_missing_glyphs(textwrap.shorten(self.footer_text, 100))
        self.cell(text=f"Page {self.page_no()} · {text}")

    def reserve_height(self, height: float) -> None:
        if self.y + height > CONTENT_BOTTOM:
            self.add_page()

    def add_row(
        self,
        cells: Sequence[Cell],
        *,
        font_size: float = 8.5,
        is_filled: bool = False,
        has_border: bool = False,
    ) -> None:
        """Draw `cells` side by side. A row taller than a page continues on the next one."""
        columns = [self.wrap_cell(cell, font_size) for cell in cells]
        line_count = max(len(lines) for lines in columns)
        line_height = font_size * LINE_HEIGHT_PER_POINT
        height = line_count * line_height + CELL_PADDING
        self.reserve_height(min(height, CONTENT_BOTTOM / 4))
        if is_filled:
            self.set_fill_color(FILL_COLOR)
            self.rect(MARGIN, self.y, CONTENT_WIDTH, height, style="F")
        for line_index in range(line_count):
            self.reserve_height(line_height)
            self.y += line_height
            x = MARGIN + CELL_PADDING
            for cell, lines in zip(cells, columns, strict=True):
                if line_index < len(lines):
                    self.set_font(FONT_FAMILY, cell.style, font_size)
                    self.set_text_color(cell.color)
                    self.text(x, self.y - line_height / 20, lines[line_index])
                x += cell.width
        self.y += CELL_PADDING
        if has_border:
            self.line(MARGIN, self.y, MARGIN + CONTENT_WIDTH, self.y)

    def wrap_cell(self, cell: Cell, font_size: float) -> list[str]:
        """Return the lines of `cell`. Labels and names repeat on every day, so they are cached."""
        if (cell, font_size) not in self.lines_by_cell:
            if len(self.lines_by_cell) >= MAX_CACHED_CELL_COUNT:
                self.lines_by_cell.clear()
            self.set_font(FONT_FAMILY, cell.style, font_size)
            text = self.mark_missing_glyphs(unicodedata.normalize("NFC", cell.text))
            self.lines_by_cell[cell, font_size] = [
                line
                for paragraph in text.splitlines()
                for line in self.wrap_paragraph(paragraph, cell.width - 2 * CELL_PADDING)
            ]
        return self.lines_by_cell[cell, font_size]

    def mark_missing_glyphs(self, text: str) -> str:
        """Replace each visible character of `text` that the font lacks, which fpdf2 would omit."""
        code_points = cast(TTFFont, self.current_font).cmap
        return "".join(
            character
            if ord(character) in code_points
            or unicodedata.category(character).startswith(UNMARKED_CATEGORIES)
            else MISSING_GLYPH_MARKER
            for character in text
        )

    def wrap_paragraph(self, paragraph: str, width: float) -> list[str]:
        character_count = max(len(paragraph), 1)
        while True:
            lines = textwrap.wrap(paragraph, character_count)
            max_line_width = max(map(self.get_string_width, lines), default=0)
            if max_line_width <= width or character_count == 1:
                return lines
            character_count = max(1, int(character_count * width / max_line_width))
