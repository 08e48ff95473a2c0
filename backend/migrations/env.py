from alembic import context

from wayprint.database import Base, db

with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        compare_server_default=True,
        # Celery's PostgreSQL broker creates and owns the kombu_* tables.
        include_name=lambda name, _type, _parents: not (name or "").startswith("kombu_"),
    )
    with context.begin_transaction():
        context.run_migrations()
