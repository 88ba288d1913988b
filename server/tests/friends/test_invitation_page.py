async def test_page_links_to_the_app(client, user):
    response = await client.get(f"/u/{user.handle}")
    assert f'href="forkmark://u/{user.handle}"' in response.text


async def test_page_does_not_reveal_whether_the_handle_exists(factory, client):
    page_without_account = await client.get("/u/invited_later")
    await factory.create_user(handle="invited_later", display_name="Maya Okafor")
    assert (await client.get("/u/invited_later")).text == page_without_account.text


async def test_malformed_handle_gets_an_error_page_that_does_not_repeat_it(client):
    response = await client.get("/u/<script>")
    assert response.status_code == 404
    assert "<script>" not in response.text
    assert "This invitation looks incomplete" in response.text
