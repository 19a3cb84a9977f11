from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import Base, CreationTime, Entity


class SignInCode(Base):
    """A user's one live emailed code."""

    __tablename__ = "sign_in_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInFailure(Entity):
    __tablename__ = "sign_in_failures"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]


class SignOnCode(Base):
    """The single-use code that the app exchanges for a token after social sign-on."""

    __tablename__ = "sign_on_codes"

    code_digest: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class RequestCounter(Base):
    """The sign-in requests of one IP address in one minute, shared by all workers."""

    __tablename__ = "request_counters"

    address: Mapped[str] = mapped_column(primary_key=True)
    window_start: Mapped[datetime] = mapped_column(primary_key=True)
    request_count: Mapped[int]


class UserSession(Entity):
    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class ApiKey(Entity):
    """A bearer token for `/workspace` that acts as the user who created it."""

    __tablename__ = "api_keys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    key_digest: Mapped[str] = mapped_column(unique=True)
    last_characters: Mapped[str]
    created_at: Mapped[CreationTime]
