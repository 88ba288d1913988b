import pytest

from tests.factories import format_time_ago

PATH = "/notification-settings"


async def test_new_user_has_pushes_on_and_reminders_off(user):
    [settings] = await user.list_items(PATH)

    enabled_fields = {name for name, value in settings.items() if value is True}
    assert enabled_fields == {"friend_requests_enabled", "list_invitations_enabled"}


async def test_patch_changes_only_its_fields(pro_user):
    await pro_user.patch(PATH, json={"nearby_radius_m": 1000})
    [before] = await pro_user.list_items(PATH)

    await pro_user.patch(PATH, json={"review_delay_days": 7})

    assert before["nearby_radius_m"] == 1000
    assert await pro_user.list_items(PATH) == [before | {"review_delay_days": 7}]


@pytest.mark.parametrize(
    "patch",
    [
        {"nearby_enabled": True},
        {"nearby_radius_m": 500},
        {"review_enabled": True},
        {"review_delay_days": 3},
    ],
)
async def test_reminder_setting_needs_pro(user, patch):
    assert (await user.patch(PATH, json=patch)).json()["code"] == "pro_required"


@pytest.mark.parametrize("field", ["friend_requests_enabled", "nearby_enabled"])
async def test_free_user_can_disable(user, field):
    assert (await user.patch(PATH, json={field: False})).json()[field] is False


@pytest.mark.parametrize(
    "patch",
    [
        {"nearby_radius_m": 99},
        {"nearby_radius_m": 1001},
        {"review_delay_days": 0},
        {"review_delay_days": 8},
        {"review_enabled": None},
    ],
)
async def test_value_out_of_range_is_refused(pro_user, patch):
    assert (await pro_user.patch(PATH, json=patch)).status_code == 422


async def test_older_patch_loses(user):
    await user.patch(PATH, json={"friend_requests_enabled": False})

    older_patch = {"friend_requests_enabled": True, "updated_at": format_time_ago(hours=1)}

    assert (await user.patch(PATH, json=older_patch)).json()["code"] == "stale_write"


async def test_etag_matches_until_a_change(user):
    headers = {"If-None-Match": (await user.get(PATH)).headers["ETag"]}
    assert (await user.get(PATH, headers=headers)).status_code == 304

    await user.patch(PATH, json={"list_invitations_enabled": False})

    assert (await user.get(PATH, headers=headers)).status_code == 200
