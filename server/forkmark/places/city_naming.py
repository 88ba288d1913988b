"""Decides which GeoNames city a position belongs to.

GeoNames gives a centre and a population, but no boundary, and it lists districts beside cities.
A city is therefore taken to cover a circle that grows with its population.
"""

import math
from collections.abc import Sequence
from typing import NamedTuple

from forkmark.places.geo import Position, get_distance_m

MAX_CITY_DISTANCE_M = 30_000
# 3 km for Helsinki, 12 km for London.
RADIUS_M_PER_ROOT_POPULATION = 4
REGION_RADIUS_RATIO = 2
# A neighbour of comparable size is a city of its own, however close it is.
MIN_PARENT_POPULATION_RATIO = 5


class CityEntry(NamedTuple):
    name: str
    country_code: str
    region_code: str
    position: Position
    population: int

    @property
    def radius_m(self) -> float:
        return RADIUS_M_PER_ROOT_POPULATION * math.sqrt(max(self.population, 1))

    def shares_region_with(self, other: "CityEntry") -> bool:
        return (self.country_code, self.region_code) == (other.country_code, other.region_code)


def find_parent_city(entry: CityEntry, neighbors: Sequence[CityEntry]) -> CityEntry:
    """The city that `entry` is a district of, or else `entry`.

    The region keeps Hoboken out of New York, and Kawasaki out of Tokyo.
    """
    parents = [
        neighbor
        for neighbor in neighbors
        if neighbor.population >= MIN_PARENT_POPULATION_RATIO * entry.population
        and neighbor.shares_region_with(entry)
        and get_distance_m(neighbor.position, entry.position) <= neighbor.radius_m
    ]
    return max(parents, key=lambda parent: parent.population, default=entry)


def choose_city(position: Position, neighbors: Sequence[CityEntry]) -> CityEntry | None:
    """The city that is closest relative to its radius."""
    distances_m = {entry: get_distance_m(position, entry.position) for entry in neighbors}
    candidates = [entry for entry in neighbors if distances_m[entry] <= MAX_CITY_DISTANCE_M]
    if not candidates:
        return None
    # The nearest entry within REGION_RADIUS_RATIO times its radius decides the region.
    covering_entries = [
        entry for entry in candidates if distances_m[entry] <= REGION_RADIUS_RATIO * entry.radius_m
    ]
    if covering_entries:
        nearest = min(covering_entries, key=lambda entry: distances_m[entry])
        candidates = list(filter(nearest.shares_region_with, candidates))
    closest = min(candidates, key=lambda entry: distances_m[entry] / entry.radius_m)
    return find_parent_city(closest, neighbors)
