"""Release entry point of the worker: `arq forkmark.worker.WorkerSettings`."""

from forkmark.adapters import create_release_adapters
from forkmark.config import load_settings
from forkmark.jobs.registry import create_worker_settings

settings = load_settings()
WorkerSettings = create_worker_settings(settings, create_release_adapters(settings))
