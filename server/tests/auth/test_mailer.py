import pytest
from pydantic import AnyUrl

from forkmark.auth.mailer import SmtpMailer
from forkmark.errors import UnavailableError

SENDER = "Forkmark <no-reply@example.com>"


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
