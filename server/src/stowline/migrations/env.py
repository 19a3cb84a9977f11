from alembic import context
from sqlalchemy import NullPool, create_engine

from stowline.database import get_driver_url
from stowline.models import Base
from stowline.settings import DatabaseSettings

# `stowline upgrade-database` passes the address; the `alembic` command reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
