import json
import logging

import pytest
import structlog

from dev import prepare_database
from tests.factories import post_message, read_error
from tests.processes import find_free_port
from twodown.chat import service as chat_service
from twodown.logs import configure_logging


@pytest.fixture
def failing_chat(monkeypatch):
    async def fail(context, access, body):
        raise FileNotFoundError(body.text)

    monkeypatch.setattr(chat_service, "post_message", fail)


@pytest.fixture
def restored_logging(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    yield
    structlog.reset_defaults()


@pytest.mark.usefixtures("failing_chat")
async def test_unexpected_failure_has_the_error_shape(host, golf_round):
    assert read_error(await post_message(host, golf_round)) == (500, "internal_error")


@pytest.mark.usefixtures("failing_chat", "restored_logging")
async def test_failure_is_logged_with_its_stack_but_not_its_message(host, golf_round, capsys):
    configure_logging("ERROR")
    capsys.readouterr()

    await post_message(host, golf_round, "private words")

    output = capsys.readouterr().out
    assert json.loads(output)["exception"].endswith("FileNotFoundError")
    assert "private words" not in output


@pytest.mark.parametrize(
    ("name", "url_template", "expected_message"),
    [
        ("DATABASE_URL", "postgresql://127.0.0.1:{}/twodown", "PostgreSQL is not reachable"),
        ("REDIS_URL", "redis://127.0.0.1:{}", "Redis is not reachable"),
    ],
)
def test_prepare_database_names_a_missing_service(
    monkeypatch, name, url_template, expected_message
):
    monkeypatch.setenv(name, url_template.format(find_free_port()))
    monkeypatch.setattr("sys.argv", ["prepare_database"])

    with pytest.raises(SystemExit, match=expected_message):
        prepare_database.main()
