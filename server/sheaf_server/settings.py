"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, PositiveInt, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of settings that maintenance commands need."""

    model_config = SettingsConfigDict(
        env_prefix="SHEAF_", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: PostgresDsn = Field(validation_alias="DATABASE_URL", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """All settings of a worker. Secrets have no defaults."""

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    storage_directory: Path
    account_quota_bytes: PositiveInt = 10 * 1024**3
    cors_origins: list[str] = []

    mail_sender: str
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    hourly_codes_per_email: PositiveInt = 5
    hourly_codes_per_client: PositiveInt = 30
    hourly_sign_ins_per_client: PositiveInt = 60
    daily_failures_per_email: PositiveInt = 20
