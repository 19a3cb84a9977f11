from typing import Annotated
from uuid import UUID

from pydantic import Field

from stowline.schemas import ApiModel
from stowline.users.models import Role
from stowline.users.schemas import EmailAddress


class SignInOptions(ApiModel):
    is_sign_on_available: bool


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class WrongCodeDetails(ApiModel):
    remaining_attempt_count: int


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    org_id: UUID
    organization_name: str
    role: Role
    site_ids: list[UUID]


class SignInResult(ApiModel):
    token: str
    user: User
