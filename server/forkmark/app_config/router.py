from fastapi import APIRouter

from forkmark.app_config import service
from forkmark.app_config.schemas import AppConfigResponse
from forkmark.clock import get_current_time
from forkmark.database import SessionDep

router = APIRouter(tags=["config"])


@router.get("/config")
async def get_app_config(session: SessionDep) -> AppConfigResponse:
    app_config = await service.get_app_config(session)
    return AppConfigResponse(
        min_supported_version=app_config.min_supported_version, server_time=get_current_time()
    )
