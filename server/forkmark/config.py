"""Settings, read from environment variables."""

import sys
from typing import Annotated

from pydantic import (
    AfterValidator,
    AnyUrl,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]

MIN_SECRET_LENGTH = 32


def _reject_weak_secret(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_SECRET_LENGTH:
        raise ValueError(f"use at least {MIN_SECRET_LENGTH} characters: `openssl rand -hex 32`")
    return secret


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and operator commands need."""

    # A validation error would otherwise print every secret that was supplied.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    smtp_url: SmtpUrl
    jwt_secret: Annotated[SecretStr, AfterValidator(_reject_weak_secret)]

    redis_key_prefix: str = "forkmark"
    smtp_from: str = "Forkmark <no-reply@forkmark.app>"
    public_url: HttpUrl | None = None
    # Mobile carriers put many users behind one IP address, so this limit is high.
    sign_in_client_rate_limit: str = "300/hour"

    # The iOS bundle identifier and the Android package name.
    bundle_id: str = "app.forkmark"
    android_certificate_fingerprints: list[str] = []
    apple_team_id: str | None = None
    apple_sign_in_key_id: str | None = None
    apple_sign_in_private_key: SecretStr | None = None
    apns_key_id: str | None = None
    apns_private_key: SecretStr | None = None
    # Builds that Xcode installs directly get sandbox tokens. TestFlight builds do not.
    apns_use_sandbox: bool = False

    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_private_key: SecretStr | None = None
    app_store_root_certificates: str | None = None
    play_service_account_key: SecretStr | None = None
    # App Review, TestFlight and Play's licence testers buy without paying.
    accept_test_purchases: bool = False


def load_settings(settings_class: type[Settings] = Settings) -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = (f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors())
        sys.exit("\n".join(lines))
