"""Sends generated requests to every route. Set SCHEMATHESIS_EXAMPLES for a longer run."""

import asyncio
import os
import subprocess
import sys

CHECKS = (
    "not_a_server_error,"
    "status_code_conformance,content_type_conformance,response_schema_conformance"
)


async def test_no_request_gets_a_500_or_an_undocumented_response(server_url, pro_user, tmp_path):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli"),
        *("run", f"{server_url}/openapi.json", "--checks", CHECKS, "--phases", "fuzzing"),
        *("--header", f"Authorization: {pro_user.headers['Authorization']}"),
        *("--max-examples", os.environ.get("SCHEMATHESIS_EXAMPLES", "5")),
        *("--seed", "1", "--mode", "all", "--suppress-health-check", "all"),
        cwd=tmp_path,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
    )

    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
