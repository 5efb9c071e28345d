from uuid import uuid4

import pytest
from websockets import ConnectionClosed

from tests.factories import create_round, read_error
from tests.servers import connect_socket
from twodown.codes import service

UNKNOWN_CODE = "ZZZZZZ"


@pytest.fixture
async def exhausted_limit(settings, client):
    settings.failed_lookup_rate_limit = "2/hour"
    for _ in range(2):
        await client.get(f"/rounds/{UNKNOWN_CODE}")


def generate_codes(monkeypatch, *codes):
    monkeypatch.setattr(service, "generate_code", iter(codes).__next__)


@pytest.mark.parametrize("typed_code", ["abc234", "ABC 234", " abc-234 "])
async def test_code_is_found_as_people_type_it(host, client, monkeypatch, typed_code):
    generate_codes(monkeypatch, "ABC234")
    await create_round(host)

    assert (await client.get(f"/rounds/{typed_code}")).status_code == 200


@pytest.mark.parametrize("typed_code", [UNKNOWN_CODE, "ABC", "ABC%00EF", "%F0%9F%8F%8C"])
async def test_anything_else_is_not_found(host, typed_code):
    assert read_error(await host.get(f"/rounds/{typed_code}")) == (404, "round_not_found")


async def test_code_of_a_deleted_round_is_never_reused(host, golf_round, monkeypatch):
    await host.delete(f"/rounds/{golf_round['id']}")
    generate_codes(monkeypatch, golf_round["code"], "ABC234")

    assert (await create_round(host))["code"] == "ABC234"


async def test_duel_never_gets_the_code_of_a_round(resources, golf_round, monkeypatch):
    generate_codes(monkeypatch, golf_round["code"], "ABC234")

    async with resources.open_context() as context:
        assert await service.assign_code(context.session, "duel", uuid4()) == "ABC234"


@pytest.mark.usefixtures("exhausted_limit")
@pytest.mark.parametrize("path", ["", "/chat"])
async def test_limited_address_cannot_confirm_a_guess(client, golf_round, path):
    response = await client.get(f"/rounds/{golf_round['code']}{path}")

    assert read_error(response) == (429, "rate_limited")


@pytest.mark.usefixtures("exhausted_limit")
async def test_limited_address_cannot_open_a_socket(server_url, golf_round):
    async with connect_socket(server_url, f"/rounds/{golf_round['code']}/socket") as connection:
        with pytest.raises(ConnectionClosed, match="4429"):
            await connection.recv()


@pytest.mark.usefixtures("exhausted_limit")
async def test_member_at_a_limited_address_still_reads_the_round(host, golf_round):
    assert (await host.get(f"/rounds/{golf_round['code']}")).status_code == 200


async def test_polling_a_deleted_round_does_not_use_up_the_limit(settings, host, golf_round):
    settings.failed_lookup_rate_limit = "1/hour"
    await host.delete(f"/rounds/{golf_round['id']}")

    responses = [await host.get(f"/rounds/{golf_round['code']}") for _ in range(3)]

    assert [response.status_code for response in responses] == [404] * 3
