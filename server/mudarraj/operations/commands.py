from pathlib import Path
from typing import Annotated

import typer

from mudarraj.core.clock import SystemClock
from mudarraj.core.settings import StorageSettings
from mudarraj.operations.backup import create_backup, delete_expired_backups, restore_backup

app = typer.Typer()


@app.command("backup")
def back_up_data(output_directory: Annotated[Path, typer.Argument(file_okay=False)]) -> None:
    """Back up the SQLite database and the media, and delete backups that are 14 days old."""
    now = SystemClock().now()
    # First, so that a backup that keeps failing does not keep erased users past the limit.
    delete_expired_backups(output_directory, now)
    typer.echo(create_backup(StorageSettings(), output_directory, now))


@app.command("restore")
def restore_data(backup: Annotated[Path, typer.Argument(exists=True, file_okay=False)]) -> None:
    """Copy a backup into an empty data directory."""
    restore_backup(StorageSettings(), backup)
    typer.echo("Restored. Run `mudarraj migrate`, then start the server.")
