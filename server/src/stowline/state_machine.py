from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, TypeVar

from stowline.errors import ConflictError

StatusT = TypeVar("StatusT", bound=StrEnum)


@dataclass(frozen=True)
class Transition(Generic[StatusT]):
    """One edge of a state machine, from any of `sources` to `target`."""

    action: str
    sources: Collection[StatusT]
    target: StatusT

    def is_allowed_from(self, status: StatusT) -> bool:
        return status in self.sources

    def get_next_status(self, status: StatusT) -> StatusT:
        """Raise `invalid_transition` unless `status` is one of `sources`."""
        if not self.is_allowed_from(status):
            raise ConflictError(
                "invalid_transition",
                f"status must be one of {', '.join(self.sources)} to {self.action}, got {status}",
            )
        return self.target
