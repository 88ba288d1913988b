"""The read-only web page of a list whose visibility is `link`."""

from dataclasses import dataclass
from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlmodel import col, select

from forkmark.database import SessionDep
from forkmark.lists.links import find_list_by_token
from forkmark.lists.models import ListItem
from forkmark.pages.rendering import render_not_found_page, render_page
from forkmark.places.models import Category, Place
from forkmark.users.models import User

# An account has no display name until it has a handle.
UNNAMED_OWNER = "a Forkmark user"

router = APIRouter(include_in_schema=False)


@dataclass(frozen=True)
class PlaceRow:
    name: str
    details: str
    address: str
    directions_url: str | None


@router.get("/l/{token}")
async def show_shared_list(token: str, session: SessionDep) -> HTMLResponse:
    place_list = await find_list_by_token(session, token)
    if place_list is None:
        return render_not_found_page(
            "This list isn’t shared any more",
            "The link was turned off, or part of it is missing. Ask the sender for a new one.",
        )
    owner = await session.get_one(User, place_list.owner_id)
    query = select(Place).join(ListItem).where(ListItem.list_id == place_list.id)
    places = (await session.exec(query.order_by(col(ListItem.position)))).all()
    place_count = "1 place" if len(places) == 1 else f"{len(places):,} places"
    return render_page(
        "shared_list.html",
        title=place_list.name,
        summary=f"A list by {owner.display_name or UNNAMED_OWNER} · {place_count}",
        description=place_list.description,
        app_url=f"forkmark://l/{place_list.share_token}",
        places=[_create_place_row(place) for place in places],
    )


def _create_place_row(place: Place) -> PlaceRow:
    category = place.category.replace("_", " ").capitalize()
    details = [category if place.category != Category.OTHER else "", place.city]
    return PlaceRow(
        place.name, " · ".join(filter(None, details)), place.address, _build_directions_url(place)
    )


def _build_directions_url(place: Place) -> str | None:
    if place.lat is not None:
        destination = f"{place.lat},{place.lng}"
    elif place.address:
        destination = f"{place.address} {place.city}".strip()
    else:
        return None
    return "https://www.google.com/maps/dir/?" + urlencode({"api": 1, "destination": destination})
