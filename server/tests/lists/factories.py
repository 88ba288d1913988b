from uuid import uuid4


def create_rules(**rules):
    """Smart List rules that restrict only by `rules`."""
    return {
        "status": None,
        "tag_ids": [],
        "cities": [],
        "categories": [],
        "min_rating": None,
        "radius_m": None,
        **rules,
    }


async def post_list(user, **fields):
    body = {"id": str(uuid4()), "name": "Date night", "visibility": "private", **fields}
    return await user.post("/lists", json=body)


async def create_list(user, places=(), **fields):
    """Create a list of `places` and return its id."""
    list_id = (await post_list(user, **fields)).raise_for_status().json()["id"]
    for place in places:
        (await add_item(user, list_id, place)).raise_for_status()
    return list_id


async def add_item(user, list_id, place, **fields):
    return await user.post(f"/lists/{list_id}/items", json={"place_id": str(place.id), **fields})


async def move_item(user, list_id, place, predecessors):
    body = {"predecessor_ids": [str(predecessor.id) for predecessor in predecessors]}
    return await user.put(f"/lists/{list_id}/items/{place.id}/position", json=body)


async def invite_users(owner, list_id, *invitees):
    body = {"user_ids": [invitee.id for invitee in invitees]}
    return await owner.post(f"/lists/{list_id}/members", json=body)


async def add_collaborator(owner, list_id, friend):
    (await invite_users(owner, list_id, friend)).raise_for_status()
    (await friend.post(f"/lists/{list_id}/invitation/accept")).raise_for_status()


async def get_list(user, list_id):
    return (await user.get(f"/lists/{list_id}")).raise_for_status().json()


async def get_item_names(user, list_id):
    return [item["place"]["name"] for item in (await get_list(user, list_id))["items"]]


async def get_share_token(owner, list_id):
    return (await get_list(owner, list_id))["share_url"].rpartition("/")[2]


async def open_link(user, token):
    return await user.post("/list-links/open", json={"token": token})
