from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field

from forkmark.tables import Table, create_enum_type


class Category(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    BAKERY = "bakery"
    DESSERT = "dessert"
    ICE_CREAM = "ice_cream"
    TEA = "tea"
    BREAKFAST = "breakfast"
    BAR = "bar"
    PUB = "pub"
    WINE_BAR = "wine_bar"
    COCKTAIL_BAR = "cocktail_bar"
    BREWERY = "brewery"
    NIGHTCLUB = "nightclub"
    FAST_FOOD = "fast_food"
    BURGER = "burger"
    PIZZA = "pizza"
    SANDWICH = "sandwich"
    ITALIAN = "italian"
    SUSHI = "sushi"
    RAMEN = "ramen"
    JAPANESE = "japanese"
    CHINESE = "chinese"
    ASIAN = "asian"
    INDIAN = "indian"
    MEXICAN = "mexican"
    MIDDLE_EASTERN = "middle_eastern"
    SEAFOOD = "seafood"
    STEAKHOUSE = "steakhouse"
    VEGETARIAN = "vegetarian"
    MARKET = "market"
    PARK = "park"
    MUSEUM = "museum"
    OTHER = "other"


class Place(Table, table=True):
    __tablename__ = "places"
    __table_args__ = (CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_position"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    provider_id: str = Field(unique=True)
    name: str
    lat: float | None = None
    lng: float | None = None
    address: str = ""
    city: str = ""
    country_code: str = Field(default="", max_length=2)
    category: Category = Field(sa_type=create_enum_type(Category))
    website: str | None = None
    phone: str | None = None
    # Separate from `created_by`, so that a place stays private after its creator's account is gone.
    is_user_created: bool = False
    created_by: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
