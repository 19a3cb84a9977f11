"""Turns the rows of a statement into API schemas, by column label."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.errors import NotFoundError
from stowline.schemas import ApiModel

ModelT = TypeVar("ModelT", bound=ApiModel)


async def fetch_models(
    session: AsyncSession,
    schema: type[ModelT],
    statement: Executable,
    parameters: Mapping[str, object] | None = None,
) -> list[ModelT]:
    result = await session.execute(statement, parameters)
    labels = list(result.keys())
    return [schema.model_validate(dict(zip(labels, row, strict=True))) for row in result.all()]


def require_model(models: list[ModelT], resource_name: str, identifier: UUID) -> ModelT:
    """Return the only item of `models`, or raise `NotFoundError` if there is none."""
    if not models:
        raise NotFoundError(resource_name, identifier)
    return models[0]
