import json
from types import SimpleNamespace
from uuid import uuid4

import pytest

from forkmark.imports.parsing.files import parse_file
from tests.factories import format_time_ago
from tests.imports.helpers import Importer, create_long_text
from tests.lists.factories import create_list, create_rules


async def download_export(user, file_name="forkmark.json"):
    return (await user.get("/export", params={"file": file_name})).raise_for_status()


def normalize_export(document):
    """Replace the ids that differ between accounts: those of tags and of the user's own places."""
    tag_names = {tag.pop("id"): tag["name"] for tag in document["tags"]}
    rule_sets = filter(None, (place_list["smart_rules"] for place_list in document["lists"]))
    for tagged in [*document["saved_places"], *rule_sets]:
        tagged["tag_ids"] = sorted(tag_names[tag_id] for tag_id in tagged["tag_ids"])
    items = [item for place_list in document["lists"] for item in place_list["items"]]
    for entry in [*document["saved_places"], *items]:
        if entry["place"]["is_user_created"]:
            entry["place"] |= {"id": None, "provider_id": None}
    return document | {"exported_at": None}


@pytest.fixture
async def exporter(factory):
    user = await factory.create_user(pro_source="lifetime")
    rated, demoted, listed = [await factory.create_place() for _ in range(3)]
    own = SimpleNamespace(id=str(uuid4()))
    own_fields = {"name": "Vltava", "category": "park", "lat": 60.17143, "lng": 24.93966}
    tag_id = (await user.create_tag("Date night", color="pink")).json()["id"]
    responses = [
        await user.create_tag("Unused"),
        await user.post("/places", json={"id": own.id, **own_fields}),
        await user.save_place(own, source_note="Maya", updated_at=format_time_ago(days=9)),
        await user.save_place(rated, note=" =Two\r\nlines ", source_note="Two", tag_ids=[tag_id]),
        await user.log_visit(rated, rating=9, note="東京 👍🏼"),
        await user.log_visit(rated, rating=3, rating_scale="five", visited_on="2024-01-01"),
        await user.save_place(demoted),
        await user.log_visit(demoted),
        await user.log_visit(demoted),
        await user.patch(f"/saved-places/{demoted.id}", json={"status": "wishlist"}),
    ]
    for response in responses:
        response.raise_for_status()
    await create_list(user, [listed, rated, own], description="Best first", visibility="friends")
    await create_list(user, [demoted], visibility="link")
    await create_list(user, name="Empty")
    await create_list(user, name="Smart", smart_rules=create_rules(tag_ids=[tag_id]))
    return user


async def test_export_of_an_imported_export_has_the_same_data(exporter, pro_importer, pro_user):
    original = await download_export(exporter)

    await pro_importer.import_file(original.content, "forkmark.json")

    copy = await download_export(pro_user)
    assert normalize_export(copy.json()) == normalize_export(original.json())


async def test_importing_ones_own_export_changes_nothing(factory, exporter):
    importer = Importer(factory, exporter)
    account = await importer.read_account()

    await importer.import_file((await download_export(exporter)).content, "forkmark.json")

    assert await importer.read_account() == account


async def test_free_user_is_told_about_the_smart_list(exporter, importer):
    result = await importer.import_file((await download_export(exporter)).content, "forkmark.json")

    assert "The Smart List “Smart” needs Pro" in result["notices"][-1]


async def test_exported_csv_is_read_as_a_spreadsheet(exporter, pro_importer):
    export = await download_export(exporter, "saved_places.csv")

    review = await pro_importer.review_file(export.content)

    assert [
        visit["rating"] for item in review["items"] for visit in item["visits"] if visit["rating"]
    ] == [9]


async def test_exported_csv_does_not_turn_a_website_into_a_source_note(factory, pro_importer):
    user = pro_importer.user
    await user.save_place(await factory.create_place(website="https://example.com"))
    export = await download_export(user, "saved_places.csv")

    [row] = parse_file("saved_places.csv", export.content).rows

    assert (row.source_note, row.extra_text) == (None, None)


@pytest.mark.parametrize("file_name", ["forkmark.json", "saved_places.csv"])
async def test_imported_text_is_exported_and_imported_again(pro_importer, importer, file_name):
    text = create_long_text(4_000)
    await pro_importer.import_file(f"Name,Note\nZyx,{text}")
    export = await download_export(pro_importer.user, file_name)

    await importer.import_file(export.content, file_name)

    assert (await importer.read_texts("Zyx")).split() == text.split()


async def test_export_without_imported_texts_is_imported(exporter, pro_importer):
    document = (await download_export(exporter)).json()
    for saved_place in document["saved_places"]:
        del saved_place["imported_texts"]

    result = await pro_importer.import_file(json.dumps(document), "forkmark.json")

    assert result["saved_place_count"] == 3
