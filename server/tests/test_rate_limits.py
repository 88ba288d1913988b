"""Each rate limit at its real value: the last request that passes, and the one after it."""

from uuid import uuid4

import pytest

REPORT = {"user_id": str(uuid4()), "reason": "spam"}


@pytest.mark.parametrize(
    ("method", "path", "options", "request_count", "window"),
    [
        ("POST", "/auth/code/request", {"json": {"email": "limit@example.com"}}, 5, "10 minutes"),
        ("POST", "/friends/requests", {"json": {"handle": "nobody"}}, 60, "60 minutes"),
        ("GET", "/users/search", {"params": {"q": "nobody"}}, 60, "a minute"),
        ("POST", "/reports", {"json": REPORT}, 10, "60 minutes"),
        ("POST", "/imports", {"files": {"file": ("places.csv", b"Name")}}, 60, "a minute"),
        ("GET", "/export", {"params": {"file": "tags.csv"}}, 60, "a minute"),
    ],
)
async def test_request_past_the_rate_is_refused_with_the_limit(
    pro_user, method, path, options, request_count, window
):
    *accepted, refused = [
        await pro_user.request(method, path, **options) for _ in range(request_count + 1)
    ]

    assert 429 not in [response.status_code for response in accepted]
    assert f"The limit is {request_count} in {window}." in refused.json()["message"]
