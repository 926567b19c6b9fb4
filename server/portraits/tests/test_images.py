from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api import get_error
from tests.support.factories import build_image


def upload_and_open(device, content):
    assert device.upload_portrait(content).status_code == 204
    return Image.open(BytesIO(device.download_portrait().content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_an_upload_is_reencoded_as_jpeg(phone, image_format):
    image = upload_and_open(phone, build_image(image_format, color="blue"))

    assert image.format == "JPEG"
    assert image.getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=4)


def test_metadata_and_trailing_bytes_are_dropped(phone):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = build_image("JPEG", exif=exif, comment="private", xmp=b"private") + b"private"
    assert content.count(b"private") == 4

    phone.upload_portrait(content)

    response = phone.download_portrait()
    assert response.status_code == 200
    assert b"private" not in response.content


def test_the_exif_orientation_is_applied(phone):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_open(phone, build_image("JPEG", size=(40, 20), exif=exif)).size == (20, 40)


def test_a_large_image_is_scaled_down(phone):
    assert upload_and_open(phone, build_image("JPEG", size=(4096, 2048))).size == (1024, 512)


def test_transparency_becomes_white(phone):
    image = upload_and_open(phone, build_image(mode="RGBA", color=(0, 0, 0, 0)))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image("GIF"), build_image("JPEG", size=(300, 300))[:900]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_an_undecodable_upload_is_a_400_and_keeps_the_portrait(phone, content):
    phone.upload_portrait()

    assert get_error(phone.upload_portrait(content)) == (400, "image_invalid")
    assert phone.download_portrait().status_code == 200


def test_more_than_25_megapixels_is_a_413(phone):
    content = build_image(size=(5001, 5000), mode="1", color=0)

    assert get_error(phone.upload_portrait(content)) == (413, "image_too_large")


def test_more_than_five_megabytes_is_a_413(phone):
    content = build_image().ljust(5 * 1024 * 1024 + 1, b"\0")

    assert get_error(phone.upload_portrait(content)) == (413, "payload_too_large")
