import sys

import typer
import uvicorn

from mudarraj.backoffice.commands import app as backoffice_commands
from mudarraj.core.commands import open_context
from mudarraj.core.errors import DomainError
from mudarraj.core.logs import LOGGING_CONFIG
from mudarraj.core.settings import ConfigurationError, StorageSettings
from mudarraj.main import UVICORN_OPTIONS, create_production_context
from mudarraj.media.commands import app as media_commands
from mudarraj.migrations.runner import migrate_database
from mudarraj.operations.commands import app as operations_commands
from mudarraj.transcripts.commands import app as transcript_commands

# A worker answers uvicorn's check only after its imports. On a busy host they exceed the default
# of 5 s, and each new worker would be killed in turn.
WORKER_HEALTHCHECK_TIMEOUT_SEC = 60

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(backoffice_commands)
app.add_typer(media_commands)
app.add_typer(transcript_commands)
app.add_typer(operations_commands)


@app.command("migrate")
def run_migrations() -> None:
    """Create the database, or upgrade it to this release's schema."""
    migrate_database(StorageSettings())
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_app(invocation: typer.Context) -> None:
    """Serve the API and the back office, and run the periodic jobs."""
    settings = open_context(invocation).settings
    typer.echo(f"Serving on http://{settings.host}:{settings.port}")
    uvicorn.run(
        "mudarraj.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.process_count,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SEC,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=LOGGING_CONFIG,
        **UVICORN_OPTIONS,
    )


def main() -> None:
    try:
        app(obj=create_production_context)
    except (ConfigurationError, DomainError) as error:
        sys.exit(f"Error: {error}")


if __name__ == "__main__":
    main()
