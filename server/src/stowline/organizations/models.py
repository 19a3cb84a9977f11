from sqlalchemy.orm import Mapped, mapped_column

from stowline.model_base import CreationTime, Entity


class Organization(Entity):
    __tablename__ = "organizations"

    name: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
