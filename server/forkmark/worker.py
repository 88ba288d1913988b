"""Release entry point of the worker: `arq forkmark.worker.WorkerSettings`."""

from forkmark.adapters import create_release_adapters
from forkmark.config import Settings
from forkmark.jobs.registry import create_worker_settings

settings = Settings()
WorkerSettings = create_worker_settings(settings, create_release_adapters(settings))
