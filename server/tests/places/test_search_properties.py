import math

from hypothesis import given
from hypothesis import strategies as st

from forkmark.places.geo import Position, get_distance_m
from forkmark.places.search.folding import split_words
from forkmark.places.search.terms import GRIDS

positions = st.builds(Position, st.floats(-90, 90), st.floats(-180, 180))
offsets = st.floats(-0.5, 0.5)


@given(positions, offsets, offsets, st.sampled_from(GRIDS[1:]))
def test_cells_cover_every_point_of_the_circle(center, lat_offset, lng_offset, grid):
    lat = max(-90, min(90, center.lat + lat_offset))
    point = Position(lat, math.remainder(center.lng + lng_offset, 360))

    assert grid.get_cell(point) in grid.list_cells(center, get_distance_m(center, point) + 1)


@given(st.text())
def test_folded_words_contain_no_tsquery_syntax(text):
    assert not set("".join(split_words(text))) & set("'\\:&|!()<>* \t\n\0")
