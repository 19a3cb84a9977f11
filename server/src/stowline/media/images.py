"""Recognizes images and scales them down."""

from io import BytesIO

from PIL import Image, ImageOps

from stowline.errors import InvalidInputError

MIME_TYPES_BY_SIGNATURE = {b"\xff\xd8\xff": "image/jpeg", b"\x89PNG\r\n\x1a\n": "image/png"}

THUMBNAIL_MIME_TYPE = "image/jpeg"
THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_QUALITY = 80
# Bounds the memory of one decoded image at about 64 MB. A JPEG is decoded at a reduced size.
MAXIMUM_DECODED_PIXEL_COUNT = 16_000_000


def detect_image_type(content: bytes) -> str:
    for signature, mime_type in MIME_TYPES_BY_SIGNATURE.items():
        if content.startswith(signature):
            return mime_type
    raise InvalidInputError(
        "unsupported_file_type", f"file must be a JPEG or PNG image, got signature {content[:8]!r}"
    )


def encode_thumbnail(image: Image.Image) -> bytes:
    image.thumbnail(THUMBNAIL_SIZE)
    upright = ImageOps.exif_transpose(image).convert("RGBA")
    # JPEG has no transparency.
    opaque = Image.new("RGB", upright.size, "white")
    opaque.paste(upright, mask=upright)
    output = BytesIO()
    opaque.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()


def create_thumbnail(content: bytes) -> bytes | None:
    """Return None for an image that is too large to decode, or that Pillow cannot decode."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            image.draft("RGB", THUMBNAIL_SIZE)
            if image.width * image.height > MAXIMUM_DECODED_PIXEL_COUNT:
                return None
            return encode_thumbnail(image)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        return None
