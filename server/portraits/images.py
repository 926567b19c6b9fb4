from io import BytesIO

from PIL import Image, ImageOps

from common.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_INPUT_PIXELS = 25_000_000
MAX_OUTPUT_SIZE = (1024, 1024)
JPEG_QUALITY = 85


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
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.IMAGE_INVALID, "The body is not a complete JPEG, PNG or WebP image."
        ) from error
    upright_image.thumbnail(MAX_OUTPUT_SIZE)
    return upright_image


def reencode_image(content: bytes) -> bytes:
    """Return `content` as a JPEG. Only pixels reach the new canvas, so no metadata survives."""
    image = decode_image(content)
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
