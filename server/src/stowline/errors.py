"""The errors that services raise. `error_handlers` turns them into responses."""

from typing import Any, ClassVar

from stowline.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    """`code` is stable and for programs; `message` is technical English."""

    status_code: ClassVar[int] = 400

    def __init__(self, code: str, message: str, details: ApiModel | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details.model_dump(mode="json") if details else {}


class RecordedError(ApiError):
    """An error whose request is committed all the same, such as a counted sign-in failure."""


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("invalid_token", "The bearer token is missing, invalid or expired")


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for a resource of another site or organization."""

    status_code = 404

    def __init__(self, resource_name: str, identifier: object) -> None:
        super().__init__(f"{resource_name}_not_found", f"{resource_name} {identifier} not found")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RetryDetails(ApiModel):
    retry_after_seconds: int


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
