"""Turns an uploaded photo into an avatar."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

import pi_heif  # type: ignore[import-untyped]
from PIL import Image, ImageOps

from murmo.core.errors import ErrorCode, InvalidInputError

AVATAR_SIZE = (512, 512)
JPEG_QUALITY = 85
MAX_IMAGE_BYTES = 25 * 2**20
MAX_PIXEL_COUNT = 52_000_000
"""Fits the full resolution of a 50-megapixel phone camera."""
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF")
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

pi_heif.register_heif_opener()

# The largest image takes about 400 MB to resize, so the thread count bounds memory.
decoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


def crop_image(file: BinaryIO) -> Image.Image:
    """Return the upright central square of the image, at `AVATAR_SIZE`."""
    with Image.open(file, formats=IMAGE_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.draft(None, AVATAR_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        # Palette and bilevel images can only be resized without smoothing.
        source = image if image.mode in ("RGB", "RGBA") else image.convert("RGBA")
        square = ImageOps.fit(source, AVATAR_SIZE, Image.Resampling.LANCZOS)
        if source is not image:
            square.info.pop("icc_profile", None)
        return square


def encode_avatar(file: BinaryIO) -> bytes:
    try:
        square = crop_image(file)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            f"image: must have at most {MAX_PIXEL_COUNT} pixels", code=ErrorCode.IMAGE_TOO_LARGE
        ) from error
    except DECODING_ERRORS as error:
        raise InvalidInputError(
            f"image: must be a complete file in one of {', '.join(IMAGE_FORMATS)}",
            code=ErrorCode.UNREADABLE_IMAGE,
        ) from error
    # A new image has none of the original's metadata. Only the colour profile is carried over.
    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(square, mask=square.convert("RGBA"))
    output = BytesIO()
    avatar.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=square.info.get("icc_profile"))
    return output.getvalue()


async def create_avatar(file: BinaryIO) -> bytes:
    """Return a square JPEG without location data, or raise `InvalidInputError`."""
    return await asyncio.get_running_loop().run_in_executor(decoding_executor, encode_avatar, file)
