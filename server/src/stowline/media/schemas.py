from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from stowline.schemas import ApiModel

MAXIMUM_IMAGE_COUNT = 5

MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


def remove_repeated_keys(keys: list[str]) -> list[str]:
    return list(dict.fromkeys(keys))


ImageKeys = Annotated[
    list[MediaKey], Field(max_length=MAXIMUM_IMAGE_COUNT), AfterValidator(remove_repeated_keys)
]


class UploadedMedia(ApiModel):
    key: str


class MissingMediaDetails(ApiModel):
    """The `details` of a `media_not_found` conflict: the keys to upload again."""

    keys: list[str]
