import semver
import typer

from forkmark.app_config.service import set_min_supported_version
from forkmark.commands import create_failure, run_in_transaction

commands = typer.Typer(help="Change what the app reads from GET /config.", no_args_is_help=True)


@commands.command("set-min-version")
def set_min_version(version: str) -> None:
    """Require VERSION or newer. Older apps show Update Required."""
    if not semver.Version.is_valid(version):
        raise create_failure(f"VERSION must be a semantic version such as 1.4.0, not {version!r}.")
    run_in_transaction(lambda session: set_min_supported_version(session, version))
    typer.echo(f"min_supported_version is {version}")
