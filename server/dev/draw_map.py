"""Print the SVG paths of the app's map stand-in, as JSON, from an OpenStreetMap extract.

Usage: python -m dev.draw_map helsinki.osm.pbf > ../dev/standIns/map/helsinki.json
"""

import json
import math
import sys
from collections import defaultdict
from itertools import pairwise

import osmium

ZOOM = 15
WORLD_SIZE = 512 * 2**ZOOM
LAYERS_BY_TAG = {
    ("leisure", "park"): "parks",
    ("leisure", "garden"): "parks",
    ("natural", "water"): "water",
    ("natural", "coastline"): "water",
    ("railway", "rail"): "rails",
    ("highway", "primary"): "mainStreets",
    ("highway", "secondary"): "mainStreets",
    ("highway", "tertiary"): "streets",
    ("highway", "residential"): "streets",
    ("highway", "unclassified"): "streets",
    ("highway", "pedestrian"): "streets",
}


def project_location(location: osmium.osm.Location) -> tuple[int, int]:
    """Return Web Mercator points at ZOOM."""
    mercator_y = math.asinh(math.tan(math.radians(location.lat)))
    return (
        round((location.lon / 360 + 0.5) * WORLD_SIZE),
        round((0.5 - mercator_y / math.tau) * WORLD_SIZE),
    )


def format_path(points: list[tuple[int, int]], origin: tuple[int, int]) -> str:
    offsets = [f"{b[0] - a[0]} {b[1] - a[1]}" for a, b in pairwise(points) if a != b]
    if not offsets:
        return ""
    return f"M{points[0][0] - origin[0]} {points[0][1] - origin[1]}l{' '.join(offsets)}"


def draw_map(extract_path: str) -> dict[str, object]:
    extract = osmium.FileProcessor(extract_path).with_locations()
    origin = project_location(extract.header.box().bottom_left)
    paths: dict[str, str] = defaultdict(str)
    for way in extract:
        if isinstance(way, osmium.osm.Way) and way.tags.get("area") != "yes":
            points = [
                project_location(node.location) for node in way.nodes if node.location.valid()
            ]
            for tag in way.tags:
                if layer := LAYERS_BY_TAG.get((tag.k, tag.v)):
                    paths[layer] += format_path(points, origin)
    return {
        "credit": "© OpenStreetMap contributors",
        "license": "ODbL 1.0",
        "zoom": ZOOM,
        "origin": {"x": origin[0], "y": origin[1]},
        "paths": paths,
    }


if __name__ == "__main__":
    json.dump(draw_map(sys.argv[1]), sys.stdout, ensure_ascii=False, indent=2)
