from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from forkmark.commands import create_failure, run_in_transaction
from forkmark.places.dataset.csv_format import write_records
from forkmark.places.dataset.files import STARTER_FILE, count_dataset_rows, read_dataset
from forkmark.places.dataset.importer import ImportSummary, import_file
from forkmark.places.dataset.records import DatasetError, PlaceRecord, RejectedRow

commands = typer.Typer(help="Manage the dataset that search and the map use.", no_args_is_help=True)

error_console = Console(stderr=True, markup=False, emoji=False, highlight=False, soft_wrap=True)


@contextmanager
def _report_dataset_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except DatasetError as error:
        raise create_failure(f"{path}: {error}") from None


def _print_rejected_row(row: RejectedRow) -> None:
    error_console.print(f"Rejected {row.location}: {row.reason}")


@commands.command("import")
def import_dataset(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, show_default="the bundled places")
    ] = STARTER_FILE,
) -> None:
    """Add or update places from a .csv, .csv.gz, OpenStreetMap .osm.pbf or Overture .parquet."""
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    with _report_dataset_errors(file), Progress(*columns, console=error_console) as progress:
        task_id = progress.add_task("Importing", total=count_dataset_rows(file))

        def report_progress(summary: ImportSummary, rejected_rows: list[RejectedRow]) -> None:
            for row in rejected_rows:
                _print_rejected_row(row)
            progress.update(task_id, completed=summary.row_count)

        summary = run_in_transaction(lambda session: import_file(session, file, report_progress))
    typer.echo(
        f"{summary.added_count:,} added, {summary.updated_count:,} updated, "
        f"{summary.unchanged_count:,} unchanged, {summary.merged_count:,} merged, "
        f"{summary.closed_count:,} closed, {summary.rejected_count:,} rejected"
    )
    if summary.rejected_count == summary.row_count:
        raise create_failure(f"{file}: contains no usable place")


@commands.command("convert")
def convert_files(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    output: Annotated[Path, typer.Option(help="A new .csv or .csv.gz file.", dir_okay=False)],
) -> None:
    """Write the places of FILES to one CSV file, without touching the database."""
    if output.exists():
        raise create_failure(f"--output {output} already exists.")
    write_records(output, (record for file in files for record in _read_valid_records(file)))


def _read_valid_records(path: Path) -> Iterator[PlaceRecord]:
    with _report_dataset_errors(path):
        for item in read_dataset(path):
            if isinstance(item, PlaceRecord):
                yield item
            elif isinstance(item, RejectedRow):
                _print_rejected_row(item)
