from hypothesis import given
from hypothesis import strategies as st

from forkmark.places.geo import Position, get_circle_bounds, get_distance_m

positions = st.builds(Position, st.floats(-90, 90), st.floats(-180, 180))


@given(positions, positions)
def test_circle_bounds_contain_every_point_of_the_circle(center, point):
    bounds = get_circle_bounds(center, radius_m=get_distance_m(center, point) + 1)

    assert bounds.south <= point.lat <= bounds.north
    if bounds.west <= bounds.east:
        assert bounds.west <= point.lng <= bounds.east
    else:
        assert point.lng >= bounds.west or point.lng <= bounds.east
