from dev.apple_id import StandInAppleId
from dev.mailer import RecordingMailer
from dev.push import PrintingPushSender
from dev.store import StandInStore
from forkmark.adapters import Adapters


def create_dev_adapters() -> Adapters:
    return Adapters(
        mailer=RecordingMailer(),
        apple_id=StandInAppleId(),
        app_store=StandInStore(),
        play_store=StandInStore(),
        push=PrintingPushSender(),
    )
