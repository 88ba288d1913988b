from fastapi import APIRouter, Response

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.notification_settings import service
from forkmark.notification_settings.schemas import (
    NotificationSettingsCollection,
    NotificationSettingsPatch,
    NotificationSettingsResponse,
)
from forkmark.sync.idempotency import REPEATED_WRITE_RESPONSES, WritingUser
from forkmark.sync.snapshots import SNAPSHOT_RESPONSES, IfNoneMatch, create_small_snapshot_response

router = APIRouter(prefix="/notification-settings", tags=["notification settings"])


@router.get("", response_model=NotificationSettingsCollection, responses=SNAPSHOT_RESPONSES)
async def get_notification_settings(
    session: SessionDep, user: CurrentUser, if_none_match: IfNoneMatch = None
) -> Response:
    settings = await service.get_notification_settings(session, user.id)
    document = NotificationSettingsResponse.model_validate(settings).model_dump_json()
    return await create_small_snapshot_response([document], if_none_match)


@router.patch("", responses=REPEATED_WRITE_RESPONSES)
async def update_notification_settings(
    patch: NotificationSettingsPatch, session: SessionDep, user: WritingUser
) -> NotificationSettingsResponse:
    settings = await service.update_notification_settings(session, user, patch)
    return NotificationSettingsResponse.model_validate(settings)
