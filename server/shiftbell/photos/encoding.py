"""Re-encodes an upload as JPEG, which drops its metadata, including the location."""

import io
from contextlib import suppress
from enum import StrEnum

from PIL import Image, ImageOps

from shiftbell.core.child_process import run_in_child_process
from shiftbell.photos.errors import MAX_MEGAPIXELS, NotAnImageError, TooManyPixelsError

MAX_PHOTO_MEGABYTES = 15
# The app sends JPEGs within these limits. Any other photo can take up to 500 MB to decode, so a
# child process decodes it instead of the API worker.
MAX_IN_PROCESS_PIXEL_COUNT = 1600 * 1600
MAX_IN_PROCESS_BYTES = 2_000_000
JPEG_SIGNATURE = b"\xff\xd8\xff"
# Not WebP: a file of a few kilobytes takes 1 GB to decode at the pixel limit.
ACCEPTED_FORMATS = ("JPEG", "PNG")
JPEG_QUALITY = 82


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


MAX_EDGE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 480}


def encode_photo(content: bytes) -> dict[PhotoSize, bytes]:
    """Blocks until done. Raises NotAnImageError or TooManyPixelsError."""
    try:
        if is_small_jpeg(content):
            return encode_sizes(content)
        return run_in_child_process(encode_sizes, content)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, ValueError, SyntaxError) as error:
        raise NotAnImageError from error


def is_small_jpeg(content: bytes) -> bool:
    """Reads the header only. A PNG's header alone can expand to 64 MB, so it is not opened."""
    if not content.startswith(JPEG_SIGNATURE) or len(content) > MAX_IN_PROCESS_BYTES:
        return False
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        return source.width * source.height <= MAX_IN_PROCESS_PIXEL_COUNT


def encode_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    image = decode_image(content)
    return {size: encode_jpeg(image, MAX_EDGE_PIXELS[size]) for size in PhotoSize}


def decode_image(content: bytes) -> Image.Image:
    """Return an upright RGB image no larger than the full size, with transparency on white."""
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise TooManyPixelsError
        max_edge = MAX_EDGE_PIXELS[PhotoSize.FULL]
        source.thumbnail((max_edge, max_edge), reducing_gap=1)
        apply_exif_orientation(source)
        image = Image.new("RGB", source.size, "white")
        if source.format == "PNG":
            foreground = convert_to_rgba(source)
            image.paste(foreground, mask=foreground)
        else:
            image.paste(source)
    return image


def apply_exif_orientation(image: Image.Image) -> None:
    # Loading first keeps an error in the pixel data from being suppressed.
    image.load()
    # Pillow raises arbitrary exception types for malformed EXIF, which is discarded anyway.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clamps 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA")


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge, max_edge))
    buffer = io.BytesIO()
    resized.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
