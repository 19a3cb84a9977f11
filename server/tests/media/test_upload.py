import errno
import os
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from stowline.body_limit import MAXIMUM_FILE_BYTE_COUNT
from tests.factories.media import create_image, post_media, upload_image


async def get_thumbnail(user, key):
    response = await user.client.get(f"/media/{key}", params={"thumbnail": True})
    return Image.open(BytesIO(response.content))


@pytest.fixture
def full_disk(monkeypatch):
    def fail_with_no_space(_file_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_with_no_space)


@pytest.mark.parametrize(
    ("image_format", "mime_type"), [("PNG", "image/png"), ("JPEG", "image/jpeg")]
)
async def test_image_is_served_with_the_type_of_its_signature(buyer, image_format, mime_type):
    content = create_image(image_format)
    key = await upload_image(buyer, content)

    response = await buyer.client.get(f"/media/{key}")

    assert (response.content, response.headers["content-type"]) == (content, mime_type)


async def test_upload_accepts_exactly_ten_megabytes(buyer):
    response = await post_media(buyer, create_image().ljust(MAXIMUM_FILE_BYTE_COUNT, b"\0"))

    assert response.status_code == 200


async def test_upload_refuses_ten_megabytes_plus_one_byte(buyer):
    response = await post_media(buyer, create_image().ljust(MAXIMUM_FILE_BYTE_COUNT + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


async def test_upload_refuses_a_body_far_above_the_limit(buyer):
    response = await post_media(buyer, bytes(2 * MAXIMUM_FILE_BYTE_COUNT))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("content", [b"Plain text", b"", create_image("GIF")], ids=len)
async def test_upload_refuses_other_content_named_png(buyer, content):
    response = await post_media(buyer, content)

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_file_type")


async def test_thumbnail_is_scaled_down(buyer):
    key = await upload_image(buyer, create_image("JPEG", (4000, 3000)))

    assert (await get_thumbnail(buyer, key)).size == (640, 480)


async def test_thumbnail_follows_the_exif_orientation(buyer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    key = await upload_image(buyer, create_image("JPEG", (40, 30), exif=exif))

    assert (await get_thumbnail(buyer, key)).size == (30, 40)


async def test_image_that_cannot_be_decoded_is_its_own_thumbnail(buyer):
    truncated_image = create_image()[:20]
    key = await upload_image(buyer, truncated_image)

    response = await buyer.client.get(f"/media/{key}", params={"thumbnail": True})

    assert response.content == truncated_image


@pytest.mark.usefixtures("full_disk")
async def test_full_media_directory_is_a_retryable_error(buyer):
    response = await post_media(buyer, create_image())

    assert (response.status_code, response.json()["code"]) == (503, "media_storage_unavailable")


@pytest.mark.usefixtures("full_disk")
async def test_failed_write_leaves_no_partial_file(buyer, settings):
    earlier_files = set(settings.media_directory.glob("*/*"))

    await post_media(buyer, create_image())

    assert set(settings.media_directory.glob("*/*")) == earlier_files
