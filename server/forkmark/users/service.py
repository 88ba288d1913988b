from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update

from forkmark.database import Session
from forkmark.errors import ConflictError, ForbiddenError, UnauthorizedError
from forkmark.locks import select_locked_ids
from forkmark.sync.revisions import build_next_revision
from forkmark.users.models import Tier, User


async def get_or_create_user(session: Session, email: str) -> User:
    new_user = User(email=email)
    await session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await session.exec(select(User).where(User.email == email))).one()


async def lock_user(session: Session, user_id: UUID) -> User:
    """Lock and reload the signed-in user's row until the transaction ends."""
    # FOR NO KEY UPDATE, because FOR UPDATE would block other transactions' foreign-key checks.
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UnauthorizedError("invalid_access_token")
    return user


def require_pro(user: User, message: str) -> None:
    if user.tier != Tier.PRO:
        raise ForbiddenError("pro_required", message)


async def is_handle_available(session: Session, user: User, handle: str) -> bool:
    owner_id = (await session.exec(select(User.id).where(User.handle == handle))).first()
    return owner_id in (None, user.id)


async def set_handle(session: Session, user: User, handle: str) -> None:
    if user.display_name in ("", user.handle):
        user.display_name = handle
    user.handle = handle
    try:
        await session.flush()
    except IntegrityError:
        raise ConflictError("handle_taken", "That handle is taken.") from None


async def invalidate_saved_places_snapshots(session: Session, user_ids: Select[UUID]) -> None:
    """Change the ETag of these users' saved places, for example after a place was renamed."""
    locked_ids = select_locked_ids(col(User.id), user_ids)
    await session.exec(
        update(User)
        .where(col(User.id).in_(locked_ids))
        .values(saved_places_revision=build_next_revision(col(User.saved_places_revision)))
        .execution_options(synchronize_session=False)
    )
