import json

import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"note": "x" * 1001}, "Note can have at most 1,000 characters."),
        ({"note": "a\0b"}, "The text contains a character that can’t be saved."),
        ({"note": "\ud800"}, "The text contains a character that can’t be saved."),
        ({"status": "maybe"}, "Status must be 'wishlist' or 'visited'."),
        ({"place_id": "7"}, "Place id is not valid."),
    ],
    ids=["long note", "NUL", "lone surrogate", "unknown status", "malformed id"],
)
async def test_invalid_field_gets_a_clear_message(user, place, fields, expected_message):
    body = json.dumps({"place_id": str(place.id), "status": "wishlist", **fields})

    response = await user.post("/saved-places", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_input", "message": expected_message}


async def test_malformed_json_gets_a_clear_message(user):
    response = await user.post("/saved-places", content="{", headers=JSON_HEADERS)

    assert response.json()["message"] == "The request is not valid JSON."


async def test_body_over_the_limit_is_refused_with_the_limit(user, place):
    response = await user.save_place(place, note="x" * 2_000_000)

    assert response.status_code == 413
    assert response.json()["message"] == "That’s too large. The limit is 1 MB."


async def test_unknown_route_has_the_error_body(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


async def test_streamed_body_over_the_limit_is_refused(user):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 100_000

    response = await user.post("/saved-places", content=generate_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize("path", ["/places/search", "/places/nearby"])
async def test_coordinate_near_zero_does_not_underflow(user, place, path):
    response = await user.get(path, params={"q": place.name, "lat": 5e-324, "lng": 5e-324})

    assert response.status_code == 200
