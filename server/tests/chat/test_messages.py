import pytest

from tests.factories import (
    create_id,
    create_round,
    finish_round,
    get_round,
    join_round,
    post_message,
    read_error,
    read_json,
)


async def get_page(client, golf_round, **parameters):
    return read_json(await client.get(f"/rounds/{golf_round['code']}/chat", params=parameters))


async def remove_message(phone, golf_round, message):
    return await phone.delete(f"/rounds/{golf_round['id']}/chat/{message['id']}")


def get_mute_path(golf_round, member_id):
    return f"/rounds/{golf_round['id']}/members/{member_id}/mute"


@pytest.fixture
async def message(viewer, golf_round):
    return read_json(await post_message(viewer, golf_round))


async def test_anyone_with_the_code_reads_the_chat(client, golf_round, message):
    assert await get_page(client, golf_round) == {"messages": [message], "nextBefore": None}


async def test_author_is_identified_by_member_id(viewer, golf_round, message):
    assert message["authorId"] == (await get_round(viewer, golf_round))["membership"]["id"]


async def test_only_the_host_is_marked_as_the_host(host, viewer, golf_round):
    responses = [await post_message(each, golf_round, authorName="Ann") for each in (host, viewer)]

    assert [read_json(response)["isFromHost"] for response in responses] == [True, False]


@pytest.mark.parametrize("text", ["⛳" * 500, "🏌" * 500, "<b>Fore</b> & '\"", "two\nlines"])
async def test_text_is_stored_as_written(viewer, client, golf_round, text):
    await post_message(viewer, golf_round, text)

    assert (await get_page(client, golf_round))["messages"][0]["text"] == text


@pytest.mark.parametrize("text", ["", " \n ", "🏌" * 501, "nul\x00byte"], ids=len)
async def test_invalid_text_is_refused(viewer, golf_round, text):
    assert read_error(await post_message(viewer, golf_round, text)) == (422, "invalid_request")


async def test_repeat_posts_once(viewer, golf_round, message):
    assert read_json(await post_message(viewer, golf_round, id=message["id"])) == message


async def test_another_member_cannot_reuse_a_message_id(player, golf_round, message):
    response = await post_message(player, golf_round, id=message["id"])

    assert read_error(response) == (409, "id_conflict")


async def test_chat_stays_open_after_the_finish(host, viewer, golf_round):
    await finish_round(host, golf_round)

    assert (await post_message(viewer, golf_round)).status_code == 201


async def test_pages_run_from_newest_to_oldest(host, golf_round):
    for number in range(4):
        await post_message(host, golf_round, str(number))

    first_page = await get_page(host, golf_round, limit=2)
    last_page = await get_page(host, golf_round, limit=2, before=first_page["nextBefore"])

    texts = [message["text"] for message in first_page["messages"] + last_page["messages"]]
    assert (texts, last_page["nextBefore"]) == (["3", "2", "1", "0"], None)


async def test_host_removes_a_message(host, golf_round, message):
    await remove_message(host, golf_round, message)

    assert (await get_page(host, golf_round))["messages"] == []


async def test_author_removes_their_own_message(viewer, golf_round, message):
    assert (await remove_message(viewer, golf_round, message)).status_code == 204


async def test_host_of_another_round_cannot_remove_a_message(create_phone, message):
    other_host = await create_phone()

    response = await remove_message(other_host, await create_round(other_host), message)

    assert read_error(response) == (404, "message_not_found")


async def test_repeat_does_not_restore_a_removed_message(host, viewer, golf_round, message):
    await remove_message(host, golf_round, message)

    response = await post_message(viewer, golf_round, id=message["id"])

    assert read_json(response) == message | {"isRemoved": True, "text": ""}


async def test_muted_member_cannot_post(host, viewer, golf_round, message):
    await host.put(get_mute_path(golf_round, message["authorId"]))

    assert read_error(await post_message(viewer, golf_round)) == (403, "muted")


async def test_mute_shows_to_the_member_and_the_host(host, viewer, golf_round, message):
    await host.put(get_mute_path(golf_round, message["authorId"]))

    members = read_json(await host.get(f"/rounds/{golf_round['id']}/members"))["members"]
    assert [member["isMuted"] for member in members] == [False, True]
    assert (await get_round(viewer, golf_round))["membership"]["isMuted"]


async def test_unmuted_member_posts_again(host, viewer, golf_round, message):
    await host.put(get_mute_path(golf_round, message["authorId"]))

    await host.delete(get_mute_path(golf_round, message["authorId"]))

    assert (await post_message(viewer, golf_round)).status_code == 201


async def test_mute_survives_a_reinstall(host, create_phone, golf_round):
    first_install = await create_phone("hardware-1")
    membership = (await join_round(first_install, golf_round))["membership"]
    await host.put(get_mute_path(golf_round, membership["id"]))
    await first_install.delete("/devices/me")

    second_install = await create_phone("hardware-1")
    await join_round(second_install, golf_round)

    assert read_error(await post_message(second_install, golf_round)) == (403, "muted")


async def test_unknown_member_cannot_be_muted(host, golf_round):
    response = await host.put(get_mute_path(golf_round, create_id()))

    assert read_error(response) == (404, "member_not_found")
