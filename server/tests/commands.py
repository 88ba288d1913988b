import asyncio

from typer.testing import CliRunner

from forkmark.cli import cli


async def run_command(settings, *arguments):
    """Run `forkmark ARGUMENTS` against the test database, in a thread for its own event loop."""
    environment = {"DATABASE_URL": str(settings.database_url)}
    return await asyncio.to_thread(CliRunner().invoke, cli, [*map(str, arguments)], env=environment)
