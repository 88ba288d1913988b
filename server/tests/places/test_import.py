import pytest

from forkmark.places.dataset import importer
from forkmark.places.dataset.records import ClosedPlace, DatasetError
from tests.commands import run_command
from tests.places.dataset import HELSINKI, create_record, move_north, search_names

HEADER = "provider_id,name,lat,lng,address,city,country_code,category\n"


async def test_second_import_updates_a_place_and_keeps_its_id(dataset):
    await dataset.add_places(create_record("Old Name", provider_id="osm:n1"))
    [original] = await dataset.list_places()

    await dataset.add_places(create_record("New Name", provider_id="osm:n1"))

    [place] = await dataset.list_places()
    assert (place.id, place.name) == (original.id, "New Name")


async def test_identical_row_is_counted_as_unchanged(dataset):
    record = create_record("Savoy")
    await dataset.add_places(record)

    assert (await dataset.add_places(record)).unchanged_count == 1


async def test_update_changes_the_snapshot_of_a_user_who_saved_the_place(dataset, user):
    await dataset.add_places(create_record("Old Name", provider_id="osm:n1"))
    await user.save_place((await dataset.list_places())[0])
    etag = (await user.get("/saved-places")).headers["ETag"]

    await dataset.add_places(create_record("New Name", provider_id="osm:n1"))

    assert (await user.get("/saved-places", headers={"If-None-Match": etag})).status_code == 200


async def test_closed_place_leaves_search(dataset, user):
    await dataset.add_places(create_record("Savoy", provider_id="osm:n1"))

    await dataset.import_items([ClosedPlace("osm:n1")])

    assert await search_names(user, "savoy") == []


async def test_closed_place_stays_saved(dataset, user):
    await dataset.add_places(create_record("Savoy", provider_id="osm:n1"))
    await user.save_place((await dataset.list_places())[0])

    await dataset.import_items([ClosedPlace("osm:n1")])

    assert len(await user.list_items("/saved-places")) == 1


async def test_interrupted_import_keeps_saves_and_finished_batches(dataset, user, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 1)
    await dataset.add_places(create_record("Old Name", provider_id="osm:n1"))
    await user.save_place((await dataset.list_places())[0])

    def read_until_failure():
        yield create_record("New Name", provider_id="osm:n1")
        raise DatasetError

    with pytest.raises(DatasetError):
        await dataset.import_items(read_until_failure())

    assert (await user.list_items("/saved-places"))[0]["place"]["name"] == "New Name"


async def test_same_venue_from_another_source_completes_the_first(dataset):
    await dataset.add_places(
        create_record("Café Aalto", provider_id="osm:n1"),
        create_record("Cafe Aalto", move_north(10), provider_id="overture:a", phone="+358 9 1"),
    )

    [place] = await dataset.list_places()
    assert (place.provider_id, place.phone) == ("osm:n1", "+358 9 1")


async def test_merged_details_survive_an_import_of_the_first_source(dataset):
    first = create_record("Aalto", provider_id="osm:n1")
    await dataset.add_places(first, create_record("Aalto", provider_id="overture:a", phone="1"))

    await dataset.add_places(first)

    assert (await dataset.list_places())[0].phone == "1"


@pytest.mark.parametrize(
    "others",
    [
        [create_record("Aalto", provider_id="osm:n2")],
        [create_record("Aalto", move_north(40), provider_id="overture:a")],
        [create_record("Aalto", HELSINKI | {"lng": 24.95}, provider_id="overture:a")],
        [create_record("Aalto Bar", provider_id="overture:a")],
        [create_record("Aalto", provider_id="overture:a", category="museum")],
        [create_record("Aalto", provider_id=f"overture:{key}") for key in "ab"],
        [create_record("Aalto", provider_id=key) for key in ("osm:n2", "overture:a")],
    ],
    ids=["one source", "north", "east", "other name", "museum", "two claims", "two candidates"],
)
async def test_uncertain_duplicates_stay_apart(dataset, others):
    await dataset.add_places(create_record("Aalto", provider_id="osm:n1"), *others)

    assert len(await dataset.list_places()) == 1 + len(others)


async def test_command_without_a_file_loads_the_bundled_places(factory, user):
    await run_command(factory.resources.settings, "places", "import")

    assert "Karl Fazer Café" in await search_names(user, "fazer")


async def test_command_reports_bad_rows_and_imports_the_rest(factory, tmp_path):
    path = tmp_path / "places.csv"
    path.write_text(HEADER + "a:1,Savoy,60.1,24.9,,,,bar\na:2,Nowhere,north,24.9,,,,bar\n")

    result = await run_command(factory.resources.settings, "places", "import", path)

    assert "Rejected line 3: lat 'north'" in result.stderr
    assert result.stdout == "1 added, 0 updated, 0 unchanged, 0 merged, 0 closed, 1 rejected\n"


async def test_command_fails_on_a_file_without_places(factory, tmp_path):
    path = tmp_path / "places.csv"
    path.write_text(HEADER)

    assert (await run_command(factory.resources.settings, "places", "import", path)).exit_code == 1


async def test_converted_file_imports_like_its_source(factory, dataset, tmp_path):
    source, output = tmp_path / "places.csv", tmp_path / "converted.csv.gz"
    source.write_text(HEADER + "a:1,Savoy,60.1,24.9,,,,coffee_shop\n")

    await run_command(factory.resources.settings, "places", "convert", source, "--output", output)
    await run_command(factory.resources.settings, "places", "import", output)

    assert [(place.name, place.category) for place in await dataset.list_places()] == [
        ("Savoy", "cafe")
    ]
