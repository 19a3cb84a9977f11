"""The tabs above a list, each of which is a filter by status."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

StatusT = TypeVar("StatusT")


@dataclass(frozen=True)
class View(Generic[StatusT]):
    label: str
    # Empty for every status.
    statuses: Sequence[StatusT]
    empty_title: str


def choose_view(views: Mapping[str, View[StatusT]], name: str) -> View[StatusT]:
    """The first view is the default."""
    return views.get(name) or next(iter(views.values()))
