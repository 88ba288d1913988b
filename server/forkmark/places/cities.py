"""Looks up cities by name and by position."""

from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import BigInteger, case, cast, col, select, text

from forkmark.database import Session
from forkmark.places.city_naming import MAX_CITY_DISTANCE_M, CityEntry, choose_city
from forkmark.places.geo import DISTANCE_SQL, METERS_PER_DEGREE, Position
from forkmark.places.models import City
from forkmark.places.search.folding import split_words

MAX_CITY_COUNT = 10
MAX_TERM_LENGTH = 100
# Most alternate names are in other languages, so a shorter prefix of one is usually a false match.
MIN_ALTERNATE_PREFIX_BYTES = 4
# A match in the city's own name outranks one in an alternate name of a city this many times larger.
OWN_NAME_WEIGHT = 20
# Keeps Paris, Texas above the districts of Paris, whose names start with the city's.
EXACT_NAME_WEIGHT = 400


def create_city_term(name: str) -> str:
    return "".join(split_words(name))


async def search_cities(session: Session, query: str) -> Sequence[City]:
    """The most populous cities with a name, in any language, that starts with `query`."""
    term = create_city_term(query)[:MAX_TERM_LENGTH]
    if not term:
        return []
    has_name_prefix = col(City.search_name).startswith(term)
    weight = case(
        (col(City.search_name) == term, EXACT_NAME_WEIGHT),
        (has_name_prefix, OWN_NAME_WEIGHT),
        else_=1,
    )
    statement = (
        select(City)
        .where(col(City.search_terms).bool_op("@@")(cast(f"{term}:*", TSQUERY)))
        .order_by((cast(col(City.population), BigInteger) * weight).desc())
        .limit(MAX_CITY_COUNT)
    )
    if len(term.encode()) < MIN_ALTERNATE_PREFIX_BYTES:
        statement = statement.where(has_name_prefix)
    return (await session.exec(statement)).all()


async def find_city_at(session: Session, position: Position) -> CityEntry | None:
    lat_span = MAX_CITY_DISTANCE_M / METERS_PER_DEGREE
    statement = select(City).where(
        col(City.lat).between(position.lat - lat_span, position.lat + lat_span),
        text(f"{DISTANCE_SQL} <= {MAX_CITY_DISTANCE_M}"),
    )
    rows = await session.exec(statement, params=position._asdict())
    return choose_city(position, [city.to_entry() for city in rows])
