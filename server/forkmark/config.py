"""Settings, read from environment variables."""

from typing import Annotated

from pydantic import AnyUrl, Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and operator commands need."""

    # A validation error would otherwise print every secret that was supplied.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    smtp_url: SmtpUrl
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]

    redis_key_prefix: str = "forkmark"
    smtp_from: str = "Forkmark <no-reply@forkmark.app>"
    public_url: HttpUrl | None = None
    # Mobile carriers put many users behind one IP address, so this limit is high.
    sign_in_client_rate_limit: str = "300/hour"
