from uuid import UUID

from forkmark.database import Session
from forkmark.notification_settings.models import NotificationSettings
from forkmark.notification_settings.schemas import NotificationSettingsPatch
from forkmark.sync.conflicts import reject_stale_write
from forkmark.users.models import User
from forkmark.users.service import require_pro

PRO_REQUIRED_MESSAGE = "Reminders come with Pro."
REMINDER_FIELDS = ("nearby_enabled", "nearby_radius_m", "review_enabled", "review_delay_days")


async def get_notification_settings(session: Session, user_id: UUID) -> NotificationSettings:
    return await session.get(NotificationSettings, user_id) or NotificationSettings(user_id=user_id)


async def update_notification_settings(
    session: Session, user: User, patch: NotificationSettingsPatch
) -> NotificationSettings:
    """Expects `user`'s row to be locked. Disabling a reminder does not need Pro."""
    changes = patch.get_changes()
    if any(changes.get(field) for field in REMINDER_FIELDS):
        require_pro(user, PRO_REQUIRED_MESSAGE)
    settings = await get_notification_settings(session, user.id)
    reject_stale_write(patch, settings.updated_at)
    session.add(settings.sqlmodel_update(changes))
    return settings
