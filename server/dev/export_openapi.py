"""Writes the production API's OpenAPI document to the path in the first argument."""

import json
import sys
import tempfile
from pathlib import Path

from pydantic import SecretStr

from dev.clock import AdjustableClock
from dev.context import create_dev_context
from dev.mailer import CapturingMailer
from mudarraj.app import create_app
from mudarraj.core.settings import Settings


def export_openapi(output_path: Path) -> None:
    with tempfile.TemporaryDirectory() as data_directory:
        settings = Settings(
            data_directory=Path(data_directory),
            secret_key=SecretStr("0" * 32),
            smtp_host="localhost",
            smtp_sender="no-reply@mudarraj.example",
        )
        app = create_app(create_dev_context(settings, AdjustableClock(), CapturingMailer()))
        output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    export_openapi(Path(sys.argv[1]))
