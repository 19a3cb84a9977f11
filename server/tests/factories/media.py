from io import BytesIO

from PIL import Image


def create_image(image_format="PNG", size=(8, 8), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


async def post_media(user, content, *, path="/media"):
    return await user.client.post(path, files={"file": ("photo.png", content, "image/png")})


async def upload_image(user, content=None, *, path="/media"):
    """Return the key of an image that the server accepted."""
    response = await post_media(user, content or create_image(), path=path)
    assert response.status_code == 200, response.text
    return response.json()["key"]
