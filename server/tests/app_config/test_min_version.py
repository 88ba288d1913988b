from tests.commands import run_command


async def test_command_sets_the_version_that_the_app_reads(settings, client):
    await run_command(settings, "config", "set-min-version", "1.10.0")

    assert (await client.get("/config")).json()["min_supported_version"] == "1.10.0"


async def test_command_refuses_a_malformed_version(settings):
    result = await run_command(settings, "config", "set-min-version", "latest")

    assert result.exit_code == 1
    assert "semantic version" in result.stderr
