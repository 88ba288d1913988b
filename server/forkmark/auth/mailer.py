from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
import structlog
from pydantic import AnyUrl

from forkmark.errors import UnavailableError

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class Mailer(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, smtp_url: AnyUrl, sender: str) -> None:
        self._url = smtp_url
        self._sender = sender

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        message.set_content(body)

        url = self._url
        uses_implicit_tls = url.scheme == "smtps"
        requires_start_tls = url.username is not None and not uses_implicit_tls
        try:
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=url.host,
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=uses_implicit_tls,
                # None upgrades the connection only if the server offers STARTTLS.
                start_tls=True if requires_start_tls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text may contain the recipient's address.
            logger.error("email_not_sent", error_type=type(error).__name__)
            raise UnavailableError(
                "email_not_sent", "We couldn’t send the e-mail. Check the address and try again."
            ) from None
