import sys

from structlog.testing import capture_logs

from forkmark.logs import format_exception


async def test_request_is_logged_by_its_route_template(user, place):
    with capture_logs() as events:
        await user.get(f"/places/{place.id}", params={"lat": "60.1234"})

    [event] = events
    del event["duration_ms"], event["log_level"]
    assert event == {
        "event": "request",
        "method": "GET",
        "route": "/places/{place_id}",
        "status": 200,
    }


def test_exception_is_logged_without_its_message():
    note = "a private note"
    try:
        raise ValueError(note)
    except ValueError:
        text = format_exception(sys.exc_info())

    assert text.startswith("ValueError")
    assert note not in text
