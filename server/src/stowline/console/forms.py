"""A submitted form: its values, which are shown again after an error, and its errors."""

from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from functools import cached_property
from typing import Annotated, TypeVar

from fastapi import Depends, Request, UploadFile
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData

from stowline.console.security import get_cookie, verify_csrf_token
from stowline.console.wording import FORM_ERRORS
from stowline.errors import ApiError, RecordedError
from stowline.field_errors import get_field_errors
from stowline.schemas import MAXIMUM_LINE_COUNT
from stowline.settings import AppSettings

# An invoice has four fields for each line.
MAXIMUM_FIELD_COUNT = 5 * MAXIMUM_LINE_COUNT
MAXIMUM_FILE_COUNT = 20

ModelT = TypeVar("ModelT", bound=BaseModel)


class InvalidFormError(Exception):
    """The messages are in the form's `errors`."""


@dataclass
class Form:
    data: FormData = field(default_factory=FormData)
    errors: dict[str, str] = field(default_factory=dict)

    @classmethod
    def from_values(cls, values: Iterable[tuple[str, object]]) -> "Form":
        return cls(FormData([(name, str(value)) for name, value in values if value is not None]))

    @cached_property
    def texts_by_name(self) -> dict[str, list[str]]:
        """`FormData.getlist` scans every field, which takes seconds over a long invoice."""
        texts: dict[str, list[str]] = {}
        for name, value in self.data.multi_items():
            if isinstance(value, str):
                texts.setdefault(name, []).append(value)
        return texts

    def get_texts(self, name: str) -> list[str]:
        return self.texts_by_name.get(name, [])

    def get_text(self, name: str) -> str:
        return next(iter(self.get_texts(name)), "")

    def get_files(self, name: str) -> list[UploadFile]:
        """A file input that was left empty submits a file without a name."""
        return [
            UploadFile(value.file, size=value.size, filename=value.filename)
            for value in self.data.getlist(name)
            if not isinstance(value, str) and value.filename
        ]

    def list_row_prefixes(self, name: str) -> list[str]:
        """Return "lines.0." and "lines.1." for fields such as lines.0.quantity."""
        keys = (key for key in self.data if key.startswith(f"{name}."))
        return list(dict.fromkeys(f"{key.rpartition('.')[0]}." for key in keys))

    def validate(
        self, model: type[ModelT], *, prefix: str, values: Mapping[str, object]
    ) -> ModelT | None:
        texts = {name: self.get_text(prefix + name).strip() for name in model.model_fields}
        try:
            return model.model_validate(
                {name: text for name, text in texts.items() if text} | dict(values)
            )
        except ValidationError as error:
            for path, message in get_field_errors(error).items():
                self.errors.setdefault(prefix + to_snake(path.partition(".")[0]), message)
            return None

    def parse_rows(self, model: type[ModelT], prefixes: Iterable[str]) -> list[ModelT]:
        """Return the valid rows. The errors of the others make the next `parse` raise."""
        rows = (self.validate(model, prefix=prefix, values={}) for prefix in prefixes)
        return [row for row in rows if row is not None]

    def parse(
        self, model: type[ModelT], *, messages: Mapping[str, str] | None = None, **values: object
    ) -> ModelT:
        """Build `model` from the fields of the same names and from `values`.

        `messages` replaces the general message of the fields that it names.
        """
        parsed = self.validate(model, prefix="", values=values)
        if parsed is None or self.errors:
            self.errors |= {
                name: text for name, text in (messages or {}).items() if name in self.errors
            }
            raise InvalidFormError
        return parsed

    @asynccontextmanager
    async def collect_errors(self, session: AsyncSession) -> AsyncIterator[None]:
        """Turn a refusal inside the block into `errors`, and undo what the block had written."""
        try:
            yield
        except InvalidFormError:
            await session.rollback()
        except ApiError as error:
            if error.code not in FORM_ERRORS:
                raise
            name, message = FORM_ERRORS[error.code]
            self.errors[name] = message.format(**error.details)
            if not isinstance(error, RecordedError):
                await session.rollback()


async def read_form(request: Request, settings: AppSettings) -> AsyncIterator[Form]:
    async with request.form(max_fields=MAXIMUM_FIELD_COUNT, max_files=MAXIMUM_FILE_COUNT) as data:
        form = Form(data)
        verify_csrf_token(
            form.get_text("csrf_token"), cookie=get_cookie(request), settings=settings
        )
        yield form


# Every POST route takes this after its context, so a stranger's upload is never read.
PostedForm = Annotated[Form, Depends(read_form)]
