import pytest

from tests.factories import (
    build_operation,
    build_score,
    finish_round,
    patch_round,
    put_scores,
    read_error,
    read_json,
)

PRESS = {"parentKey": "front", "startHole": 3}


@pytest.fixture
def open_press(host, golf_round):
    return lambda **fields: host.post(
        f"/rounds/{golf_round['id']}/presses", json=build_operation(**PRESS | fields)
    )


@pytest.fixture
def cancel_press(host, golf_round):
    return lambda: host.post(
        f"/rounds/{golf_round['id']}/presses/cancel", json=build_operation(**PRESS)
    )


async def test_same_press_opens_once(open_press):
    await open_press()

    assert read_json(await open_press()) == {"revision": 2, "manualPresses": [PRESS]}


async def test_cancel_removes_the_press(open_press, cancel_press):
    await open_press()

    assert read_json(await cancel_press()) == {"revision": 3, "manualPresses": []}


async def test_delayed_repeat_does_not_reopen_a_cancelled_press(open_press, cancel_press):
    operation = build_operation()
    await open_press(**operation)
    await cancel_press()

    assert read_json(await open_press(**operation))["manualPresses"] == []


async def test_press_cannot_be_cancelled_once_its_start_hole_has_a_score(
    host, golf_round, open_press, cancel_press
):
    await open_press()
    await put_scores(host, golf_round, build_score(golf_round, hole=3))

    assert read_error(await cancel_press()) == (409, "press_started")


async def test_cleared_cell_does_not_prevent_a_cancel(host, golf_round, open_press, cancel_press):
    await open_press()
    await put_scores(host, golf_round, build_score(golf_round, hole=3, gross=None))

    assert read_json(await cancel_press())["manualPresses"] == []


@pytest.mark.parametrize(
    ("parent_key", "start_hole"), [("middle", 3), ("front", 10), ("back/12", 9), ("front/", 3)]
)
async def test_press_outside_a_known_segment_is_refused(open_press, parent_key, start_hole):
    response = await open_press(parentKey=parent_key, startHole=start_hole)

    assert read_error(response) == (422, "invalid_request")


async def test_round_takes_fifty_presses(open_press):
    responses = [
        await open_press(parentKey=f"total/{index // 18 + 1}", startHole=index % 18 + 1)
        for index in range(51)
    ]

    assert len(read_json(responses[49])["manualPresses"]) == 50
    assert read_error(responses[50]) == (409, "press_limit_reached")


async def test_press_locks_the_starting_hole(host, golf_round, open_press):
    await open_press()

    response = await patch_round(host, golf_round, startingHole=10)

    assert read_error(response) == (409, "starting_hole_locked")


async def test_finished_round_takes_no_press(host, golf_round, open_press):
    await finish_round(host, golf_round)

    assert read_error(await open_press()) == (409, "round_finished")
