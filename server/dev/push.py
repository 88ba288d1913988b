from forkmark.push.apns import PushMessage, PushResult


class PrintingPushSender:
    """Prints each push. The dev panel is what delivers one to the app."""

    async def send_push(self, token: str, message: PushMessage) -> PushResult:
        print(f"Push to {token[:8]}: {message.text} (badge {message.badge_count})", flush=True)
        return PushResult.SENT
