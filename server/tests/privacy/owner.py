"""The account that the privacy tests protect, and the values with which they call each route.

A new route joins the tests through the OpenAPI document. It needs an edit here only if it
- stores a new kind of private data: create one such row in `create_owner`, holding a secret; or
- has a required field with a new name: add a value for that name to `create_samples`.
"""

from dataclasses import dataclass
from uuid import uuid4

from forkmark.notifications.models import Notification
from tests.factories import UserClient, format_time_ago
from tests.imports.helpers import Importer
from tests.lists.factories import create_list, get_share_token

# Text that nobody but the owner may receive. The owner's e-mail address is checked too.
SECRETS = {
    "note": "secret-note",
    "replaced note": "secret-replaced-note",
    "source note": "secret-source",
    "visit note": "secret-visit-note",
    "tag": "secret-tag",
    "private list": "secret-list",
    "imported note": "secret-imported-note",
    "import file name": "secret-file",
}

# Text that only the owner's friends may receive.
FRIENDS_ONLY = {
    "own place": "Friends-only Kitchen",
    "visit date": "2019-03-07",
    "friends list": "Friends-only list",
}


@dataclass
class Owner:
    client: UserClient
    place: object
    # The ids of the owner's rows, by the name of the parameter that addresses them.
    row_ids: dict[str, list[str]]
    own_place_id: str
    share_token: str

    @property
    def secrets(self):
        return SECRETS | {"e-mail address": self.client.email}


async def create_owner(factory, client):
    """Give the Pro user `client` one row of every kind, through the API where there is a route."""
    place = await factory.create_place()
    own_place = await factory.create_place(
        name=FRIENDS_ONLY["own place"], is_user_created=True, created_by=client.id
    )
    await client.save_place(own_place)
    await client.patch("/notification-settings", json={"review_enabled": True})
    await client.put("/push-device", json={"device_token": uuid4().hex * 2})
    await client.save_place(await factory.create_place(), status="visited")

    tag_id = (await client.create_tag(SECRETS["tag"])).json()["id"]
    await client.save_place(
        place, note=SECRETS["replaced note"], updated_at=format_time_ago(hours=2)
    )
    await client.save_place(
        place,
        note=SECRETS["note"],
        source_note=SECRETS["source note"],
        tag_ids=[tag_id],
        updated_at=format_time_ago(hours=1),
    )
    visit_response = await client.log_visit(
        place, rating=9, note=SECRETS["visit note"], visited_on=FRIENDS_ONLY["visit date"]
    )
    saved_place = visit_response.json()
    [replaced_text] = await client.list_items("/replaced-texts")

    list_ids = [
        await create_list(client, [place], name=SECRETS["private list"]),
        await create_list(client, [place], name=FRIENDS_ONLY["friends list"], visibility="friends"),
        await create_list(client, [place], visibility="link"),
    ]
    notification = Notification(user_id=client.id, type="nearby", place_id=place.id)
    await factory.insert_rows(notification)

    review = await Importer(factory, client).review_file(
        f"Name,Note\nSavoy,{SECRETS['imported note']}", SECRETS["import file name"]
    )

    row_ids = {
        "user_id": [client.id],
        "saved_place_id": [saved_place["id"]],
        "visit_id": [saved_place["visits"][0]["id"]],
        "tag_id": [tag_id],
        "replaced_text_id": [replaced_text["id"]],
        "list_id": list_ids,
        "import_id": [review["id"]],
        "notification_id": [str(notification.id)],
    }
    share_token = await get_share_token(client, list_ids[-1])
    return Owner(client, place, row_ids, str(own_place.id), share_token)


def create_samples(owner):
    """The values to try, by parameter or body field name. A route is called once for each value.

    An array named `x_ids` takes the values of `x_id`. Enums, booleans and numbers need no entry.
    """
    row_ids = owner.row_ids
    place_ids = [str(owner.place.id), owner.own_place_id]
    return {
        **row_ids,
        # A client-generated id: a new one, and then attempts to take over the owner's rows.
        "id": [
            str(uuid4()),
            *row_ids["visit_id"],
            *row_ids["tag_id"],
            row_ids["list_id"][0],
            owner.own_place_id,
        ],
        "place_id": place_ids,
        "rows": [[{"index": 0, "place_id": place_id}] for place_id in [None, *place_ids]],
        "predecessor_id": place_ids[::-1],
        "friend_id": row_ids["user_id"],
        "handle": [owner.client.handle],
        "token": [owner.share_token],
        "q": [owner.client.handle, "Friends-only", "secret"],
        "name": ["Changed"],
        "display_name": ["Changed"],
        "note": ["Changed"],
        "visited_on": ["2025-06-15"],
        "device_token": [uuid4().hex * 2],
        "review_enabled": [False],
        "receipt": ["not-a-receipt"],
        "lat": [owner.place.lat],
        "lng": [owner.place.lng],
        "radius_m": [1000],
        "south": [-90],
        "north": [90],
        "west": [-180],
        "east": [180],
    }
