"""Defaults for development. Environment variables still override them."""

from pathlib import Path

from pydantic import Field, SecretStr

from murmo.core.settings import RateLimits, Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
UNREACHABLE_RATE = "1000000/minute"


class DevelopmentSettings(Settings):
    secret_key: SecretStr = SecretStr("development-only-key-that-protects-nothing")
    file_directory: Path = DATA_DIRECTORY / "files"
    stun_urls: list[str] = Field(default_factory=list)
    # Tests and benchmarks act as many users from one address, faster than any person.
    rate_limits: RateLimits = RateLimits(**dict.fromkeys(RateLimits.model_fields, UNREACHABLE_RATE))
