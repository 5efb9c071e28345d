from celery import Task, shared_task

from twodown.chat import reports
from twodown.context import run_in_context

# The periodic run sends the reports that were made while Redis or the mail server was down.
BEAT_SCHEDULE = {reports.SEND_REPORTS_TASK: {"task": reports.SEND_REPORTS_TASK, "schedule": 300}}


@shared_task(name=reports.SEND_REPORTS_TASK, bind=True)
def send_reports(task: "Task[[], None]") -> None:
    run_in_context(task, reports.send_reports)
