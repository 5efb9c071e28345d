import pytest
from fastapi_mail.errors import ConnectionErrors

from tests.factories import create_id, post_message, read_error, read_json
from tests.mail import receive_mail
from tests.processes import find_free_port
from twodown.chat.reports import SEND_REPORTS_TASK


@pytest.fixture
def inbox(settings):
    with receive_mail(settings) as inbox:
        yield inbox


@pytest.fixture
async def report(viewer, golf_round):
    message = read_json(await post_message(viewer, golf_round, "<b>rude</b> 🏌"))
    return {"id": create_id(), "targetType": "message", "targetId": message["id"], "reason": "Spam"}


@pytest.fixture
def post_report(client, golf_round):
    return lambda body: client.post(f"/rounds/{golf_round['code']}/reports", json=body)


async def test_report_is_mailed_to_the_operator(golf_round, report, post_report, run_tasks, inbox):
    await post_report(report)
    await run_tasks()

    [mail] = inbox
    assert mail["To"].addresses[0].addr_spec == "operator@example.com"
    assert mail.get_body(["plain"]).get_content().splitlines() == [
        f"Round: https://twodown.test/r/{golf_round['code']}",
        f"Reported message: {report['targetId']}",
        "Author: Eve",
        "Text: <b>rude</b> 🏌",
        "Reason: Spam",
    ]


async def test_repeated_report_is_mailed_once(report, post_report, run_tasks, inbox):
    for _ in range(2):
        await post_report(report)
        await run_tasks()

    assert len(inbox) == 1


async def test_report_is_mailed_even_if_the_round_is_deleted_first(
    host, golf_round, report, post_report, run_tasks, inbox
):
    await post_report(report)
    await host.delete(f"/rounds/{golf_round['id']}")

    await run_tasks()

    assert len(inbox) == 1


async def test_failed_mail_is_sent_by_the_next_run(settings, report, post_report, run_tasks, inbox):
    smtp_port, settings.mail_port = settings.mail_port, find_free_port()
    await post_report(report)
    with pytest.raises(ConnectionErrors):
        await run_tasks()

    settings.mail_port = smtp_port
    await run_tasks(SEND_REPORTS_TASK)

    assert len(inbox) == 1


@pytest.mark.parametrize("target_type", ["message", "moment"])
async def test_unknown_content_cannot_be_reported(report, post_report, target_type):
    response = await post_report(report | {"targetType": target_type, "targetId": create_id()})

    assert read_error(response) == (404, "content_not_found")
