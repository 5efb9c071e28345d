from celery import Task, shared_task

from twodown.billing import refresh
from twodown.context import run_in_context

REFRESH_TASK = "billing.refresh_google_subscriptions"
BEAT_SCHEDULE = {REFRESH_TASK: {"task": REFRESH_TASK, "schedule": 900}}


@shared_task(name=REFRESH_TASK, bind=True)
def refresh_google_subscriptions(task: "Task[[], None]") -> None:
    run_in_context(task, refresh.refresh_google_subscriptions)
