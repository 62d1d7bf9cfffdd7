from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

ENVIRONMENT_PREFIX = "MUDARRAJ_"

CertificateFingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class ConfigurationError(Exception):
    """The process cannot start with the given settings."""


class StorageSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True)

    data_directory: Path = Path("data")
    database_url: str | None = None
    database_pool_size: Annotated[int, Field(ge=1)] = 4

    @property
    def sqlite_path(self) -> Path:
        return self.data_directory / "mudarraj.sqlite3"

    @property
    def media_directory(self) -> Path:
        return self.data_directory / "media"

    @property
    def upload_directory(self) -> Path:
        return self.data_directory / "uploads"

    @property
    def cover_directory(self) -> Path:
        return self.data_directory / "covers"


class Settings(StorageSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]

    smtp_host: str
    smtp_sender: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    host: str = "127.0.0.1"
    port: int = 8000
    process_count: Annotated[int, Field(ge=1)] = 2
    trusted_proxies: str = "127.0.0.1"
    media_accel_prefix: str | None = None
    max_codes_per_client_address: int = 5000
    max_posts_per_hour: Annotated[int, Field(ge=1)] = 30

    meeting_base_url: Annotated[str, Field(pattern=r"^https://")] | None = None
    emergency_number: Annotated[str, Field(pattern=r"^\+?[0-9]{2,15}$")] | None = None

    passkey_rp_id: str | None = None
    passkey_extra_origins: list[str] = []
    apple_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: list[CertificateFingerprint] = []

    @model_validator(mode="after")
    def require_tls_for_credentials(self) -> Self:
        if self.smtp_username and self.smtp_security == "none":
            raise ValueError(
                "MUDARRAJ_SMTP_USERNAME requires MUDARRAJ_SMTP_SECURITY=starttls or tls"
            )
        return self


def load_settings() -> Settings:
    """Read the environment, or raise an error that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{ENVIRONMENT_PREFIX}{str(item['loc'][0]).upper()}: {item['msg']}"
            if item["loc"]
            else item["msg"]
            for item in error.errors()
        ]
        raise ConfigurationError("Invalid settings:\n  " + "\n  ".join(problems)) from None
