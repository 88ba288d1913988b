"""Every job that the worker runs."""

from dataclasses import replace
from typing import Any

from arq import cron, func
from arq.connections import RedisSettings
from arq.cron import CronJob
from arq.typing import WorkerCoroutine
from redis import ConnectionError as RedisConnectionError
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

from forkmark.adapters import Adapters
from forkmark.apple_sign_in.jobs import revoke_apple_tokens
from forkmark.config import Settings
from forkmark.entitlements.jobs import recheck_due_entitlements
from forkmark.imports.jobs import process_import, sweep_imports
from forkmark.jobs.cleanup import delete_expired_rows
from forkmark.jobs.context import JobContext
from forkmark.jobs.serialization import deserialize_job, serialize_job
from forkmark.logs import configure_logging
from forkmark.push.jobs import send_due_pushes
from forkmark.push.service import SEND_JOB_NAME
from forkmark.reminders.jobs import sweep_review_reminders
from forkmark.resources import create_resources


async def _start_logging(_ctx: JobContext) -> None:
    """The `arq` command configures its own logging after it imports these settings."""
    configure_logging()


async def _close_resources(ctx: JobContext) -> None:
    await ctx["resources"].close()


def _create_redis_settings(settings: Settings) -> RedisSettings:
    """Retry every second without limit: ARQ exits on the first error of its polling loop."""
    return replace(
        RedisSettings.from_dsn(str(settings.redis_url)),
        retry=Retry(ConstantBackoff(1), retries=-1),
        # A refused connection raises OSError.
        retry_on_error=[RedisConnectionError, OSError],
        retry_on_timeout=True,
    )


def create_worker_settings(settings: Settings, adapters: Adapters) -> dict[str, Any]:
    resources = create_resources(settings, adapters)

    def create_cron_job(job: WorkerCoroutine, minute: int | None = None) -> CronJob:
        # ARQ derives a run's id from this name, and enqueues an id once in the whole database.
        return cron(job, name=f"{settings.redis_key_prefix}:{job.__qualname__}", minute=minute)

    return {
        "functions": [
            process_import,
            func(send_due_pushes, name=SEND_JOB_NAME),
        ],
        "cron_jobs": [
            create_cron_job(delete_expired_rows, minute=0),
            create_cron_job(revoke_apple_tokens),
            create_cron_job(recheck_due_entitlements),
            create_cron_job(sweep_imports),
            create_cron_job(send_due_pushes),
            create_cron_job(sweep_review_reminders),
        ],
        "ctx": {"resources": resources},
        "on_startup": _start_logging,
        "on_shutdown": _close_resources,
        "redis_settings": _create_redis_settings(settings),
        "queue_name": resources.redis.default_queue_name,
        "job_serializer": serialize_job,
        "job_deserializer": deserialize_job,
        "keep_result": 0,
    }
