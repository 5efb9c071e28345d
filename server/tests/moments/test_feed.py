from dataclasses import replace

import pytest

from tests.factories import create_id, read_error, read_json


@pytest.fixture
def sent_mails():
    return []


@pytest.fixture
def integrations(integrations, sent_mails):
    async def send_mail(settings, mail):
        sent_mails.append(mail)

    return replace(integrations, send_mail=send_mail)


async def test_pages_run_from_newest_to_oldest(client, host, golf_round, publish_moment):
    for hole in (1, 2, 3):
        await publish_moment(host, hole=hole)
    path = f"/rounds/{golf_round['code']}/moments"

    first = read_json(await client.get(path, params={"limit": 2}))
    second = read_json(await client.get(path, params={"limit": 2, "before": first["nextBefore"]}))

    assert [moment["hole"] for moment in first["moments"] + second["moments"]] == [3, 2, 1]
    assert second["nextBefore"] is None


async def test_unknown_code_is_not_found(client):
    assert read_error(await client.get("/rounds/AAAAAA/moments")) == (404, "round_not_found")


async def test_video_serves_a_byte_range_without_a_token(client, host, publish_moment):
    moment = await publish_moment(host)

    response = await client.get(moment["videoUrl"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["Content-Type"] == "video/mp4"


async def test_thumbnail_is_a_jpeg(client, host, publish_moment):
    response = await client.get((await publish_moment(host))["thumbUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.content.startswith(b"\xff\xd8")


async def test_media_address_does_not_follow_from_the_id(client, host, publish_moment):
    moment = await publish_moment(host)

    response = await client.get(f"/media/moments/{moment['id'].replace('-', '')}/video.mp4")

    assert read_error(response) == (404, "moment_not_found")


async def test_report_mails_the_video_address(
    client, host, golf_round, publish_moment, run_tasks, sent_mails
):
    moment = await publish_moment(host)
    report = {"id": create_id(), "targetType": "moment", "targetId": moment["id"]}

    await client.post(f"/rounds/{golf_round['code']}/reports", json=report)
    await run_tasks()

    assert [moment["videoUrl"] in mail.body for mail in sent_mails] == [True]
