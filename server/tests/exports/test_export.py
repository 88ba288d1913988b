import csv
import io
import json

import pytest

from forkmark.exports.schemas import ExportDocument, ExportFileName
from tests.friends.factories import create_friend
from tests.lists.factories import (
    add_collaborator,
    create_list,
    create_rules,
    get_share_token,
    move_item,
)


async def download_file(user, file_name):
    return (await user.get("/export", params={"file": file_name})).raise_for_status().content


async def read_csv(user, file_name):
    text = (await download_file(user, file_name)).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


async def read_document(user):
    return ExportDocument.model_validate_json(await download_file(user, "forkmark.json"))


def select_fields(row, *names):
    return [row[name] for name in names]


async def test_free_user_cannot_export(user):
    assert (await user.get("/export")).json()["code"] == "pro_required"


async def test_export_needs_a_sign_in(client):
    assert (await client.get("/export")).status_code == 401


@pytest.mark.parametrize("file_name", list(ExportFileName))
async def test_file_holds_nothing_of_another_user(factory, pro_user, place, file_name):
    friend = await create_friend(factory, pro_user, pro_source="lifetime")
    await pro_user.save_place(place)
    tag_id = (await friend.create_tag("secret")).json()["id"]
    await friend.save_place(place, note="secret", tag_ids=[tag_id])
    await friend.log_visit(place, note="secret")
    await create_list(friend, [place], name="secret", visibility="friends")

    assert b"secret" not in await download_file(pro_user, file_name)


async def test_share_token_is_not_exported(pro_user):
    token = await get_share_token(pro_user, await create_list(pro_user, visibility="link"))

    assert token.encode() not in await download_file(pro_user, "forkmark.json")


async def test_empty_account_exports_a_valid_document(pro_user):
    document = await read_document(pro_user)

    assert (document.format_version, document.saved_places, document.lists) == (1, [], [])


async def test_document_holds_a_save_with_its_visits_and_tags(pro_user, place):
    tag_id = (await pro_user.create_tag("Brunch")).json()["id"]
    await pro_user.save_place(place, note="=1+1", source_note="Jon", tag_ids=[tag_id])
    await pro_user.log_visit(place, visited_on="2025-01-02", rating=4, rating_scale="five")
    await pro_user.log_visit(place, visited_on="2025-03-04", rating=9)

    document = await read_document(pro_user)

    (saved_place,) = document.saved_places
    assert (saved_place.place.id, saved_place.note) == (place.id, "=1+1")
    assert saved_place.tag_ids == [document.tags[0].id]
    assert [(visit.rating, visit.rating_scale) for visit in saved_place.visits] == [
        (9, "ten"),
        (4, "five"),
    ]


async def test_document_marks_a_place_that_the_user_created(factory, pro_user):
    place = await factory.create_place(
        is_user_created=True, created_by=pro_user.id, lat=None, lng=None
    )
    await pro_user.save_place(place)

    exported = (await read_document(pro_user)).saved_places[0].place

    assert (exported.is_user_created, exported.lat, exported.lng) == (True, None, None)


async def test_document_keeps_a_lists_order(factory, pro_user):
    first, second = [await factory.create_place(name=name) for name in "AB"]
    await move_item(pro_user, await create_list(pro_user, [first, second]), first, [second])

    (exported,) = (await read_document(pro_user)).lists

    assert [item.place.name for item in exported.items] == ["B", "A"]


async def test_smart_lists_rules_are_in_both_files(pro_user):
    rules = create_rules(status="visited", cities=[{"name": "東京", "country_code": "JP"}])
    await create_list(pro_user, smart_rules=rules)

    assert (await read_document(pro_user)).lists[0].smart_rules.model_dump() == rules
    assert json.loads((await read_csv(pro_user, "lists.csv"))[0]["smart_rules"]) == rules


async def test_list_of_a_collaboration_is_exported_as_not_owned(factory, pro_user):
    owner = await create_friend(factory, pro_user)
    await add_collaborator(owner, await create_list(owner), pro_user)

    assert [item.is_owned for item in (await read_document(pro_user)).lists] == [False]


async def test_files_that_span_several_batches_are_complete(monkeypatch, factory, pro_user):
    monkeypatch.setattr("forkmark.exports.json_file.BATCH_SIZE", 2)
    monkeypatch.setattr("forkmark.exports.csv_files.BATCH_SIZE", 2)
    for _ in range(5):
        await pro_user.save_place(await factory.create_place())

    assert len((await read_document(pro_user)).saved_places) == 5
    assert len(await read_csv(pro_user, "saved_places.csv")) == 5


async def test_csv_starts_with_a_byte_order_mark(pro_user):
    assert (await download_file(pro_user, "tags.csv")).startswith(b"\xef\xbb\xbf")


async def test_csv_keeps_accents_commas_quotes_and_line_breaks(factory, pro_user):
    note = 'Café, "東京";\nsecond line'
    await pro_user.save_place(await factory.create_place(), note=note)

    assert (await read_csv(pro_user, "saved_places.csv"))[0]["note"] == note


@pytest.mark.parametrize("note", ["=SUM(A1)", "+1 for pie", "-5 °C", "@jon", " =1"])
async def test_csv_cell_that_looks_like_a_formula_stays_text(pro_user, place, note):
    await pro_user.save_place(place, note=note)

    assert (await read_csv(pro_user, "saved_places.csv"))[0]["note"] == f"'{note}"


async def test_csv_formula_after_a_separator_stays_text(pro_user, place):
    await pro_user.save_place(place, note="\t=1;=2\n- 3")

    note = (await read_csv(pro_user, "saved_places.csv"))[0]["note"]
    assert note == "'\t\u2060=1;\u2060=2\n\u2060- 3"


async def test_negative_coordinates_stay_numbers(factory, pro_user):
    await pro_user.save_place(await factory.create_place(lat=-34.9, lng=-56.2))

    assert b",-34.9,-56.2," in await download_file(pro_user, "saved_places.csv")


async def test_saved_place_row_has_its_rating_tags_and_dates(pro_user, place):
    tag_ids = [(await pro_user.create_tag(name)).json()["id"] for name in ["Terrace", "brunch"]]
    await pro_user.save_place(place, tag_ids=tag_ids, updated_at="2025-01-02T12:00:00+02:00")
    await pro_user.log_visit(place, visited_on="2025-03-04", rating=9)

    (row,) = await read_csv(pro_user, "saved_places.csv")

    assert select_fields(row, "status", "rating", "out_of") == ["visited", "9", "10"]
    assert row["tags"] == "brunch, Terrace"
    assert [row["last_visited_on"], row["saved_at_utc"]] == ["2025-03-04", "2025-01-02 10:00:00"]


async def test_visit_rows_are_in_date_order(pro_user, place):
    await pro_user.save_place(place)
    await pro_user.log_visit(place, visited_on="2025-03-04")
    await pro_user.log_visit(place, visited_on="2025-01-02", rating=4, rating_scale="five")

    rows = await read_csv(pro_user, "visits.csv")

    assert [select_fields(row, "visited_on", "rating", "out_of", "latitude") for row in rows] == [
        ["2025-01-02", "4", "5", "60.17"],
        ["2025-03-04", "", "", "60.17"],
    ]


async def test_tag_row_counts_its_places(pro_user, place):
    await pro_user.save_place(place, tag_ids=[(await pro_user.create_tag()).json()["id"]])

    (row,) = await read_csv(pro_user, "tags.csv")

    assert select_fields(row, "name", "color", "place_count") == ["Brunch", "green", "1"]


async def test_list_has_a_row_per_item_and_an_empty_list_has_one(factory, pro_user):
    places = [await factory.create_place(name=name) for name in "AB"]
    await create_list(pro_user, places, name="Full")
    await create_list(pro_user, name="Empty")

    rows = await read_csv(pro_user, "lists.csv")

    assert [select_fields(row, "list", "position", "name") for row in rows] == [
        ["Full", "1", "A"],
        ["Full", "2", "B"],
        ["Empty", "", ""],
    ]
