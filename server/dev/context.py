import json
import os
import secrets
from pathlib import Path

from pydantic import SecretStr

from dev.clock import AdjustableClock
from dev.mailer import CapturingMailer
from dev.payment_gateways import create_dev_payment_gateways
from dev.push_gateway import FakePushGateway
from mudarraj.core.context import Context
from mudarraj.core.database import Database
from mudarraj.core.settings import Settings

DEFAULT_DATA_DIRECTORY = Path(__file__).parent / "data"
PREVIEW_ORIGIN = "http://localhost:8081"


def load_dev_settings() -> Settings:
    data_directory = Path(os.environ.get("MUDARRAJ_DATA_DIRECTORY", DEFAULT_DATA_DIRECTORY))
    data_directory.mkdir(parents=True, exist_ok=True)
    secret_key_path = data_directory / "secret-key"
    if not secret_key_path.exists():
        secret_key_path.write_text(secrets.token_urlsafe(32))
    return Settings(
        data_directory=data_directory,
        secret_key=SecretStr(secret_key_path.read_text()),
        # A phone on the same network must reach the API.
        host=os.environ.get("MUDARRAJ_HOST", "0.0.0.0"),
        smtp_host="localhost",
        smtp_sender="Mudarraj <no-reply@mudarraj.example>",
        meeting_base_url="https://meet.mudarraj.example",
        emergency_number="911",
        passkey_rp_id=os.environ.get("MUDARRAJ_PASSKEY_RP_ID", "localhost"),
        passkey_extra_origins=json.loads(
            os.environ.get("MUDARRAJ_PASSKEY_EXTRA_ORIGINS", json.dumps([PREVIEW_ORIGIN]))
        ),
    )


def create_dev_context(
    settings: Settings, clock: AdjustableClock, mailer: CapturingMailer
) -> Context:
    database = Database(settings)
    return Context(
        settings=settings,
        database=database,
        clock=clock,
        mailer=mailer,
        push_gateway=FakePushGateway(),
        payment_gateways=create_dev_payment_gateways(settings, database, clock),
    )
