from typing import Annotated

import typer

from forkmark.commands import run_in_transaction
from forkmark.moderation.reports import list_reports

commands = typer.Typer(help="Review what users have reported.", no_args_is_help=True)


@commands.command("list")
def print_reports(
    limit: Annotated[int, typer.Option(min=1, help="How many reports to print.")] = 50,
) -> None:
    """Print the newest reports."""
    rows = run_in_transaction(lambda session: list_reports(session, limit))
    if not rows:
        typer.echo("No reports.")
    # Users' text is printed as a literal, so that it cannot carry terminal control sequences.
    for report, reporter, reported_user, place_list in rows:
        typer.echo(f"{report.created_at:%Y-%m-%d %H:%M} UTC  {report.reason}")
        typer.echo(f"  user:     @{reported_user.handle} {reported_user.display_name!r}")
        typer.echo(f"  user id:  {reported_user.id}")
        if place_list:
            typer.echo(f"  list:     {place_list.name!r} {place_list.description or ''!r}")
            typer.echo(f"  list id:  {place_list.id}")
        typer.echo(f"  reporter: @{reporter.handle}")
        if report.details:
            typer.echo(f"  details:  {report.details!r}")
