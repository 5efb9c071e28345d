import pytest
from celery.exceptions import OperationalError

from tests.factories import build_score, put_scores, read_json
from tests.processes import find_free_port
from tests.servers import open_socket, receive_event
from twodown.chat.reports import SEND_REPORTS_TASK
from twodown.task_queue import create_celery


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{find_free_port()}"})


async def test_score_saves_and_reaches_the_sockets_of_this_process(host, golf_round, server_url):
    async with open_socket(server_url, f"/rounds/{golf_round['code']}/socket") as connection:
        result = read_json(await put_scores(host, golf_round, build_score(golf_round)))

        assert (await receive_event(connection, "score"))["scores"] == result["scores"]


async def test_failed_lookups_are_still_limited(settings, client):
    settings.failed_lookup_rate_limit = "2/hour"

    responses = [await client.get("/rounds/ZZZZZZ") for _ in range(3)]

    assert [response.status_code for response in responses] == [404, 404, 429]


async def test_process_is_ready(client):
    assert read_json(await client.get("/ready")) == {"isRedisAvailable": False}


def test_queueing_a_task_fails_instead_of_waiting(settings):
    with pytest.raises(OperationalError):
        create_celery(settings).send_task(SEND_REPORTS_TASK)
