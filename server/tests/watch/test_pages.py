import json
import re

import pytest

from tests.factories import build_round, create_round, read_json

MARKUP = "</script><b>Ann</b>"


def read_embedded_snapshot(response):
    return json.loads(re.search(r'id="snapshot">(.*?)</script>', response.text)[1])


async def test_round_page_embeds_the_snapshot(client, host):
    golf_round = await create_round(host)

    response = await client.get(f"/r/{golf_round['code']}")

    assert read_embedded_snapshot(response)["players"] == golf_round["players"]


async def test_round_page_accepts_a_lower_case_code(client, host):
    golf_round = await create_round(host)

    response = await client.get(f"/r/{golf_round['code'].lower()}")

    assert f'href="twodown://r/{golf_round["code"]}"' in response.text


async def test_link_preview_names_both_sides(client, host):
    golf_round = await create_round(host, player_count=4)

    response = await client.get(f"/r/{golf_round['code']}")

    assert 'property="og:title" content="Ann &amp; Bo vs Cy &amp; Di"' in response.text


async def test_markup_in_names_is_escaped(client, host):
    body = build_round(courseName=MARKUP)
    body["players"][0]["name"] = MARKUP
    golf_round = read_json(await host.post("/rounds", json=body))

    response = await client.get(f"/r/{golf_round['code']}")

    assert "<b>" not in response.text
    assert read_embedded_snapshot(response)["courseName"] == MARKUP


async def test_policy_allows_scripts_from_this_origin_only(client):
    response = await client.get("/")

    directives = response.headers["content-security-policy"].split("; ")
    assert {"default-src 'none'", "script-src 'self'"} <= set(directives)


@pytest.mark.parametrize("path", ["/r/ZZZZZZ", "/r/x", "/d/x", "/?code=%3Cb%3E"])
async def test_unknown_code_shows_round_not_found(client, path):
    response = await client.get(path)

    assert response.status_code == 404
    assert '<h1 class="title">Round not found</h1>' in response.text


async def test_failed_lookups_are_rate_limited(client, settings):
    settings.failed_lookup_rate_limit = "1/minute"
    await client.get("/r/ZZZZZZ")

    response = await client.get("/r/YYYYYY")

    assert response.status_code == 429
    assert "Too many tries" in response.text


@pytest.mark.parametrize("typed_code", ["k7p-x4m", " K7P X4M ", "https://twodown.test/r/K7PX4M/"])
async def test_code_form_redirects_to_the_round(client, typed_code):
    response = await client.get("/", params={"code": typed_code})

    assert response.headers["location"] == "/r/K7PX4M"


async def test_duel_page_opens_the_app(client):
    response = await client.get("/d/k7px4m")

    assert 'href="twodown://d/K7PX4M"' in response.text


async def test_app_store_button_uses_the_configured_id(client, settings):
    settings.app_store_id = 123

    response = await client.get("/")

    assert 'href="https://apps.apple.com/app/id123"' in response.text
