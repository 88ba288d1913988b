from datetime import timedelta

import pytest
from sqlmodel import select, update

from forkmark.clock import get_current_time
from forkmark.imports import jobs
from forkmark.imports.limits import MAX_FILE_BYTES
from forkmark.imports.matching.service import RowMatcher
from forkmark.imports.models import Import, ImportFile, ImportRow
from forkmark.jobs.cleanup import delete_expired_rows
from tests.imports.helpers import create_archive, create_numbered_csv

CONTENT = "Name\nZyx"


@pytest.fixture
async def import_id(importer):
    return (await importer.upload_file(CONTENT)).json()["id"]


async def backdate_import(factory, import_id, days=2, **fields):
    updated_at = get_current_time() - timedelta(days=days)
    statement = update(Import).where(Import.id == import_id)
    await factory.execute_statement(statement.values(updated_at=updated_at, **fields))


async def list_queued_import_ids(factory):
    queued_jobs = await factory.resources.redis.queued_jobs()
    return [job.args[0] for job in queued_jobs if job.function == jobs.process_import.__name__]


async def count_rows(factory, table, import_id):
    result = await factory.execute_statement(select(table).where(table.import_id == import_id))
    return len(result.all())


async def test_upload_enqueues_its_job(factory, import_id):
    assert import_id in await list_queued_import_ids(factory)


async def test_sweep_enqueues_an_import_that_redis_lost(factory, importer, import_id):
    await factory.resources.redis.delete(factory.resources.redis.default_queue_name)
    await backdate_import(factory, import_id)

    await jobs.sweep_imports(importer.context)

    assert import_id in await list_queued_import_ids(factory)


async def test_import_that_keeps_stalling_fails(factory, importer, import_id):
    await backdate_import(factory, import_id, restart_count=jobs.MAX_RESTART_COUNT)

    await jobs.sweep_imports(importer.context)

    assert (await importer.get_review(import_id))["status"] == "failed"


async def test_interrupted_job_continues_from_its_last_batch(importer, monkeypatch):
    import_id = (await importer.upload_file(create_numbered_csv(jobs.BATCH_SIZE + 1))).json()["id"]

    async def stop_at_second_batch(_matcher, _session, rows):
        if rows[0].index >= jobs.BATCH_SIZE:
            raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(RowMatcher, "match_rows", stop_at_second_batch)
        with pytest.raises(ConnectionError):
            await jobs.process_import(importer.context, import_id)
    assert (await importer.get_review(import_id))["processed_row_count"] == jobs.BATCH_SIZE

    await jobs.process_import(importer.context, import_id)

    assert len((await importer.get_review(import_id))["items"]) == jobs.BATCH_SIZE + 1


@pytest.mark.parametrize("content", [CONTENT, "not a list of places"])
async def test_file_is_deleted_once_parsed(factory, importer, content):
    review = await importer.review_file(content)

    assert await count_rows(factory, ImportFile, review["id"]) == 0


async def test_unreadable_file_fails_with_its_cause(importer):
    review = await importer.review_file("Name,Visited\nZyx,01/02/2024")

    assert (review["status"], review["items"]) == ("failed", [])
    assert "“01/02/2024” is ambiguous" in review["message"]


async def test_failed_import_is_listed(importer, user):
    await importer.review_file("not a list of places")

    assert [item["status"] for item in await user.list_items("/imports")] == ["failed"]


async def test_unprocessed_import_cannot_be_confirmed(importer, import_id):
    assert (await importer.confirm_items({"id": import_id}, [])).status_code == 409


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(0.9, 1), (1.1, 0)])
async def test_finished_import_expires_after_a_day(factory, importer, age_days, expected_row_count):
    review = await importer.review_file(CONTENT)
    await importer.confirm_items(review)
    await backdate_import(factory, review["id"], age_days)

    await delete_expired_rows(importer.context)

    assert await count_rows(factory, ImportRow, review["id"]) == expected_row_count


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(29, 1), (31, 0)])
async def test_unconfirmed_import_expires_after_30_days(
    factory, importer, age_days, expected_row_count
):
    review = await importer.review_file(CONTENT)
    await backdate_import(factory, review["id"], age_days)

    await delete_expired_rows(importer.context)

    assert await count_rows(factory, ImportRow, review["id"]) == expected_row_count


async def test_confirming_some_rows_postpones_the_expiry(factory, importer, user):
    review = await importer.review_file(create_numbered_csv(2))
    await backdate_import(factory, review["id"], days=31)
    await importer.confirm_items(review, review["items"][:1])

    await delete_expired_rows(importer.context)

    assert len(await user.list_items("/imports")) == 1


async def test_notices_past_the_maximum_are_counted(importer):
    members = {f"{number}.csv": "Dear diary" for number in range(jobs.MAX_NOTICE_COUNT + 2)}

    review = await importer.review_file(create_archive(members | {"places.csv": CONTENT}))

    assert review["notices"][-1] == "And 2 more."


async def test_discarding_keeps_what_was_confirmed(importer, user):
    review = await importer.review_file(create_numbered_csv(2))
    await importer.confirm_items(review, review["items"][:1])

    await user.delete(f"/imports/{review['id']}")

    assert (await user.list_items("/imports"), len(await importer.get_saves_by_name())) == ([], 1)


async def test_file_and_rows_are_deleted_with_the_account(factory, importer, user, import_id):
    review = await importer.review_file(CONTENT)
    await importer.confirm_items(review)

    (await user.delete("/me", params={"handle": user.handle})).raise_for_status()

    assert await count_rows(factory, ImportFile, import_id) == 0
    assert await count_rows(factory, ImportRow, review["id"]) == 0


async def test_file_at_the_size_limit_is_accepted(importer):
    assert (await importer.upload_file(bytes(MAX_FILE_BYTES))).status_code == 202


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
async def test_file_over_the_size_limit_is_refused(importer, excess_bytes):
    response = await importer.upload_file(bytes(MAX_FILE_BYTES + excess_bytes))

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]


async def test_file_name_from_a_phone_is_decoded(importer):
    response = await importer.upload_file(CONTENT, "Cafe%CC%81s%20to%20try.csv")

    assert response.json()["file_name"] == "Cafés to try.csv"
