from datetime import datetime
from enum import StrEnum
from types import MappingProxyType
from uuid import UUID, uuid4

from sqlalchemy import event
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import deferred
from sqlmodel import CheckConstraint, Column, Field, Index, String, text

from forkmark.places.city_naming import CityEntry
from forkmark.places.geo import Position, create_position
from forkmark.places.search.folding import fold_text
from forkmark.places.search.terms import build_search_vector
from forkmark.tables import Table, create_enum_type

USER_PROVIDER_PREFIX = "user:"

# The places that everyone finds in search and on the map. Their indexes hold no others.
IS_LISTED_SQL = "NOT is_user_created AND NOT is_closed"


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


def create_map_point_sql(lat: str = "lat", lng: str = "lng") -> str:
    """The Mercator projection, in which east and north have the same scale at every latitude."""
    return f"point({lng}, degrees(asinh(tan(radians({lat})))))"


def _create_listed_index(name: str, method: str, *expressions: str) -> Index:
    return Index(
        f"ix_places_{name}",
        *map(text, expressions),
        postgresql_using=method,
        postgresql_where=text(IS_LISTED_SQL),
    )


_SEARCH_TERMS_COLUMN = Column("search_terms", TSVECTOR, nullable=False, server_default="")


class Place(Table, table=True):
    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_position"),
        _create_listed_index("search_terms", "gin", "search_terms"),
        _create_listed_index("search_name_lat", "btree", "search_name", "lat"),
        _create_listed_index("map_point", "gist", create_map_point_sql()),
        # Unlisted places too, since they can be saved. Area queries read nothing but this index.
        Index("ix_places_area", "lat", "lng", postgresql_include=["id", "category", "is_closed"]),
    )
    __mapper_args__ = MappingProxyType(
        {"properties": {"search_terms": deferred(_SEARCH_TERMS_COLUMN)}}
    )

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
    # The time of the creator's last edit. Dataset places have none.
    updated_at: datetime | None = None
    is_closed: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    search_name: str = Field(default="", sa_column_kwargs={"server_default": ""})
    search_terms: str = Field(default="", sa_column=_SEARCH_TERMS_COLUMN)

    @property
    def position(self) -> Position | None:
        return create_position(self.lat, self.lng)


@event.listens_for(Place, "before_insert")
@event.listens_for(Place, "before_update")
def _update_search_columns(_mapper: object, _connection: object, place: Place) -> None:
    place.search_name = fold_text(place.name)
    place.search_terms = build_search_vector(
        place.name, [place.city], place.category, place.position
    )


class SearchWord(Table, table=True):
    """A word of some dataset place's name, to which a typo can be corrected."""

    __tablename__ = "search_words"

    # Byte order makes the hundreds of look-ups for one typo cheap.
    word: str = Field(sa_column=Column(String(collation="C"), primary_key=True))


class City(Table, table=True):
    """A GeoNames city or district. `id` is GeoNames' own."""

    __tablename__ = "cities"
    __table_args__ = (Index("ix_cities_search_terms", "search_terms", postgresql_using="gin"),)

    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    name: str
    country_code: str = Field(max_length=2)
    region_code: str
    lat: float = Field(index=True)
    lng: float
    population: int
    search_name: str
    # Its names in every language, folded.
    search_terms: str = Field(sa_type=TSVECTOR)

    def to_entry(self) -> CityEntry:
        position = Position(self.lat, self.lng)
        return CityEntry(self.name, self.country_code, self.region_code, position, self.population)
