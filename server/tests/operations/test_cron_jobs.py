from dev.adapters import create_dev_adapters
from forkmark.jobs.registry import create_worker_settings


def get_cron_job_names(settings, prefix):
    settings = settings.model_copy(update={"redis_key_prefix": prefix})
    worker_settings = create_worker_settings(settings, create_dev_adapters())
    return {job.name for job in worker_settings["cron_jobs"]}


def test_deployments_on_one_redis_do_not_suppress_each_others_cron_jobs(settings):
    assert get_cron_job_names(settings, "first").isdisjoint(get_cron_job_names(settings, "second"))
