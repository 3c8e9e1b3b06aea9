from io import BytesIO
from pathlib import Path

import pytest
from PIL import ExifTags, Image, ImageCms

from murmo.core.errors import ErrorCode, InvalidInputError
from murmo.media.images import AVATAR_SIZE, encode_avatar

RED, BLUE, WHITE = (255, 0, 0), (0, 0, 255), (255, 255, 255)
TOP, BOTTOM = (256, 50), (256, 460)
# The picture of `create_photo`, with the orientation and location of `create_exif`.
HEIC_PHOTO = Path(__file__).with_name("rotated.heic").read_bytes()


def create_photo():
    """Red on the left, blue on the right."""
    image = Image.new("RGB", (128, 64), BLUE)
    image.paste(RED, (0, 0, 64, 64))
    return image


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {1: "N", 2: (38.0, 42.0, 0.0)}
    return exif


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def convert_to_avatar(content):
    return Image.open(BytesIO(encode_avatar(BytesIO(content))))


ROTATED_PHOTOS = {
    "jpeg": encode_image(create_photo(), "JPEG", exif=create_exif(), comment="Lisbon"),
    "heic": HEIC_PHOTO,
}


@pytest.mark.parametrize("name", ROTATED_PHOTOS)
def test_rotated_photo_becomes_upright(name):
    avatar = convert_to_avatar(ROTATED_PHOTOS[name])

    assert avatar.getpixel(TOP) == pytest.approx(RED, abs=10)
    assert avatar.getpixel(BOTTOM) == pytest.approx(BLUE, abs=10)


@pytest.mark.parametrize("name", ROTATED_PHOTOS)
def test_location_data_is_removed(name):
    original = Image.open(BytesIO(ROTATED_PHOTOS[name]))
    assert original.getexif().get_ifd(ExifTags.IFD.GPSInfo)

    avatar = convert_to_avatar(ROTATED_PHOTOS[name])

    assert not {"exif", "xmp", "comment"} & avatar.info.keys()


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGB", "WEBP"), ("L", "JPEG"), ("CMYK", "JPEG"), ("P", "GIF"), ("1", "PNG"), ("LA", "PNG")],
)
def test_any_colour_mode_becomes_a_square_jpeg(mode, image_format):
    avatar = convert_to_avatar(encode_image(create_photo().convert(mode), image_format))

    assert (avatar.format, avatar.mode, avatar.size) == ("JPEG", "RGB", AVATAR_SIZE)


def test_transparency_becomes_white():
    image = Image.new("RGBA", (64, 64), (0, 0, 0, 0))
    image.paste((*RED, 255), (0, 0, 64, 32))

    avatar = convert_to_avatar(encode_image(image, "PNG"))

    assert avatar.getpixel(TOP) == pytest.approx(RED, abs=10)
    assert avatar.getpixel(BOTTOM) == WHITE


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    avatar = convert_to_avatar(encode_image(create_photo(), "JPEG", icc_profile=profile))

    assert avatar.info["icc_profile"] == profile


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", ROTATED_PHOTOS["jpeg"][:-40], HEIC_PHOTO[:-40]],
    ids=["empty", "text", "truncated jpeg", "truncated heic"],
)
def test_unreadable_file_is_refused(content):
    with pytest.raises(InvalidInputError) as error:
        convert_to_avatar(content)

    assert error.value.body.code == ErrorCode.UNREADABLE_IMAGE


@pytest.mark.parametrize("side_length", [7300, 14000])
def test_image_with_too_many_pixels_is_refused(side_length):
    content = encode_image(Image.new("1", (side_length, side_length)), "PNG")

    with pytest.raises(InvalidInputError) as error:
        convert_to_avatar(content)

    assert error.value.body.code == ErrorCode.IMAGE_TOO_LARGE
