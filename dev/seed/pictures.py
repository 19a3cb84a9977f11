"""Draws the pictures that stand for a worker's photos of a damaged carton."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

SIZE = (1200, 900)
LABEL_CLOSE_UP = (260, 400, 740, 760)
BAR_WIDTHS = [3, 7, 3, 3, 10, 3, 7, 7, 3, 10, 3, 3, 7, 3, 10, 7, 3]


def draw_carton() -> Image.Image:
    image = Image.new("RGB", SIZE, "#B8C0C8")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 520, *SIZE), fill="#7C8590")
    draw.polygon([(210, 800), (800, 810), (1090, 660), (960, 610)], fill="#626A74")
    draw.polygon([(240, 340), (440, 190), (980, 190), (780, 340)], fill="#DDB37C")
    draw.polygon([(780, 340), (980, 190), (980, 640), (780, 790)], fill="#A87B45")
    draw.rectangle((240, 340, 780, 790), fill="#C99A5F")
    draw.polygon(
        [(470, 430), (470, 340), (670, 190), (750, 190), (550, 340), (550, 430)], "#EAD3A8"
    )

    crushed_corner = [(650, 340), (760, 285), (870, 272), (850, 390), (780, 490), (720, 420)]
    draw.polygon(crushed_corner, fill="#7A5429")
    draw.polygon([(720, 350), (800, 315), (815, 375), (770, 420)], fill="#33230F")
    for corner in crushed_corner:
        draw.line([corner, (775, 365)], fill="#54381A", width=5)

    draw.rectangle((300, 500, 620, 720), fill="white")
    draw.text((320, 515), "FRAGILE · OPTICS", fill="#111827", font_size=32)
    draw.text((320, 560), "CARTON 1 OF 2", fill="#374151", font_size=22)
    left = 320
    for width in BAR_WIDTHS:
        draw.rectangle((left, 605, left + width, 700), fill="#111827")
        left += width + 11
    return image


@cache
def render_carton_pictures() -> list[bytes]:
    """Return JPEGs of the whole carton and of its label."""
    carton = draw_carton()
    pictures = []
    for image in (carton, carton.crop(LABEL_CLOSE_UP)):
        output = BytesIO()
        image.save(output, "JPEG", quality=90)
        pictures.append(output.getvalue())
    return pictures
