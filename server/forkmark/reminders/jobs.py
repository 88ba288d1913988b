from forkmark.database import open_transaction
from forkmark.jobs.context import JobContext
from forkmark.reminders.review import find_user_with_due_reminder, record_due_reminders


async def sweep_review_reminders(ctx: JobContext) -> None:
    """Uses one transaction per user, so that an interrupted sweep keeps its progress."""
    while True:
        async with open_transaction(ctx["resources"]) as session:
            user_id = await find_user_with_due_reminder(session)
            if user_id is None:
                return
            await record_due_reminders(session, user_id)
