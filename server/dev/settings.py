"""Settings with defaults for a developer's machine. Environment variables override them."""

from pydantic import AnyUrl, PostgresDsn, RedisDsn, SecretStr

from forkmark.config import Settings


class DevSettings(Settings):
    database_url: PostgresDsn = PostgresDsn("postgresql://localhost/forkmark_dev")
    # A new dev database starts as a copy of this one. If it has places, none are loaded.
    database_template: str = "template0"
    redis_url: RedisDsn = RedisDsn("redis://localhost")
    # Unused: the dev entry points pass a stand-in mailer.
    smtp_url: AnyUrl = AnyUrl("smtp://localhost")
    jwt_secret: SecretStr = SecretStr("development-only-secret-never-deployed")
    redis_key_prefix: str = "forkmark-dev"
