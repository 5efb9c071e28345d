"""Length limits count code points, in validation and in the database's constraints."""

import pytest

from tests.factories import (
    build_round,
    patch_round,
    post_message,
    read_error,
    report_new_message,
)
from tests.live.factories import create_subscribed_round
from tests.media.clips import create_clip
from tests.moments.factories import upload_moment

# One code point, two UTF-16 code units and four UTF-8 bytes.
EMOJI = "🏌"
MAX_LENGTHS = {
    "player name": 24,
    "host name": 24,
    "display name": 24,
    "author name": 24,
    "course name": 80,
    "edited course name": 80,
    "caption": 120,
    "report reason": 500,
}


@pytest.fixture(scope="module")
def clip(tmp_path_factory):
    return create_clip(tmp_path_factory.mktemp("clips") / "clip.mp4").read_bytes()


@pytest.fixture
async def senders_by_field(host, create_phone, clip):
    """Maps each field to a function that sends a request with its argument in that field."""
    golf_round = await create_subscribed_round(host)
    guest = await create_phone()

    def send_player_name(text):
        body = build_round()
        body["players"][0]["name"] = text
        return host.post("/rounds", json=body)

    return {
        "player name": send_player_name,
        "host name": lambda text: host.post("/rounds", json=build_round(hostName=text)),
        "display name": lambda text: guest.post(
            f"/rounds/{golf_round['code']}/join", json={"displayName": text}
        ),
        "author name": lambda text: post_message(host, golf_round, authorName=text),
        "course name": lambda text: host.post("/rounds", json=build_round(courseName=text)),
        "edited course name": lambda text: patch_round(host, golf_round, courseName=text),
        "caption": lambda text: upload_moment(host, golf_round, clip, caption=text),
        "report reason": lambda text: report_new_message(host, golf_round, reason=text),
    }


@pytest.mark.parametrize(("field", "max_length"), MAX_LENGTHS.items())
async def test_emoji_text_at_the_limit_is_accepted(senders_by_field, field, max_length):
    response = await senders_by_field[field](EMOJI * max_length)

    assert response.is_success, response.text


@pytest.mark.parametrize(("field", "max_length"), MAX_LENGTHS.items())
async def test_emoji_text_one_over_the_limit_is_refused(senders_by_field, field, max_length):
    response = await senders_by_field[field](EMOJI * (max_length + 1))

    assert read_error(response) == (422, "invalid_request")
    assert f"at most {max_length} characters" in response.json()["message"]
