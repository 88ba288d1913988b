"""The page that an invitation link shows where the app is not installed."""

import re

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from forkmark.pages.rendering import render_not_found_page, render_page
from forkmark.users.models import HANDLE_PATTERN

router = APIRouter(tags=["friends"])


@router.get("/u/{handle}", response_class=HTMLResponse)
async def show_invitation_page(handle: str) -> HTMLResponse:
    """Repeats the handle without looking it up, so it tells a visitor nothing about any account."""
    if not re.fullmatch(HANDLE_PATTERN, handle):
        return render_not_found_page(
            "This invitation looks incomplete", "Ask your friend to send their link again."
        )
    return render_page(
        "invitation.html",
        title=f"Join @{handle} on Forkmark",
        summary="See where your friends want to eat, and how they rated it.",
        handle=handle,
    )
