from datetime import datetime

from forkmark.schemas import ResponseModel


class AppConfigResponse(ResponseModel):
    min_supported_version: str
    server_time: datetime
