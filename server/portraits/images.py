import struct
from io import BytesIO

from PIL import ExifTags, Image

from common.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_INPUT_PIXELS = 25_000_000
MAX_OUTPUT_SIZE = (1024, 1024)
JPEG_QUALITY = 85

TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def apply_orientation(image: Image.Image) -> Image.Image:
    """ImageOps.exif_transpose also rewrites the other tags, and raises if any is malformed."""
    try:
        transposition = TRANSPOSITION_BY_ORIENTATION[image.getexif()[ExifTags.Base.Orientation]]
    except (LookupError, SyntaxError, ValueError, struct.error):
        return image
    return image.transpose(transposition)


def decode_image(content: bytes) -> Image.Image:
    """Return `content` upright and within MAX_OUTPUT_SIZE."""
    too_large_error = ApiError(
        ErrorCode.IMAGE_TOO_LARGE, f"The image exceeds {MAX_INPUT_PIXELS} pixels."
    )
    try:
        # Opening reads only the header, so the size check precedes any pixel allocation.
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_INPUT_PIXELS:
                raise too_large_error
            image.draft("RGB", MAX_OUTPUT_SIZE)
            rgba_image = image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.IMAGE_INVALID, "The body is not a complete JPEG, PNG or WebP image."
        ) from error
    rgba_image.thumbnail(MAX_OUTPUT_SIZE)
    return apply_orientation(rgba_image)


def reencode_image(content: bytes) -> bytes:
    """Return `content` as a JPEG. Only pixels reach the new canvas, so no metadata survives."""
    image = decode_image(content)
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
