import click
from flask.cli import AppGroup

from wayprint.pro.services import create_pro_codes

pro_commands = AppGroup("pro", help="Manage Pro access codes.")


@pro_commands.command("create-codes")
@click.option("--count", type=click.IntRange(1, 10_000), default=1, show_default=True)
@click.option("--days", type=click.IntRange(1, 36_500), default=365, show_default=True)
def create_codes(count: int, days: int) -> None:
    """Print COUNT new single-use codes, one per line, that each add DAYS of Pro."""
    click.echo("\n".join(create_pro_codes(count, days)))
