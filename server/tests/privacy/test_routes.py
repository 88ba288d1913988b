"""Calls every route as every kind of viewer, with the owner's ids in each parameter."""

from dataclasses import dataclass
from itertools import product

import pytest

from tests.privacy.owner import FRIENDS_ONLY, create_owner, create_samples
from tests.privacy.routes import ROUTES, call_route
from tests.privacy.rows import read_owner_rows
from tests.privacy.viewers import VIEWER_KINDS, create_viewer


@dataclass
class Outcome:
    viewer_kind: str
    text: str
    changed_rows: set


def find_values(text, values):
    return [label for label, value in values.items() if value in text]


@pytest.fixture(scope="module")
async def owner(factory):
    return await create_owner(factory, await factory.create_user(pro_source="lifetime"))


@pytest.fixture(
    scope="module",
    params=list(product(ROUTES, VIEWER_KINDS)),
    ids=lambda param: f"{param[0]} as {param[1]}",
)
async def outcome(request, factory, resources, owner):
    """What one viewer's calls of one route returned and changed. The tests below share it."""
    route, viewer_kind = request.param
    viewer = await create_viewer(factory, owner.client, viewer_kind)
    rows_before = await read_owner_rows(resources, owner, viewer)
    responses = await call_route(viewer, route, create_samples(owner))
    rows_after = await read_owner_rows(resources, owner, viewer)
    text = "".join(f"{response.headers}{response.text}" for response in responses)
    return Outcome(viewer_kind, text, rows_before ^ rows_after)


def test_response_holds_only_what_the_viewer_may_see(owner, outcome):
    hidden_values = owner.secrets | ({} if outcome.viewer_kind == "friend" else FRIENDS_ONLY)
    assert find_values(outcome.text, hidden_values) == []


def test_request_changes_none_of_the_owners_rows(outcome):
    assert outcome.changed_rows == set(), (
        "If such a row rightly belongs to both users, add its table to RELATIONSHIP_TABLES in "
        "tests/privacy/rows.py."
    )


async def test_owner_receives_every_value_that_the_tests_look_for(owner):
    text = ""
    for route in ROUTES:
        if route.method == "GET":
            responses = await call_route(owner.client, route, create_samples(owner))
            text += "".join(response.text for response in responses)
    values = owner.secrets | FRIENDS_ONLY
    assert find_values(text, values) == list(values)


async def test_row_comparison_notices_a_change(factory, resources, user):
    owner = await create_owner(factory, await factory.create_user(pro_source="lifetime"))
    rows_before = await read_owner_rows(resources, owner, user)
    await owner.client.patch(f"/visits/{owner.row_ids['visit_id'][0]}", json={"note": "Changed"})
    changed_rows = rows_before ^ await read_owner_rows(resources, owner, user)
    assert "visits" in {table_name for table_name, _ in changed_rows}


async def test_share_page_holds_nothing_private(client, owner):
    """The page is not in the OpenAPI document, and its viewer is anonymous."""
    page = (await client.get(f"/l/{owner.share_token}")).raise_for_status()
    assert find_values(page.text, owner.secrets | FRIENDS_ONLY) == []
