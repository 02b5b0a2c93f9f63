"""Draws a photo of a till receipt on a table."""

from datetime import date
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageFont

from ritpas.statements.fonts import BOLD_FONT_PATH, REGULAR_FONT_PATH

PHOTO_SIZE = (900, 1100)
PAPER_WIDTH, PAPER_HEIGHT = 580, 930
PADDING = 48
TABLE_COLORS = ["#C9B9A2", "#8E9BB0", "#A98467", "#6F7A86"]
PAPER_COLOR = "#FDFCF8"
INK_COLOR = "#262B3A"


def format_euros(cents: int) -> str:
    return f"€ {cents // 100},{cents % 100:02}"


def draw_paper(merchant: str, item: str, amount_cents: int, day: date) -> Image.Image:
    random = Random(f"{merchant}{day}")
    paper = Image.new("RGBA", (PAPER_WIDTH, PAPER_HEIGHT), PAPER_COLOR)
    canvas = ImageDraw.Draw(paper)
    center, right = PAPER_WIDTH / 2, PAPER_WIDTH - PADDING
    body_font = ImageFont.truetype(REGULAR_FONT_PATH, 27)
    bold_font = ImageFont.truetype(BOLD_FONT_PATH, 38)

    canvas.text((center, 90), merchant, INK_COLOR, bold_font, anchor="mm")
    canvas.text((center, 146), f"{day:%d-%m-%Y}", INK_COLOR, body_font, anchor="mm")
    for y, label, value, font in [
        (256, item, format_euros(amount_cents), body_font),
        (370, "Totaal", format_euros(amount_cents), bold_font),
        (484, "Betaald met", "Pinpas", body_font),
        (532, "Terminal", f"{random.randrange(10**6):06}", body_font),
        (580, "Bonnummer", f"{random.randrange(10**4):04}", body_font),
    ]:
        canvas.text((PADDING, y), label, INK_COLOR, font, anchor="lm")
        canvas.text((right, y), value, INK_COLOR, font, anchor="rm")
    for x in range(PADDING, right, 14):
        for y in (202, 310, 430):
            canvas.line((x, y, x + 7, y), INK_COLOR, 2)
        canvas.rectangle((x, 670, x + random.choice([2, 4, 8]), 770), INK_COLOR)
    canvas.text((center, 840), "Bedankt en goede reis", INK_COLOR, body_font, anchor="mm")
    return paper


def draw_receipt_photo(merchant: str, item: str, amount_cents: int, day: date) -> bytes:
    random = Random(amount_cents)
    paper = draw_paper(merchant, item, amount_cents, day)
    paper = paper.rotate(random.uniform(-4, 4), Image.Resampling.BICUBIC, expand=True)
    photo = Image.new("RGB", PHOTO_SIZE, random.choice(TABLE_COLORS))
    left, top = (photo.width - paper.width) // 2, (photo.height - paper.height) // 2

    shadow_mask = Image.new("L", PHOTO_SIZE)
    shadow_mask.paste(90, (left + 4, top + 10), paper)
    photo.paste("black", mask=shadow_mask.filter(ImageFilter.GaussianBlur(12)))
    photo.paste(paper, (left, top), paper)

    output = BytesIO()
    photo.save(output, "JPEG", quality=90)
    return output.getvalue()
