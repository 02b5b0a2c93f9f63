"""Converts an uploaded photo to the JPEG files that are stored."""

from enum import StrEnum
from io import BytesIO

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from ritpas.claims.errors import InvalidReceiptError, ReceiptResolutionTooHighError

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_ASPECT_RATIO = 50
MAX_RECEIPT_BYTES = 2_000_000
MAX_RECEIPT_DIMENSION = 4096
DOWNSCALE_FACTOR = 0.8
THUMBNAIL_SIZE = (240, 288)
JPEG_QUALITY = 85

# What Pillow and pillow-heif raise for a file that is damaged or is not an image.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, IndexError, RuntimeError)

register_heif_opener()


class ReceiptSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def decode_image(upload: bytes) -> Image.Image:
    """Return upright RGB pixels without metadata. The size is checked before decoding."""
    try:
        image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ReceiptResolutionTooHighError
        if max(image.size) > min(image.size) * MAX_ASPECT_RATIO:
            raise InvalidReceiptError
        rgb_image = convert_to_rgb(image)
        orientation_tag = ExifTags.Base.Orientation
        rgb_image.getexif()[orientation_tag] = image.getexif().get(orientation_tag)
        # Removed first, because exif_transpose rewrites the metadata and fails on a damaged tag.
        rgb_image.info.clear()
        ImageOps.exif_transpose(rgb_image, in_place=True)
        return rgb_image
    except Image.DecompressionBombError as error:
        raise ReceiptResolutionTooHighError from error
    except DECODING_ERRORS as error:
        raise InvalidReceiptError from error


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Decode the pixels, and make transparent ones white."""
    image.load()
    if image.format == "JPEG" and image.mode == "RGB":
        # This is what the app uploads; skipping the copy halves its memory use.
        return image
    if image.mode == "I;16":
        # Pillow clips 16-bit grayscale values on conversion, which turns a scan white.
        image = image.point(lambda value: value / 256).convert("L")
    mask = image.convert("RGBA") if image.has_transparency_data else None
    rgb_image = Image.new("RGB", image.size, "white")
    rgb_image.paste(mask or image, mask=mask)
    return rgb_image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def compress_image(image: Image.Image) -> bytes:
    """Scale `image` down, in place, until its JPEG fits MAX_RECEIPT_BYTES."""
    max_dimension = MAX_RECEIPT_DIMENSION
    while True:
        image.thumbnail((max_dimension, max_dimension))
        content = encode_jpeg(image)
        if len(content) <= MAX_RECEIPT_BYTES:
            return content
        max_dimension = round(max(image.size) * DOWNSCALE_FACTOR)


def convert_receipt(upload: bytes) -> dict[ReceiptSize, bytes]:
    image = decode_image(upload)
    return {
        ReceiptSize.FULL: compress_image(image),
        # Cropped towards the top, where a receipt names the merchant.
        ReceiptSize.THUMBNAIL: encode_jpeg(ImageOps.fit(image, THUMBNAIL_SIZE, centering=(0.5, 0))),
    }
