import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl

from forkmark.auth.mailer import SmtpMailer
from forkmark.errors import UnavailableError
from tests.ports import find_free_port

SENDER = "Forkmark <no-reply@example.com>"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        auth_require_tls=False,
        auth_callback=lambda *_credentials: True,
    )
    controller.start()
    yield controller
    controller.stop()


async def test_email_reaches_the_smtp_server(smtp_server):
    mailer = SmtpMailer(AnyUrl(f"smtp://127.0.0.1:{smtp_server.port}"), SENDER)

    await mailer.send_email("ann@example.com", "Subject", "123456")

    [envelope] = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == ["ann@example.com"]
    assert b"123456" in envelope.content


async def test_credentials_are_not_sent_without_starttls(smtp_server):
    mailer = SmtpMailer(AnyUrl(f"smtp://user:secret@127.0.0.1:{smtp_server.port}"), SENDER)

    with pytest.raises(UnavailableError):
        await mailer.send_email("ann@example.com", "Subject", "123456")
