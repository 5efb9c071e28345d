from sqlalchemy import func, select

from tests.factories import (
    build_card,
    build_operation,
    build_round,
    build_score,
    finish_round,
    get_round,
    patch_round,
    post_message,
    put_scores,
    read_error,
    read_json,
)
from twodown.devices.models import Device
from twodown.models import Base


async def test_token_and_hardware_id_are_stored_hashed(client, resources):
    credentials = read_json(await client.post("/devices", json={"hardwareId": "hardware-1"}))

    async with resources.open_context() as context:
        stored_row = str((await context.session.execute(select(Device.__table__))).one())

    assert credentials["token"] not in stored_row
    assert "hardware-1" not in stored_row


async def test_device_id_is_not_a_token(client, host):
    headers = {"Authorization": f"Bearer {host.device_id}"}

    response = await client.post("/rounds", json=build_round(), headers=headers)

    assert read_error(response) == (401, "unauthorized")


async def test_same_hardware_id_grants_no_membership(create_phone):
    first_install, second_install = [await create_phone("hardware-1") for _ in range(2)]
    golf_round = read_json(await first_install.post("/rounds", json=build_round()))

    assert (await get_round(second_install, golf_round))["membership"] is None


async def test_deleted_device_loses_its_token(host):
    await host.delete("/devices/me")

    assert read_error(await host.delete("/devices/me")) == (401, "unauthorized")


async def test_deleting_a_host_leaves_only_the_retired_code(host, resources, golf_round):
    await put_scores(host, golf_round, *build_card(golf_round))
    await patch_round(host, golf_round, stakeCents=500)
    await post_message(host, golf_round)
    press = build_operation(parentKey="front", startHole=2)
    await host.post(f"/rounds/{golf_round['id']}/presses", json=press)
    await finish_round(host, golf_round)

    await host.delete("/devices/me")

    async with resources.open_context() as context:
        tables_with_rows = [
            table.name
            for table in Base.metadata.sorted_tables
            if await context.session.scalar(select(func.count()).select_from(table))
        ]
    assert tables_with_rows == ["codes"]


async def test_deleting_a_player_removes_their_messages(host, player, golf_round):
    await post_message(player, golf_round)

    await player.delete("/devices/me")

    assert read_json(await host.get(f"/rounds/{golf_round['code']}/chat"))["messages"] == []


async def test_deleting_a_player_keeps_their_scores_without_the_name(host, player, golf_round):
    await put_scores(player, golf_round, build_score(golf_round, gross=6))

    await player.delete("/devices/me")

    [score] = (await get_round(host, golf_round))["scores"]
    assert (score["gross"], score["enteredByName"]) == (6, None)
