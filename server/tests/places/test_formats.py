import gzip

import duckdb
import osmium
import pytest
from osmium.osm.mutable import Node, Relation, Way

from forkmark.places.dataset.files import read_dataset
from forkmark.places.dataset.records import ClosedPlace, DatasetError

CSV_TEXT = (
    "provider_id,name,lat,lng,address,city,country_code,category\n"
    "a:1,Kämp,60.168,24.947,,Helsinki,FI,coffee_shop\n"
)
SQUARE = [
    Node(id=index, location=location)
    for index, location in enumerate([(24, 60), (24.2, 60), (24.2, 60.2), (24, 60.2)], start=1)
]
OUTLINE = [1, 2, 3, 4, 1]


@pytest.fixture
def read_bytes(tmp_path):
    def read(content, file_name="places.csv"):
        (tmp_path / file_name).write_bytes(content)
        return list(read_dataset(tmp_path / file_name))

    return read


@pytest.fixture
def read_osm(tmp_path):
    def read(*elements):
        with osmium.SimpleWriter(tmp_path / "extract.osm.pbf") as writer:
            for element in elements:
                writer.add(element)
        return list(read_dataset(tmp_path / "extract.osm.pbf"))

    return read


@pytest.fixture
def read_overture(tmp_path):
    def read(hierarchy, status="open"):
        query = """
            SELECT 'abc' AS id, {'primary': 'Momotoko'} AS names,
                {xmin: 24.9, xmax: 24.9, ymin: 60.1, ymax: 60.1} AS bbox,
                [{freeform: 'Yliopistonkatu 5', locality: 'Helsinki', country: 'FI'}] AS addresses,
                ['https://example.com'] AS websites, ['+35891'] AS phones,
                {hierarchy: $hierarchy} AS taxonomy, $status::VARCHAR AS operating_status
        """
        path = tmp_path / "places.parquet"
        duckdb.sql(query, params={"hierarchy": hierarchy, "status": status}).write_parquet(
            str(path)
        )
        return list(read_dataset(path))

    return read


def create_node(**tags):
    return Node(id=7, location=(24.9, 60.1), tags={"name": "Savoy", **tags})


@pytest.mark.parametrize(
    "text",
    [
        "\ufeff" + CSV_TEXT.replace("\n", "\r\n"),
        CSV_TEXT.replace(",", ";").replace(".", ","),
        CSV_TEXT.replace(",", "\t"),
        CSV_TEXT.replace(",", ", "),
        CSV_TEXT.replace("provider_id,name", "Provider ID,NAME"),
        "\n" + CSV_TEXT + "\n,,,,,,,\n",
    ],
    ids=["Windows", "semicolons", "tabs", "padding", "header case", "blank rows"],
)
def test_csv_dialects_give_the_same_records(read_bytes, text):
    assert read_bytes(text.encode()) == read_bytes(CSV_TEXT.encode())


def test_compressed_csv_is_read(read_bytes):
    [record] = read_bytes(gzip.compress(CSV_TEXT.encode()), "places.csv.gz")

    assert (record.name, record.position, record.category) == ("Kämp", (60.168, 24.947), "cafe")


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("a:2,,60,24,,,,bar", "name ''"),
        ("a:2,A\0B,60,24,,,,bar", "name 'A\\x00B'"),
        ("a:2,Savoy,91,24,,,,bar", "lat '91'"),
        ("a:2,Savoy,60,inf,,,,bar", "lng 'inf'"),
        ("a:2,Savoy,0,0,,,,bar", "lat and lng are both 0"),
        ("user:2,Savoy,60,24,,,,bar", "provider_id 'user:2'"),
        ("a:2,Savoy, The,60,24,,,,bar", "has 9 values, expected 8"),
    ],
)
def test_bad_csv_row_is_rejected_with_its_line_and_reason(read_bytes, row, expected_reason):
    _, rejected = read_bytes((CSV_TEXT + row).encode())

    assert (rejected.location, rejected.reason[: len(expected_reason)]) == (
        "line 3",
        expected_reason,
    )


@pytest.mark.parametrize(
    ("content", "file_name", "expected_message"),
    [
        (b"name,lat,lng\n", "places.csv", "provider_id, address"),
        (CSV_TEXT.encode("latin-1"), "places.csv", "UTF-8"),
        (CSV_TEXT.replace("Kämp", '"Kämp').encode(), "places.csv", "after line 1"),
        (gzip.compress(CSV_TEXT.encode())[:-20], "places.csv.gz", "Compressed file ended"),
        (b"text", "places.osm.pbf", "OpenStreetMap"),
        (b"text", "places.parquet", "Overture"),
        (b"text", "places.xlsx", "must end in"),
    ],
    ids=["columns", "encoding", "open quote", "truncated", "OSM", "Parquet", "unknown format"],
)
def test_unreadable_file_is_refused(read_bytes, content, file_name, expected_message):
    with pytest.raises(DatasetError, match=expected_message):
        read_bytes(content, file_name)


@pytest.mark.parametrize(
    ("tags", "expected_category"),
    [
        ({"amenity": "restaurant"}, "restaurant"),
        ({"amenity": "restaurant", "cuisine": "regional;Sushi"}, "sushi"),
        ({"amenity": "fast_food", "cuisine": "tex-mex"}, "mexican"),
        ({"amenity": "restaurant", "diet:vegan": "only"}, "vegetarian"),
        ({"amenity": "pub", "cuisine": "pizza"}, "pub"),
        ({"shop": "pastry"}, "bakery"),
    ],
)
def test_osm_tags_give_the_category(read_osm, tags, expected_category):
    assert read_osm(create_node(**tags))[0].category == expected_category


@pytest.mark.parametrize(
    ("website", "expected_website"),
    [
        ("https://example.com/menu", "https://example.com/menu"),
        ("www.example.com;www.example.org", "http://www.example.com"),
        ("javascript:alert(1)", ""),
    ],
)
def test_website_is_a_web_address_or_dropped(read_osm, website, expected_website):
    assert read_osm(create_node(amenity="bar", website=website))[0].website == expected_website


@pytest.mark.parametrize("tags", [{"amenity": "bank"}, {"amenity": "bar", "name": None}])
def test_osm_element_that_is_no_named_place_is_ignored(read_osm, tags):
    present_tags = {key: value for key, value in ({"name": "A"} | tags).items() if value}

    assert read_osm(Node(id=1, location=(24, 60), tags=present_tags)) == []


@pytest.mark.parametrize("tags", [{"disused:amenity": "pub"}, {"amenity": "pub", "disused": "yes"}])
def test_disused_osm_place_is_closed(read_osm, tags):
    assert read_osm(create_node(**tags)) == [ClosedPlace("osm:n7")]


def test_osm_way_is_placed_at_its_center(read_osm):
    [record] = read_osm(*SQUARE, Way(id=5, nodes=OUTLINE, tags={"name": "A", "leisure": "park"}))

    assert (record.provider_id, record.position) == ("osm:w5", (60.1, 24.1))


def test_osm_multipolygon_is_placed_at_its_center(read_osm):
    tags = {"type": "multipolygon", "name": "A", "leisure": "park"}
    relation = Relation(id=9, members=[("w", 5, "outer")], tags=tags)

    [record] = read_osm(*SQUARE, Way(id=5, nodes=OUTLINE), relation)

    assert (record.provider_id, record.position) == ("osm:r9", (60.1, 24.1))


def test_overture_row_keeps_its_details(read_overture):
    [record] = read_overture(["food_and_drink", "restaurant", "ramen_restaurant"])

    assert record.model_dump() == {
        "provider_id": "overture:abc",
        "name": "Momotoko",
        "lat": 60.1,
        "lng": 24.9,
        "address": "Yliopistonkatu 5",
        "city": "Helsinki",
        "country_code": "FI",
        "category": "ramen",
        "website": "https://example.com",
        "phone": "+35891",
    }


def test_unknown_overture_category_falls_back_to_its_parent(read_overture):
    [record] = read_overture(["food_and_drink", "asian_restaurant", "uzbek_restaurant"], None)

    assert record.category == "asian"


def test_overture_row_of_another_branch_is_ignored(read_overture):
    assert read_overture(["health_care", "dentist"]) == []


def test_permanently_closed_overture_row_is_closed(read_overture):
    assert read_overture(["food_and_drink"], "permanently_closed") == [ClosedPlace("overture:abc")]
