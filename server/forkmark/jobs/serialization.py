"""Jobs are stored as JSON. ARQ's default, pickle, would run code that it reads from Redis."""

import json
from typing import Any


def serialize_job(job: dict[str, Any]) -> bytes:
    return json.dumps(job, default=str).encode()


def deserialize_job(payload: bytes) -> dict[str, Any]:
    job: dict[str, Any] = json.loads(payload)
    return job
