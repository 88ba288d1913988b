import pytest

from tests.lists.factories import (
    add_collaborator,
    add_item,
    create_list,
    get_list,
    get_share_token,
    open_link,
)


@pytest.fixture
async def list_id(user):
    return await create_list(user, name="Lisbon weekend", visibility="link")


@pytest.fixture
async def share_url(user, list_id):
    return (await get_list(user, list_id))["share_url"]


async def set_visibility(user, list_id, visibility):
    return await user.patch(f"/lists/{list_id}", json={"visibility": visibility})


async def test_the_page_needs_no_account_and_has_a_preview_title(client, share_url):
    page = await client.get(share_url)

    assert '<meta property="og:title" content="Lisbon weekend">' in page.text


async def test_the_page_has_directions_to_each_place(client, user, list_id, share_url, place):
    await add_item(user, list_id, place)

    assert "destination=60.17%2C24.94" in (await client.get(share_url)).text


async def test_a_place_without_a_position_or_address_has_no_directions(
    factory, client, user, list_id, share_url
):
    await add_item(user, list_id, await factory.create_place(lat=None, lng=None))

    assert "Directions" not in (await client.get(share_url)).text


async def test_markup_in_names_stays_text(factory, client):
    markup = '"><script>alert(1)</script>'
    owner = await factory.create_user(display_name=markup)
    place = await factory.create_place(name=markup, address=markup, lat=None, lng=None)
    list_id = await create_list(owner, [place], name=markup, description=markup, visibility="link")

    page = await client.get((await get_list(owner, list_id))["share_url"])

    assert "<script" not in page.text
    assert "&lt;script&gt;alert(1)" in page.text


async def test_the_page_shows_no_note_address_or_collaborator(
    client, user, friend, list_id, share_url, place
):
    await user.save_place(place, note="secret note", source_note="secret source")
    await user.log_visit(place, note="secret visit")
    await add_collaborator(user, list_id, friend)
    await add_item(friend, list_id, place)

    page = (await client.get(share_url)).text

    assert place.name in page
    assert [text for text in ("secret", user.email, friend.handle) if text in page] == []


async def test_the_page_is_not_cached_and_sends_no_referrer(client, share_url):
    headers = (await client.get(share_url)).headers

    assert (headers["cache-control"], headers["referrer-policy"]) == ("no-store", "no-referrer")


async def test_a_rename_keeps_the_link(client, user, list_id, share_url):
    await user.patch(f"/lists/{list_id}", json={"name": "Porto", "visibility": "link"})

    assert "Porto" in (await client.get(share_url)).text


@pytest.mark.parametrize("visibility", ["private", "friends"])
async def test_a_revoked_link_gets_the_404_page(client, user, list_id, share_url, visibility):
    await set_visibility(user, list_id, visibility)

    page = await client.get(share_url)

    assert page.status_code == 404
    assert "isn’t shared any more" in page.text


async def test_sharing_again_does_not_restore_the_old_link(client, user, list_id, share_url):
    await set_visibility(user, list_id, "private")
    await set_visibility(user, list_id, "link")

    assert (await client.get(share_url)).status_code == 404


@pytest.mark.parametrize("token", ["short", "%00", "a" * 24])
async def test_an_unknown_token_gets_the_404_page(client, token):
    assert (await client.get(f"/l/{token}")).status_code == 404


async def test_the_link_uses_the_configured_public_url(factory):
    async with factory.start_variant(public_url="https://forkmark.example") as variant:
        owner = await variant.create_user()
        shared = await get_list(owner, await create_list(owner, visibility="link"))

    assert shared["share_url"].startswith("https://forkmark.example/l/")


async def test_opening_the_link_in_the_app_grants_reading(user, other_user, list_id):
    await open_link(other_user, await get_share_token(user, list_id))

    assert (await get_list(other_user, list_id))["role"] == "viewer"


async def test_revoking_the_link_ends_that_access_permanently(user, other_user, list_id):
    await open_link(other_user, await get_share_token(user, list_id))

    await set_visibility(user, list_id, "friends")
    await set_visibility(user, list_id, "link")

    assert (await other_user.get(f"/lists/{list_id}")).status_code == 404


async def test_the_page_describes_an_owner_without_a_name(factory, client):
    owner = await factory.create_user(handle=None)
    place_list = await get_list(owner, await create_list(owner, visibility="link"))

    assert "A list by a Forkmark user" in (await client.get(place_list["share_url"])).text
