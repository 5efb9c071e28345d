"""Schemathesis over openapi.json. FUZZ_EXAMPLE_COUNT and FUZZ_PHASES make the run longer."""

import asyncio
import os
import sys

import pytest

from tests.billing.factories import subscribe_device
from tests.duels.factories import Group, post_duel
from tests.factories import create_round, join_round, post_message, read_json
from twodown.export_openapi import OPENAPI_PATH

CONFIGURATION = """
seed = 1
headers = {{ Authorization = "{authorization}" }}
generation = {{ database = "none", allow-x00 = true, with-security-parameters = false }}

# Real ids take the generated requests past the lookups.
[parameters]
"path.roundId" = "{round_id}"
"path.code" = "{code}"
"path.memberId" = "{member_id}"
"path.messageId" = "{message_id}"
playerId = "{player_id}"
"body.roundId" = "{round_id}"
"body.playerId" = "{player_id}"
"body.scores[*].playerId" = "{player_id}"
"body.targetId" = "{message_id}"

[[operations]]
include-path-regex = "^/duels/"
parameters = {{ "path.code" = "{duel_code}", "path.duelId" = "{duel_id}" }}

# These would end the run for the other operations, so they act on another device.
[[operations]]
include-operation-id = ["deleteRound", "deleteDevice", "cancelDuel"]
headers = {{ Authorization = "{other_authorization}" }}
"""


@pytest.fixture
async def configuration_path(settings, host, create_phone, tmp_path):
    for name in type(settings).model_fields:
        if name.endswith("_rate_limit"):
            setattr(settings, name, "1000000/hour")
    await subscribe_device(host)
    golf_round = await create_round(host, 4)
    other_phone = await create_phone()
    member = (await join_round(await create_phone(), golf_round))["membership"]
    duel = read_json(await post_duel(Group(host, await create_round(host))))
    path = tmp_path / "schemathesis.toml"
    path.write_text(
        CONFIGURATION.format(
            authorization=host.headers["Authorization"],
            other_authorization=other_phone.headers["Authorization"],
            round_id=golf_round["id"],
            code=golf_round["code"],
            player_id=golf_round["players"][0]["id"],
            duel_code=duel["code"],
            duel_id=duel["id"],
            member_id=member["id"],
            message_id=read_json(await post_message(host, golf_round))["id"],
        )
    )
    return path


async def test_generated_requests_cause_no_server_error(server_url, configuration_path):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "--config-file", configuration_path),
        *("run", OPENAPI_PATH, "--url", server_url),
        *("--checks", "not_a_server_error,response_schema_conformance"),
        *("--phases", os.environ.get("FUZZ_PHASES", "fuzzing")),
        *("--max-examples", os.environ.get("FUZZ_EXAMPLE_COUNT", "10")),
        *("--suppress-health-check", "all", "--warnings", "off", "--request-timeout", "60"),
        cwd=configuration_path.parent,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()
    print(output.decode())

    assert process.returncode == 0
