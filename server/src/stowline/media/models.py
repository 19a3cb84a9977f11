from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import Base, CreationTime


class Media(Base):
    """An uploaded image. Its bytes are in the media directory, under `key`."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("site_id IS NULL")),)

    key: Mapped[str] = mapped_column(primary_key=True)
    # Null until a message or a receipt attaches the image.
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    mime_type: Mapped[str]
    has_thumbnail: Mapped[bool]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
