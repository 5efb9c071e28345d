import asyncio

import httpx
import pytest
from starlette.requests import HTTPConnection

from tests.factories import (
    build_round,
    build_score,
    create_round,
    get_round,
    join_round,
    post_message,
    put_scores,
    read_error,
    report_new_message,
)
from tests.processes import ApiProgram
from tests.servers import wait_until
from twodown.rate_limits import get_client_address
from twodown.settings import Settings

JSON_HEADERS = {"Content-Type": "application/json"}


REQUESTS_BY_LIMIT = {
    "registration": lambda phone, _: phone.post("/devices", json={}),
    "round_creation": lambda phone, _: phone.post("/rounds", json=build_round()),
    "failed_lookup": lambda phone, _: phone.get("/rounds/ZZZZZZ"),
    "join": lambda phone, golf_round: phone.post(
        f"/rounds/{golf_round['code']}/join", json={"displayName": "Ann"}
    ),
    "chat": post_message,
    "report": report_new_message,
}


@pytest.mark.parametrize("limit_name", REQUESTS_BY_LIMIT)
async def test_rate_limit_refuses_with_a_retry_delay(settings, host, golf_round, limit_name):
    setattr(settings, f"{limit_name}_rate_limit", "2/hour")

    responses = [await REQUESTS_BY_LIMIT[limit_name](host, golf_round) for _ in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]
    assert read_error(responses[2]) == (429, "rate_limited")
    assert 0 < int(responses[2].headers["Retry-After"]) <= 3600


async def test_default_limits_admit_a_clubhouse_behind_one_address(settings, create_phone):
    for name in ("registration_rate_limit", "failed_lookup_rate_limit"):
        setattr(settings, name, Settings.model_fields[name].default)

    async def play_round():
        host, guest = await create_phone(), await create_phone()
        golf_round = await create_round(host)
        mistyped_lookup = await guest.get("/rounds/ZZZZZZ")
        await join_round(guest, golf_round)
        return mistyped_lookup.status_code, (await post_message(guest, golf_round)).status_code

    assert [await play_round() for _ in range(72)] == [(404, 201)] * 72


@pytest.mark.parametrize(
    ("trusted_proxies", "forwarded_for"),
    [("", "203.0.113.{}"), ("127.0.0.1", "203.0.113.{}, 198.51.100.1")],
    ids=["direct", "behind a proxy that appends the real address"],
)
async def test_forged_forwarding_header_does_not_evade_a_limit(
    settings, tmp_path, trusted_proxies, forwarded_for
):
    settings.registration_rate_limit = "1/hour"
    api = ApiProgram(settings, tmp_path, FORWARDED_ALLOW_IPS=trusted_proxies)

    async with httpx.AsyncClient(base_url=api.url, trust_env=False, timeout=20) as client:
        with api:
            responses = [
                await client.post(
                    "/devices", json={}, headers={"X-Forwarded-For": forwarded_for.format(number)}
                )
                for number in (1, 2)
            ]

    assert [response.status_code for response in responses] == [201, 429]


@pytest.mark.parametrize(
    ("host_address", "expected_key"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_client_is_limited_by_its_network(host_address, expected_key):
    connection = HTTPConnection({"type": "http", "client": (host_address, 1)})

    assert get_client_address(connection) == expected_key


@pytest.mark.parametrize(("path", "limit_bytes"), [("chat", 256 * 1024), ("finish", 1024 * 1024)])
async def test_body_is_refused_one_byte_over_its_limit(host, golf_round, path, limit_bytes):
    url = f"/rounds/{golf_round['id']}/{path}"

    responses = [
        await host.post(url, content=b"{}".ljust(size), headers=JSON_HEADERS)
        for size in (limit_bytes, limit_bytes + 1)
    ]

    assert [*map(read_error, responses)] == [(422, "invalid_request"), (413, "body_too_large")]


async def test_chunked_body_is_refused_before_it_is_read_whole(client):
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        while sent_chunk_count < 100:
            sent_chunk_count += 1
            yield b" " * 64 * 1024

    response = await client.post("/rounds", content=generate_chunks(), headers=JSON_HEADERS)

    assert (read_error(response), sent_chunk_count) == ((413, "body_too_large"), 5)


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe", b"[" * 100_000, b'{"hardwareId": "\\ud800"}', b'{"hardwareId": NaN}'],
    ids=["truncated", "not UTF-8", "deeply nested", "lone surrogate", "NaN"],
)
async def test_malformed_body_is_refused(client, content):
    response = await client.post("/devices", content=content, headers=JSON_HEADERS)

    assert read_error(response)[0] in {400, 422}


async def test_stalled_snapshots_do_not_delay_a_score(
    host, client, resources, golf_round, monkeypatch
):
    stalled_codes, is_released = [], asyncio.Event()

    async def stall(code):
        stalled_codes.append(code)
        await is_released.wait()
        return 0

    monkeypatch.setattr(resources.hub, "get_viewer_count", stall)

    async with asyncio.TaskGroup() as tasks:
        for _ in range(3 * resources.settings.database_pool_size):
            tasks.create_task(get_round(client, golf_round))
        await wait_until(lambda: len(stalled_codes) >= resources.settings.database_pool_size / 2)
        response = await put_scores(host, golf_round, build_score(golf_round))
        is_released.set()

    assert response.status_code == 200


async def test_unknown_route_has_the_error_shape(client):
    assert read_error(await client.get("/nowhere")) == (404, "not_found")
