from typing import Annotated

from pydantic import BaseModel, Field

from forkmark.schemas import Name, Text


class AppleSignInRequest(BaseModel):
    identity_token: Annotated[Name, Field(max_length=8192)]
    authorization_code: Annotated[Name, Field(max_length=1024)]
    nonce: Annotated[
        Name, Field(max_length=256, description="The token's nonce claim is its SHA-256 digest.")
    ]
    full_name: Annotated[Text, Field(max_length=500)] | None = None
