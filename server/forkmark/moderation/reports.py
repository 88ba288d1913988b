from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, select

from forkmark.database import Session
from forkmark.errors import InvalidInputError, NotFoundError
from forkmark.lists.access import create_list_not_found_error, get_visible_list
from forkmark.lists.models import PlaceList
from forkmark.moderation.models import Report
from forkmark.moderation.schemas import ReportCreate
from forkmark.users.models import User


async def create_report(session: Session, reporter_id: UUID, body: ReportCreate) -> None:
    """A block in either direction does not prevent a report."""
    if body.user_id == reporter_id:
        raise InvalidInputError("own_account", "You can’t report yourself.")
    if await session.get(User, body.user_id) is None:
        raise NotFoundError("user_not_found", "We couldn’t find that person.")
    if body.list_id is not None:
        place_list = await get_visible_list(session, reporter_id, body.list_id)
        if place_list.owner_id != body.user_id:
            raise create_list_not_found_error()
    session.add(
        Report(
            reporter_id=reporter_id,
            reported_user_id=body.user_id,
            list_id=body.list_id,
            reason=body.reason,
            details=body.details,
        )
    )


async def list_reports(
    session: Session, limit: int
) -> Sequence[tuple[Report, User, User, PlaceList | None]]:
    """The newest reports, each with its reporter, the reported user and any reported list."""
    reporter, reported_user = aliased(User), aliased(User)
    result = await session.exec(
        select(Report, reporter, reported_user, PlaceList)
        .join(reporter, col(reporter.id) == Report.reporter_id)
        .join(reported_user, col(reported_user.id) == Report.reported_user_id)
        .outerjoin(PlaceList, col(PlaceList.id) == Report.list_id)
        .order_by(col(Report.created_at).desc())
        .limit(limit)
    )
    return result.all()
