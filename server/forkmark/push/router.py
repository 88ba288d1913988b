from fastapi import APIRouter

from forkmark.auth.dependencies import CurrentClaims
from forkmark.database import SessionDep
from forkmark.errors import UnavailableError
from forkmark.push import service
from forkmark.push.schemas import PushDeviceRequest
from forkmark.resources import ResourcesDep
from forkmark.sync.idempotency import WritingUser

router = APIRouter(tags=["push"])


@router.put("/push-device", status_code=204)
async def register_push_device(
    body: PushDeviceRequest,
    session: SessionDep,
    resources: ResourcesDep,
    claims: CurrentClaims,
    _user: WritingUser,
) -> None:
    """Signing out unregisters the device."""
    if resources.adapters.push is None:
        raise UnavailableError("push_not_configured", "Push notifications aren’t set up.")
    await service.register_device(session, claims.sign_in_session_id, body.device_token)
