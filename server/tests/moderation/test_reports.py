from uuid import uuid4

from tests.commands import run_command


async def report_user(reporter, user_id, **fields):
    return await reporter.post("/reports", json={"user_id": user_id, "reason": "spam", **fields})


async def test_operator_sees_the_report(settings, user, other_user):
    await report_user(user, other_user.id, details="Sends adverts")
    output = (await run_command(settings, "reports", "list", "--limit", 1)).output
    for expected in ["spam", f"@{other_user.handle}", f"@{user.handle}", "Sends adverts"]:
        assert expected in output


async def test_report_details_cannot_control_the_terminal(settings, user, other_user):
    await report_user(user, other_user.id, details="\x1b[2J\rhidden")
    output = (await run_command(settings, "reports", "list", "--limit", 1)).output
    assert r"'\x1b[2J\rhidden'" in output


async def test_blocked_user_can_be_reported(user, other_user):
    await user.put(f"/blocks/{other_user.id}")
    assert (await report_user(user, other_user.id)).status_code == 204


async def test_report_of_an_unknown_user_is_not_found(user):
    assert (await report_user(user, str(uuid4()))).status_code == 404
