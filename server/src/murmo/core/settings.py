"""Typed settings, read from the environment."""

from pathlib import Path
from typing import Annotated

import limits
from platformdirs import user_cache_path, user_data_path
from pydantic import AfterValidator, BaseModel, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from murmo.engines.languages import INTERFACE_LANGUAGES, LANGUAGES


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="MURMO_",
        env_nested_delimiter="__",
        env_ignore_empty=True,
        validate_by_name=True,
    )


class ModelSettings(EnvironmentSettings):
    """Where the speech and translation models are, and which languages to download."""

    model_directory: Path = user_cache_path("murmo") / "models"
    languages: Annotated[list[str], NoDecode] = list(INTERFACE_LANGUAGES)

    @field_validator("languages", mode="before")
    @classmethod
    def parse_languages(cls, value: str | list[str]) -> list[str]:
        codes = value.lower().replace(",", " ").split() if isinstance(value, str) else value
        if unknown_codes := [code for code in codes if code not in LANGUAGES]:
            raise ValueError(f"unknown language codes: {', '.join(unknown_codes)}")
        return codes


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(validation_alias="DATABASE_URL")
    database_pool_size: int = Field(default=20, ge=1)


def validate_rate(rate: str) -> str:
    limits.parse(rate)
    return rate


Rate = Annotated[str, AfterValidator(validate_rate)]


class RateLimits(BaseModel):
    """Rates in the notation of the `limits` package."""

    requests_per_address: Rate = "6000/minute"
    requests_per_account: Rate = "1200/minute"
    socket_events_per_account: Rate = "3000/minute"
    socket_events_per_address: Rate = "30000/minute"
    handshakes_per_account: Rate = "120/minute"
    handshakes_per_address: Rate = "1200/minute"
    uploads_per_account: Rate = "120/minute"
    messages_per_account: Rate = "300/minute"
    transcriptions_per_account: Rate = "60/minute"
    codes_per_email: Rate = "5/hour"
    codes_per_address: Rate = "30/hour"
    sign_ins_per_address: Rate = "100/hour"
    friend_requests_per_account: Rate = "100/day"
    reports_per_account: Rate = "50/day"
    exports_per_account: Rate = "5/day"
    calls_per_account: Rate = "100/hour"


class TurnSettings(BaseModel):
    """A coturn server that runs with `use-auth-secret`."""

    urls: list[str] = Field(min_length=1)
    secret: SecretStr


class Settings(ModelSettings, DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    file_directory: Path = user_data_path("murmo") / "files"
    s3_bucket: str | None = None
    """Replaces `file_directory`. boto3 finds the credentials and the region."""
    s3_endpoint_url: str | None = None
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://")
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = Field(default=None, ge=1, le=65535)
    run_worker: bool = True
    """Whether the server process also runs jobs and sweeps."""
    engine_process_count: int | None = Field(default=None, ge=1)
    rate_limits: RateLimits = RateLimits()
    stun_urls: list[str] = ["stun:stun.l.google.com:19302"]
    turn: TurnSettings | None = None
