from datetime import datetime

from pydantic import BaseModel

from forkmark.clock import get_current_time


class RecordedEmail(BaseModel):
    recipient: str
    subject: str
    body: str
    sent_at: datetime


class RecordingMailer:
    """Prints each e-mail's subject, and keeps the e-mail for `GET /dev/emails`."""

    def __init__(self) -> None:
        self.emails: list[RecordedEmail] = []

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        print(f"E-mail to {recipient}: {subject}", flush=True)
        self.emails.append(
            RecordedEmail(
                recipient=recipient, subject=subject, body=body, sent_at=get_current_time()
            )
        )
