from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, Field

from forkmark.entitlements.models import Product, Store
from forkmark.schemas import Collection, Name, ResponseModel

# A signed App Store transaction, with its three certificates, has about 6,000 characters.
MAX_RECEIPT_LENGTH = 20_000


class VerifyRequest(BaseModel):
    store: Store
    receipt: Annotated[Name, Field(max_length=MAX_RECEIPT_LENGTH)]


class EntitlementResponse(ResponseModel):
    store: Store
    product: Product
    active: bool
    expires_at: datetime | None
    will_renew: bool


class EntitlementCollection(Collection[EntitlementResponse]):
    pass
