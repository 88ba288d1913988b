"""Grids that divide the globe into cells of equal size in degrees."""

import math
from dataclasses import dataclass
from functools import cached_property
from itertools import product

from forkmark.places.geo import Position, get_degree_spans

Cell = tuple[int, int]


@dataclass(frozen=True)
class Grid:
    # Must divide 360, so that the columns wrap around at the 180th meridian.
    cell_degrees: float

    @cached_property
    def column_count(self) -> int:
        return round(360 / self.cell_degrees)

    def get_cell(self, position: Position) -> Cell:
        return self._get_index(position.lat), self._get_index(position.lng) % self.column_count

    def list_cells(
        self, center: Position, radius_m: float, max_count: float = math.inf
    ) -> list[Cell]:
        """The cells that cover every point within `radius_m` of `center`.

        The list is empty if that takes more than `max_count` cells.
        """
        rows, columns = self._get_extent(center, radius_m)
        if len(rows) * len(columns) > max_count:
            return []
        return [(row, column % self.column_count) for row, column in product(rows, columns)]

    def _get_index(self, degrees: float) -> int:
        return math.floor(degrees / self.cell_degrees)

    def _get_range(self, center: float, half_width: float) -> range:
        return range(self._get_index(center - half_width), self._get_index(center + half_width) + 1)

    def _get_extent(self, center: Position, radius_m: float) -> tuple[range, range]:
        lat_span, lng_span = get_degree_spans(center, radius_m)
        rows = self._get_range(center.lat, lat_span)
        if lng_span == 180:
            return rows, range(self.column_count)
        return rows, self._get_range(center.lng, lng_span)
