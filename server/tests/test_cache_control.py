async def test_response_without_a_policy_is_not_cacheable(client):
    response = await client.get("/config")

    assert response.headers["Cache-Control"] == "no-store"
