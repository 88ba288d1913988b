from typing import Annotated

from fastapi import APIRouter, Query

from forkmark.account_deletion import service
from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=204)
async def delete_account(
    session: SessionDep,
    user: CurrentUser,
    handle: Annotated[str, Query(description="The user's handle, as confirmation.")] = "",
) -> None:
    await service.delete_account(session, user, handle)
