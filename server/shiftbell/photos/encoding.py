"""Re-encodes an upload as JPEG, which drops its metadata, including the location."""

import io
from enum import StrEnum

from PIL import Image, ImageOps

from shiftbell.photos.errors import NotAnImageError, TooManyPixelsError

MAX_PHOTO_MEGABYTES = 15
MAX_MEGAPIXELS = 50
# Not WebP: a file of a few kilobytes takes 1 GB to decode at the pixel limit.
ACCEPTED_FORMATS = ("JPEG", "PNG")
JPEG_QUALITY = 82


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


MAX_EDGE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 480}


def encode_photo(content: bytes) -> dict[PhotoSize, bytes]:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(MAX_MEGAPIXELS) from error
    except (OSError, ValueError, SyntaxError) as error:
        raise NotAnImageError from error
    return {size: encode_jpeg(image, MAX_EDGE_PIXELS[size]) for size in PhotoSize}


def decode_image(content: bytes) -> Image.Image:
    """Return an upright RGB image no larger than the full size, with transparency on white."""
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise TooManyPixelsError(MAX_MEGAPIXELS)
        max_edge = MAX_EDGE_PIXELS[PhotoSize.FULL]
        source.thumbnail((max_edge, max_edge), reducing_gap=1)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge, max_edge))
    buffer = io.BytesIO()
    resized.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
