import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps, TiffTags

from tests.support.api import get_error
from tests.support.factories import build_image


def upload_and_open(device, content):
    assert device.upload_portrait(content).status_code == 204
    return Image.open(BytesIO(device.download_portrait().content))


def find_white_area(image):
    return image.convert("1", dither=Image.Dither.NONE).getbbox()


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


@pytest.mark.parametrize("orientation", range(1, 9))
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_the_exif_orientation_is_applied(phone, image_format, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    source_image, content = Image.new("RGB", (64, 32), "black"), BytesIO()
    source_image.paste("white", (0, 0, 32, 16))
    source_image.save(content, image_format, exif=exif)
    expected_image = ImageOps.exif_transpose(Image.open(content))

    image = upload_and_open(phone, content.getvalue())

    assert image.size == expected_image.size
    assert find_white_area(image) == find_white_area(expected_image)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize(
    "tags",
    [
        [(ExifTags.Base.Orientation, TiffTags.SHORT, 0, 0)],
        [
            (ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6),
            (ExifTags.Base.XResolution, TiffTags.ASCII, 2, ord("a")),
        ],
    ],
    ids=["empty orientation", "text as resolution"],
)
def test_malformed_exif_does_not_fail_the_upload(phone, tags):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(tags))
    exif = header + b"".join(struct.pack("<HHII", *tag) for tag in tags) + bytes(4)

    assert phone.upload_portrait(build_image("PNG", exif=exif)).status_code == 204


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
