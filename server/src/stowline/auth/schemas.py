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


class SignOnExchange(ApiModel):
    code: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,128}$")]
    # RFC 7636, section 4.1.
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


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
