from forkmark.app_config.models import APP_CONFIG_ID, AppConfig
from forkmark.database import Session


async def get_app_config(session: Session) -> AppConfig:
    return await session.get(AppConfig, APP_CONFIG_ID) or AppConfig()


async def set_min_supported_version(session: Session, version: str) -> None:
    await session.merge(AppConfig(min_supported_version=version))
