"""The `forkmark` command."""

import json

import typer

from forkmark.app import create_api
from forkmark.app_config.commands import commands as app_config_commands
from forkmark.moderation.commands import commands as report_commands
from forkmark.places.commands import commands as places_commands

cli = typer.Typer(help="Operate a Forkmark server.", no_args_is_help=True, add_completion=False)
cli.add_typer(app_config_commands, name="config")
cli.add_typer(places_commands, name="places")
cli.add_typer(report_commands, name="reports")


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
