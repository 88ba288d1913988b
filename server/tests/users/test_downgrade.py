from uuid import uuid4

import pytest


@pytest.fixture
async def visit_path(factory, pro_user, place):
    """A visit that `pro_user` rated 9 before their subscription lapsed."""
    visit_id = str(uuid4())
    await pro_user.save_place(place)
    await pro_user.log_visit(place, id=visit_id, rating=9)
    await factory.update_user(pro_user, pro_source="none")
    return f"/visits/{visit_id}"


async def test_rating_again_uses_stars(pro_user, visit_path):
    saved_place = (await pro_user.patch(visit_path, json={"rating": 4})).json()

    assert (saved_place["current_rating"], saved_place["rating_scale"]) == (4, "five")


async def test_user_over_the_limit_keeps_every_save_and_adds_none(factory, pro_user, place):
    for _ in range(51):
        await pro_user.save_place(await factory.create_place())
    await factory.update_user(pro_user, pro_source="none")

    response = await pro_user.save_place(place)

    assert response.json()["code"] == "save_limit_reached"
    assert len(await pro_user.list_items("/saved-places")) == 51
