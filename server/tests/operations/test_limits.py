import asyncio
from contextlib import AsyncExitStack

import httpx
import pytest
from starlette.requests import HTTPConnection

from tests.billing.factories import subscribe_device
from tests.duels.factories import Group, post_duel
from tests.factories import (
    build_card,
    build_round,
    build_score,
    create_id,
    create_round,
    get_round,
    join_round,
    post_message,
    put_scores,
    read_error,
    report_new_message,
)
from tests.live.factories import create_subscribed_round, post_session
from tests.processes import ApiProgram
from tests.servers import open_socket, receive_event, wait_until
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
    "live_start": post_session,
}


@pytest.fixture
def default_address_limits(settings):
    """Restores production's values, which DevSettings raises."""
    for name in ("registration_rate_limit", "failed_lookup_rate_limit"):
        setattr(settings, name, Settings.model_fields[name].default)


@pytest.mark.parametrize("limit_name", REQUESTS_BY_LIMIT)
async def test_rate_limit_refuses_with_a_retry_delay(settings, host, golf_round, limit_name):
    await subscribe_device(host)
    setattr(settings, f"{limit_name}_rate_limit", "2/hour")

    responses = [await REQUESTS_BY_LIMIT[limit_name](host, golf_round) for _ in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]
    assert read_error(responses[2]) == (429, "rate_limited")
    assert 0 < int(responses[2].headers["Retry-After"]) <= 3600


async def test_duel_creation_is_limited_apart_from_round_creation(settings, host):
    groups = [Group(host, await create_round(host)) for _ in range(2)]
    settings.round_creation_rate_limit = "1/hour"
    await create_round(host)

    responses = [await post_duel(group) for group in groups]

    assert responses[0].status_code == 201
    assert read_error(responses[1]) == (429, "rate_limited")


@pytest.mark.parametrize("limit_name", ["round_creation", "join", "chat", "live_start"])
async def test_limited_device_does_not_limit_another_at_its_address(
    settings, create_phone, limit_name
):
    phone, other_phone = await create_phone(), await create_phone()
    golf_round = await create_subscribed_round(phone)
    other_round = await create_subscribed_round(other_phone)
    setattr(settings, f"{limit_name}_rate_limit", "1/hour")
    send_request = REQUESTS_BY_LIMIT[limit_name]
    await send_request(phone, golf_round)

    assert read_error(await send_request(phone, golf_round)) == (429, "rate_limited")
    assert (await send_request(other_phone, other_round)).is_success


@pytest.mark.usefixtures("default_address_limits")
async def test_default_limits_admit_many_sockets_from_one_address(server_url, host, golf_round):
    socket_count = 250  # More than the limit on failed lookups.
    path = f"/rounds/{golf_round['code']}/socket"

    async with AsyncExitStack() as stack:
        connections = [
            await stack.enter_async_context(open_socket(server_url, path))
            for _ in range(socket_count)
        ]
        await put_scores(host, golf_round, build_score(golf_round, gross=6))
        events = [await receive_event(connection, "score") for connection in connections]

    assert [event["scores"][0]["gross"] for event in events] == [6] * socket_count


@pytest.mark.usefixtures("default_address_limits")
async def test_default_limits_admit_a_clubhouse_behind_one_address(create_phone):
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


@pytest.mark.parametrize(
    ("method", "path", "limit_bytes"),
    [
        ("POST", "/rounds/{}/chat", 256 * 1024),
        ("POST", "/rounds/{}/finish", 1024 * 1024),
        ("PUT", "/duels/{}/settlement", 1024 * 1024),
    ],
)
async def test_body_is_refused_one_byte_over_its_limit(host, method, path, limit_bytes):
    url = path.format(create_id())

    responses = [
        await host.request(method, url, content=b"{}".ljust(size), headers=JSON_HEADERS)
        for size in (limit_bytes, limit_bytes + 1)
    ]

    assert [*map(read_error, responses)] == [(422, "invalid_request"), (413, "body_too_large")]


async def test_score_write_is_refused_one_cell_over_a_full_card(host):
    golf_round = await create_round(host, player_count=4)
    card = build_card(golf_round)
    extra_score = build_score(golf_round, playerId=create_id())

    full_response = await put_scores(host, golf_round, *card)
    excess_response = await put_scores(host, golf_round, *card, extra_score)

    assert (len(card), full_response.status_code) == (72, 200)
    assert read_error(excess_response) == (422, "invalid_request")
    assert "at most 72" in excess_response.json()["message"]


@pytest.mark.parametrize("collection", ["chat", "moments"])
async def test_page_size_is_refused_over_100(client, golf_round, collection):
    url = f"/rounds/{golf_round['code']}/{collection}"

    assert (await client.get(url, params={"limit": 100})).status_code == 200
    assert read_error(await client.get(url, params={"limit": 101})) == (422, "invalid_request")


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
