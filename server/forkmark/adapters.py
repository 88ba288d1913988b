"""The external services that an entry point hands to the server."""

from dataclasses import dataclass

from forkmark.auth.mailer import Mailer, SmtpMailer
from forkmark.config import Settings


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer


def create_release_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=SmtpMailer(settings.smtp_url, settings.smtp_from),
    )
