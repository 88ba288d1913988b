"""An SMTP listener on loopback that records what it receives."""

from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.ports import find_free_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def serve_smtp():
    controller = Controller(
        RecordingHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        auth_require_tls=False,
        auth_callback=lambda *_credentials: True,
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
