async def test_unchanged_friends_answer_304(user):
    etag = (await user.get("/friends")).headers["ETag"]
    response = await user.get("/friends", headers={"If-None-Match": etag})
    assert response.status_code == 304
