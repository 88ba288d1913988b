import json
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

import pytest

from forkmark.saved_places.schemas import EASTERNMOST_TIME_ZONE

# The app's tests read the same file, because the rule exists on both sides.
CURRENT_RATING_CASES = json.loads(Path(__file__).with_name("current_rating_cases.json").read_text())


@pytest.fixture(autouse=True)
async def save_place_for_users(user, pro_user, place):
    await user.save_place(place)
    await pro_user.save_place(place)


async def create_visit_path(user, place, **fields):
    visit_id = str(uuid4())
    (await user.log_visit(place, id=visit_id, **fields)).raise_for_status()
    return f"/visits/{visit_id}"


@pytest.mark.parametrize("case", CURRENT_RATING_CASES, ids=lambda case: case["name"])
async def test_current_rating_follows_the_shared_cases(pro_user, place, case):
    for visit in case["visits"]:
        await pro_user.log_visit(place, **visit, updated_at=visit["created_at"])

    [saved_place] = await pro_user.list_items("/saved-places")

    assert {name: saved_place[name] for name in case["expected"]} == case["expected"]


async def test_logging_a_visit_moves_the_place_to_visited(user, place):
    assert (await user.log_visit(place, rating=4)).json()["status"] == "visited"


async def test_visits_are_listed_newest_first(user, place):
    await user.log_visit(place, visited_on="2025-03-01")
    await user.log_visit(place, visited_on="2025-05-01")

    response = await user.log_visit(place, visited_on="2025-04-01")

    dates = [visit["visited_on"] for visit in response.json()["visits"]]
    assert dates == ["2025-05-01", "2025-04-01", "2025-03-01"]


async def test_repeated_visit_id_logs_one_visit(user, place):
    visit_id = str(uuid4())
    await user.log_visit(place, id=visit_id)

    assert len((await user.log_visit(place, id=visit_id)).json()["visits"]) == 1


async def test_another_users_visit_id_is_refused(user, pro_user, place):
    visit_id = str(uuid4())
    await pro_user.log_visit(place, id=visit_id)

    assert (await user.log_visit(place, id=visit_id)).status_code == 409


async def test_free_user_cannot_use_the_ten_point_scale(user, place):
    response = await user.log_visit(place, rating=4, rating_scale="ten")

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


@pytest.mark.parametrize("rating", [0, 6, 4.5, "4", True])
async def test_star_rating_must_be_an_integer_from_1_to_5(user, place, rating):
    assert (await user.log_visit(place, rating=rating, rating_scale="five")).status_code == 422


async def test_today_in_the_easternmost_zone_is_accepted(user, place):
    today = datetime.now(EASTERNMOST_TIME_ZONE).date()

    assert (await user.log_visit(place, visited_on=str(today))).status_code == 201


async def test_future_date_is_refused(user, place):
    future_date = datetime.now(EASTERNMOST_TIME_ZONE).date() + timedelta(days=2)

    response = await user.log_visit(place, visited_on=str(future_date))

    assert response.json()["message"] == "A visit can’t be in the future."


async def test_editing_a_rating_updates_the_current_rating(user, place):
    path = await create_visit_path(user, place, rating=2)

    assert (await user.patch(path, json={"rating": 5})).json()["current_rating"] == 5


async def test_editing_a_note_after_a_downgrade_keeps_the_rating(factory, pro_user, place):
    path = await create_visit_path(pro_user, place, rating=9, rating_scale="ten")
    await factory.update_user(pro_user, pro_source="none")

    saved_place = (await pro_user.patch(path, json={"note": "Edited"})).json()

    assert (saved_place["current_rating"], saved_place["rating_scale"]) == (9, "ten")


async def test_deleting_a_visit_restores_the_previous_rating(user, place):
    await user.log_visit(place, visited_on="2025-01-01", rating=3)
    path = await create_visit_path(user, place, visited_on="2025-02-01", rating=5)

    assert (await user.delete(path)).json()["current_rating"] == 3


async def test_deleting_the_last_visit_leaves_the_place_visited_and_unrated(user, place):
    path = await create_visit_path(user, place, rating=5)

    saved_place = (await user.delete(path)).json()

    assert (saved_place["status"], saved_place["current_rating"]) == ("visited", None)


async def test_another_users_visit_cannot_be_edited(user, pro_user, place):
    path = await create_visit_path(pro_user, place)

    assert (await user.patch(path, json={"note": "Mine now"})).status_code == 404
