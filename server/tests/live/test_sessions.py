import asyncio

import pytest

from tests.billing.factories import subscribe_device
from tests.factories import (
    create_id,
    create_round,
    finish_round,
    get_round,
    join_round,
    read_error,
    read_json,
)
from tests.live.factories import create_subscribed_round, post_session, start_stream
from tests.servers import open_socket, receive_event


async def test_round_has_no_session_until_the_host_goes_live(host):
    assert (await create_round(host))["live"] is None


async def test_started_session_is_in_the_public_snapshot(stream, client):
    assert (await get_round(client, stream.round))["live"] == {
        **stream.session,
        "state": "connecting",
    }


async def test_start_is_announced(host, server_url):
    golf_round = await create_subscribed_round(host)

    async with open_socket(server_url, f"/rounds/{golf_round['code']}/socket") as connection:
        await post_session(host, golf_round)

        assert (await receive_event(connection, "state"))["reason"] == "live"


async def test_repeated_start_returns_the_same_session(stream):
    response = await post_session(stream.host, stream.round, stream.session["id"])

    assert read_json(response) == stream.session


async def test_new_session_has_a_playlist_of_its_own(stream):
    session = read_json(await post_session(stream.host, stream.round))

    assert session["playlistUrl"] != stream.session["playlistUrl"]


async def test_host_on_a_trial_can_go_live(host):
    await subscribe_device(host, state="trial")

    assert (await post_session(host, await create_round(host))).status_code == 201


@pytest.mark.parametrize("has_expired_subscription", [False, True])
async def test_host_without_an_entitlement_is_refused(host, has_expired_subscription):
    if has_expired_subscription:
        await subscribe_device(host, state="expired")

    response = await post_session(host, await create_round(host))

    assert read_error(response) == (402, "subscription_required")


async def test_subscribed_player_cannot_go_live(host, create_phone):
    golf_round = await create_round(host)
    player = await create_phone()
    await subscribe_device(player)
    await join_round(player, golf_round, player_index=1)

    assert read_error(await post_session(player, golf_round)) == (403, "host_only")


async def test_finished_round_cannot_go_live(host):
    golf_round = await create_subscribed_round(host)
    await finish_round(host, golf_round)

    assert read_error(await post_session(host, golf_round)) == (409, "round_finished")


async def test_device_streams_one_round_at_a_time(stream):
    response = await post_session(stream.host, await create_round(stream.host))

    assert read_error(response) == (409, "already_live")


async def test_stream_beyond_the_cap_is_refused(stream, settings, create_phone):
    settings.max_live_streams = 1
    other_host = await create_phone()

    response = await post_session(other_host, await create_subscribed_round(other_host))

    assert read_error(response) == (409, "live_capacity_reached")


async def test_concurrent_starts_do_not_exceed_the_cap(settings, create_phone):
    settings.max_live_streams = 2
    hosts = [await create_phone() for _ in range(6)]
    rounds = [await create_subscribed_round(host) for host in hosts]

    responses = await asyncio.gather(*map(post_session, hosts, rounds))

    assert sum(response.is_success for response in responses) == 2


async def test_host_can_restart_at_the_cap(stream, settings):
    settings.max_live_streams = 1

    assert (await post_session(stream.host, stream.round)).status_code == 201


async def test_timed_out_stream_frees_its_slot(stream, settings, create_phone, clock):
    settings.max_live_streams = 1
    clock.shift(120)

    other_stream = await start_stream(await create_phone())

    assert await other_stream.get_state() == "connecting"


async def test_stop_ends_the_session(stream):
    await stream.host.delete(stream.path)

    assert await stream.get_state() == "ended"


async def test_repeated_stop_does_not_raise_the_revision(stream):
    await stream.host.delete(stream.path)
    revision = (await get_round(stream.host, stream.round))["revision"]

    await stream.host.delete(stream.path)

    assert (await get_round(stream.host, stream.round))["revision"] == revision


async def test_stop_of_another_session_leaves_the_current_one(stream):
    await stream.host.delete(f"/rounds/{stream.round['id']}/live/{create_id()}")

    assert await stream.get_state() == "connecting"


async def test_viewer_cannot_stop_the_session(stream, create_phone):
    viewer = await create_phone()
    await join_round(viewer, stream.round)

    assert read_error(await viewer.delete(stream.path)) == (403, "host_only")
