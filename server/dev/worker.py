"""Dev entry point of the worker: `arq dev.worker.WorkerSettings`."""

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from forkmark.jobs.registry import create_worker_settings

WorkerSettings = create_worker_settings(DevSettings(), create_dev_adapters())
