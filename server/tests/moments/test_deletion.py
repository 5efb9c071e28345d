from tests.factories import read_error, read_json
from tests.moments.factories import list_moments, upload_moment
from tests.servers import open_socket, receive_event


async def test_author_deletes_a_moment_with_its_files(
    player, golf_round, publish_moment, list_stored_files
):
    moment = await publish_moment(player)

    await player.delete(f"/moments/{moment['id']}")

    assert await list_moments(player, golf_round) == []
    assert list_stored_files() == []


async def test_host_deletes_a_players_moment(host, player, golf_round, publish_moment):
    moment = await publish_moment(player)

    await host.delete(f"/moments/{moment['id']}")

    assert await list_moments(host, golf_round) == []


async def test_player_cannot_delete_another_members_moment(host, player, publish_moment):
    moment = await publish_moment(host)

    assert read_error(await player.delete(f"/moments/{moment['id']}")) == (403, "host_only")


async def test_deletion_is_idempotent(host, publish_moment):
    moment = await publish_moment(host)
    await host.delete(f"/moments/{moment['id']}")

    assert (await host.delete(f"/moments/{moment['id']}")).status_code == 204


async def test_deletion_sends_an_event(host, golf_round, publish_moment, server_url):
    moment = await publish_moment(host)
    async with open_socket(server_url, f"/rounds/{golf_round['code']}/socket") as socket:
        await host.delete(f"/moments/{moment['id']}")

        event = await receive_event(socket, "moment")

    assert (event["momentId"], event["moment"]) == (moment["id"], None)


async def test_deleted_video_is_not_served(host, publish_moment):
    moment = await publish_moment(host)

    await host.delete(f"/moments/{moment['id']}")

    assert read_error(await host.get(moment["videoUrl"])) == (404, "moment_not_found")


async def test_repeated_upload_does_not_restore_a_deleted_moment(
    host, golf_round, clip, publish_moment, list_stored_files
):
    moment = await publish_moment(host)
    await host.delete(f"/moments/{moment['id']}")

    repeat = read_json(await upload_moment(host, golf_round, clip, id=moment["id"]))

    assert repeat["status"] == "deleted"
    assert list_stored_files() == []


async def test_moment_deleted_before_conversion_is_never_published(
    host, golf_round, clip, run_tasks
):
    upload = read_json(await upload_moment(host, golf_round, clip))
    await host.delete(f"/moments/{upload['id']}")

    await run_tasks()

    assert await list_moments(host, golf_round) == []


async def test_deleting_a_round_deletes_published_and_pending_files(
    host, golf_round, clip, publish_moment, list_stored_files
):
    await publish_moment(host)
    await upload_moment(host, golf_round, clip)

    await host.delete(f"/rounds/{golf_round['id']}")

    assert list_stored_files() == []


async def test_deleting_a_device_deletes_only_its_moments(
    host, player, golf_round, publish_moment, list_stored_files
):
    host_moment = await publish_moment(host)
    await publish_moment(player)

    await player.delete("/devices/me")

    assert await list_moments(host, golf_round) == [host_moment]
    assert list_stored_files().count("video.mp4") == 1
