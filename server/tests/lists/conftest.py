import pytest

from tests.lists.factories import add_collaborator, create_list


@pytest.fixture
async def list_id(user):
    """An empty private list of `user`."""
    return await create_list(user)


@pytest.fixture
async def collaborator(user, friend, list_id):
    await add_collaborator(user, list_id, friend)
    return friend
