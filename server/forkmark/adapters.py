"""The external services that an entry point hands to the server."""

from dataclasses import dataclass

from forkmark.apple_sign_in.client import AppleIdProvider, create_apple_id_client
from forkmark.auth.mailer import Mailer, SmtpMailer
from forkmark.config import Settings
from forkmark.entitlements.stores.app_store import create_app_store_verifier
from forkmark.entitlements.stores.base import StoreVerifier
from forkmark.entitlements.stores.play_store import create_play_store_verifier
from forkmark.push.apns import PushSender, create_apns_client


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    # An adapter is None where its settings are missing.
    apple_id: AppleIdProvider | None
    app_store: StoreVerifier | None
    play_store: StoreVerifier | None
    push: PushSender | None


def create_release_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=SmtpMailer(settings.smtp_url, settings.smtp_from),
        apple_id=create_apple_id_client(settings),
        app_store=create_app_store_verifier(settings),
        play_store=create_play_store_verifier(settings),
        push=create_apns_client(settings),
    )
