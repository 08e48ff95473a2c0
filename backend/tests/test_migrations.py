from sqlalchemy import inspect

from wayprint.database import Base


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args="db check")

    assert result.exit_code == 0, result.output


def test_migrations_are_reversible(app, database):
    runner = app.test_cli_runner()

    runner.invoke(args="db downgrade base")
    remaining_tables = set(inspect(database).get_table_names()) & set(Base.metadata.tables)
    upgrade_result = runner.invoke(args="db upgrade")

    assert (remaining_tables, upgrade_result.exit_code) == (set(), 0)
