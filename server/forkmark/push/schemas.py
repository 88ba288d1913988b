from typing import Annotated

from pydantic import BaseModel, Field


class PushDeviceRequest(BaseModel):
    device_token: Annotated[
        str, Field(pattern=r"^[0-9a-f]{64,400}$", description="The APNs device token, in hex.")
    ]
