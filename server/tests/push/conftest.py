from dataclasses import replace
from uuid import uuid4

import pytest
from sqlmodel import update

from forkmark.clock import get_current_time
from forkmark.push.apns import ApnsClient
from forkmark.push.jobs import send_due_pushes
from forkmark.push.models import PushDelivery
from tests.push.apns_server import ApnsServer


@pytest.fixture
def apns():
    return ApnsServer()


@pytest.fixture
async def run_worker(apns, factory, resources):
    """`await run_worker()` sends what is due, and with `skip_delay` what waits for a retry too."""
    async with apns.serve() as url:
        private_key = apns.developer_key.as_pem(private=True).decode()
        client = ApnsClient("app.forkmark", "TEAM123456", "KEY1234567", private_key, url)
        context = {
            "resources": replace(resources, adapters=replace(resources.adapters, push=client))
        }

        async def run_worker(skip_delay=False):
            if skip_delay:
                statement = update(PushDelivery).values(next_attempt_at=get_current_time())
                await factory.execute_statement(statement)
            await send_due_pushes(context)

        yield run_worker


@pytest.fixture
async def token(user):
    """The token of `user`'s registered device."""
    token = uuid4().hex * 2
    (await user.put("/push-device", json={"device_token": token})).raise_for_status()
    return token
