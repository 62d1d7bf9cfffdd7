from pathlib import Path
from typing import Annotated

import typer
from pysqlite3 import dbapi2

from mudarraj.core.clock import SystemClock
from mudarraj.core.settings import ConfigurationError, StorageSettings
from mudarraj.operations.backup import (
    create_backup,
    delete_expired_backups,
    find_newest_backup,
    restore_backup,
)

app = typer.Typer()


@app.command("backup")
def back_up_data(output_directory: Annotated[Path, typer.Argument(file_okay=False)]) -> None:
    """Back up the SQLite database and the media, and delete backups that are 14 days old."""
    now = SystemClock().now()
    # First, so that a backup that keeps failing does not keep erased users past the limit.
    delete_expired_backups(output_directory, now)
    try:
        typer.echo(create_backup(StorageSettings(), output_directory, now))
    except (ConfigurationError, OSError, dbapi2.Error) as error:
        newest_path = find_newest_backup(output_directory)
        state = f"The newest backup is {newest_path}." if newest_path else "No backup remains."
        typer.echo(f"Error: the backup failed: {error}\n{state}", err=True)
        raise typer.Exit(1) from None


@app.command("restore")
def restore_data(backup: Annotated[Path, typer.Argument(exists=True, file_okay=False)]) -> None:
    """Copy a backup into an empty data directory."""
    restore_backup(StorageSettings(), backup)
    typer.echo("Restored. Run `mudarraj migrate`, then start the server.")
