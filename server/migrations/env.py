from alembic import context
from sqlalchemy import create_engine

import murmo.features  # noqa: F401 - imports every model into Base.metadata
from murmo.core.database import Base, get_sqlalchemy_url
from murmo.core.settings import DatabaseSettings


def is_own_object(name: str | None, _type: str, _parents: object) -> bool:
    return not (name or "").startswith("procrastinate_")


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(get_sqlalchemy_url(database_url))
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_own_object
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
