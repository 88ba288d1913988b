from typing import Annotated

from fastapi import Depends

from forkmark.auth.dependencies import CurrentUser
from forkmark.errors import ForbiddenError
from forkmark.users.models import User


async def require_handle(user: CurrentUser) -> User:
    if user.handle is None:
        raise ForbiddenError("handle_required", "Pick a handle first.")
    return user


# The signed-in user of a route that shows them to other users, or other users to them.
SocialUser = Annotated[User, Depends(require_handle)]
