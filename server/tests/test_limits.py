"""Each stated limit at its real value: the last record that fits, and the one after it."""

import json
from uuid import uuid4

import pytest
from sqlmodel import text

from forkmark.imports.parsing.files import parse_file
from tests.friends.factories import answer_request, send_request
from tests.lists.factories import add_item, create_list, post_list

INSERT_LISTS = """
    INSERT INTO lists (id, owner_id, name, visibility, is_smart, revision, created_at, updated_at)
    SELECT gen_random_uuid(), CAST(:id AS uuid), n, 'private', false, 0, now(), now()
    FROM generate_series(1, :count) AS n
"""
INSERT_TAGS = """
    INSERT INTO tags (id, user_id, name, folded_name, color, created_at, updated_at)
    SELECT gen_random_uuid(), CAST(:id AS uuid), n, n, 'red', now(), now()
    FROM generate_series(1, :count) AS n
"""
INSERT_ITEMS = """
    WITH new_places AS (
        INSERT INTO places (id, provider_id, name, address, city, country_code, category,
            is_user_created)
        SELECT gen_random_uuid(), gen_random_uuid(), n, '', '', '', 'other', true
        FROM generate_series(1, :count) AS n RETURNING id
    )
    INSERT INTO list_items (list_id, place_id, is_smart, position, created_at)
    SELECT CAST(:id AS uuid), id, false, row_number() OVER (), now() FROM new_places
"""
INSERT_FRIENDS = """
    WITH new_users AS (
        INSERT INTO users (id, display_name, pro_source, saved_places_revision, created_at)
        SELECT gen_random_uuid(), n, 'none', 0, now() FROM generate_series(1, :count) AS n
        RETURNING id
    )
    INSERT INTO friendships (id, requester_id, addressee_id, status, created_at)
    SELECT gen_random_uuid(), CAST(:id AS uuid), id, 'accepted', now() FROM new_users
"""


async def generate_rows(factory, statement, parent_id, row_count):
    await factory.execute_statement(text(statement).bindparams(id=parent_id, count=row_count))


async def test_user_can_have_500_lists(factory, user):
    await generate_rows(factory, INSERT_LISTS, user.id, 499)

    accepted, refused = await post_list(user), await post_list(user)

    assert accepted.is_success
    assert "500 lists" in refused.json()["message"]


async def test_user_can_have_200_tags(factory, pro_user):
    await generate_rows(factory, INSERT_TAGS, pro_user.id, 199)

    accepted, refused = await pro_user.create_tag("Last"), await pro_user.create_tag("Extra")

    assert accepted.is_success
    assert "200 tags" in refused.json()["message"]


async def test_list_can_have_1000_items(factory, user, place):
    list_id = await create_list(user)
    await generate_rows(factory, INSERT_ITEMS, list_id, 999)

    accepted = await add_item(user, list_id, place)
    refused = await add_item(user, list_id, await factory.create_place())

    assert accepted.is_success
    assert "1,000 places" in refused.json()["message"]


async def test_user_can_have_2000_friends(factory, user, other_user):
    await generate_rows(factory, INSERT_FRIENDS, user.id, 1999)
    await send_request(user, other_user)

    accepted = await answer_request(other_user, user, "accept")
    refused = await send_request(user, await factory.create_user())

    assert accepted.is_success
    assert "2,000 friends" in refused.json()["message"]


@pytest.mark.parametrize("send_write", ["save_place", "log_visit"])
async def test_note_can_have_1000_characters(user, place, send_write):
    await user.save_place(place)

    accepted = await getattr(user, send_write)(place, note="🍜" * 1000)
    refused = await getattr(user, send_write)(place, note="x" * 900_000)

    assert accepted.is_success
    assert "1,000 characters" in refused.json()["message"]


@pytest.mark.parametrize("path", ["/places/search", "/places/cities", "/users/search"])
async def test_search_text_can_have_200_characters(user, path):
    accepted = await user.get(path, params={"q": "x" * 200})
    refused = await user.get(path, params={"q": "x" * 50_000})

    assert accepted.is_success
    assert "200 characters" in refused.json()["message"]


async def test_body_of_exactly_1_mb_is_accepted(user):
    body = json.dumps({"id": str(uuid4()), "name": "Padded", "visibility": "private"})
    headers = {"Content-Type": "application/json"}

    response = await user.post("/lists", content=body.ljust(1024 * 1024), headers=headers)

    assert response.is_success


def test_import_can_have_10000_rows():
    content = "Name\n" + "".join(f"Place {number}\n" for number in range(10_000))

    assert len(parse_file("places.csv", content.encode()).rows) == 10_000


async def test_streamed_body_of_exactly_1_mb_is_accepted(user):
    body = json.dumps({"id": str(uuid4()), "name": "Padded", "visibility": "private"})
    headers = {"Content-Type": "application/json"}

    async def generate_chunks():
        yield body.ljust(1024 * 1024).encode()

    response = await user.post("/lists", content=generate_chunks(), headers=headers)

    assert response.is_success
