"""The external services that an entry point hands to the server."""

from dataclasses import dataclass

from forkmark.apple_sign_in.client import AppleIdProvider, create_apple_id_client
from forkmark.auth.mailer import Mailer, SmtpMailer
from forkmark.config import Settings


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    # An adapter is None where its settings are missing.
    apple_id: AppleIdProvider | None


def create_release_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=SmtpMailer(settings.smtp_url, settings.smtp_from),
        apple_id=create_apple_id_client(settings),
    )
