"""Re-encodes an upload as JPEG, which drops its metadata, including the location."""

import io
from concurrent.futures import ProcessPoolExecutor
from enum import StrEnum
from multiprocessing import get_context

from PIL import Image, ImageOps

from shiftbell.photos.errors import NotAnImageError, TooManyPixelsError

MAX_PHOTO_MEGABYTES = 15
MAX_MEGAPIXELS = 50
# The largest photo that the app sends. A larger one takes up to 500 MB to decode, so a short-lived
# child process decodes it instead of the API worker.
MAX_IN_PROCESS_PIXEL_COUNT = 1600 * 1600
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
        pixel_count = read_pixel_count(content)
        if pixel_count > MAX_MEGAPIXELS * 1_000_000:
            raise TooManyPixelsError(MAX_MEGAPIXELS)
        if pixel_count <= MAX_IN_PROCESS_PIXEL_COUNT:
            return encode_sizes(content)
        with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
            return executor.submit(encode_sizes, content).result()
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(MAX_MEGAPIXELS) from error
    except (OSError, ValueError, SyntaxError) as error:
        raise NotAnImageError from error


def read_pixel_count(content: bytes) -> int:
    """Reads the header only."""
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        return source.width * source.height


def encode_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    image = decode_image(content)
    return {size: encode_jpeg(image, MAX_EDGE_PIXELS[size]) for size in PhotoSize}


def decode_image(content: bytes) -> Image.Image:
    """Return an upright RGB image no larger than the full size, with transparency on white."""
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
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
