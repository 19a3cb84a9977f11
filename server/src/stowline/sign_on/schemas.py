from typing import Annotated

from pydantic import Field

from stowline.schemas import ApiModel, ShortText


class SignOnRequest(ApiModel):
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$", description="S256")]
    redirect_url: ShortText
    state: ShortText


class SignOnExchange(ApiModel):
    code: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,128}$")]
    # RFC 7636, section 4.1.
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
