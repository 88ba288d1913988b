from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, UniqueConstraint

from forkmark.tables import Table, create_enum_type


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Product(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"
    LIFETIME = "lifetime"


class Entitlement(Table, table=True):
    """One store purchase, as the store last described it."""

    __tablename__ = "entitlements"
    __table_args__ = (
        UniqueConstraint("store", "purchase_id"),
        CheckConstraint("(product = 'lifetime') = (expires_at IS NULL)", name="expiry_by_product"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    store: Store = Field(sa_type=create_enum_type(Store))
    # Apple's original transaction id or Play's purchase token. Neither changes on renewal.
    purchase_id: str
    product: Product = Field(sa_type=create_enum_type(Product))
    active: bool
    expires_at: datetime | None
    will_renew: bool
    is_test: bool
    checked_at: datetime
    # None once the purchase has ended.
    next_check_at: datetime | None = Field(index=True)
