"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: str = Field(pattern=r"^https?://")

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    oidc_issuer: str | None = None
    oidc_client_id: str | None = None
    oidc_client_secret: SecretStr | None = None
    # The app links that sign-on may return to.
    oidc_app_redirect_urls: list[str] = ["stowline://sign-on"]

    # Browser origins that may call the API. The phone app needs none.
    cors_origins: list[str] = []
    # Sized for a whole warehouse that signs in from one IP address at the start of a shift.
    sign_in_requests_per_minute: int = Field(default=300, ge=1)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @model_validator(mode="after")
    def require_oidc_client_id(self) -> Self:
        if self.oidc_issuer and not self.oidc_client_id:
            raise ValueError("OIDC_CLIENT_ID is required when OIDC_ISSUER is set")
        return self


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
