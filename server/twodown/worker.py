from celery import Celery

from twodown.billing import tasks as billing_tasks
from twodown.chat import tasks as chat_tasks
from twodown.context import Integrations
from twodown.live import tasks as live_tasks
from twodown.moments import tasks as moment_tasks
from twodown.settings import Settings
from twodown.task_queue import create_celery


def create_worker(settings: Settings, integrations: Integrations) -> Celery:
    """Create the Celery app for `celery worker` and `celery beat`."""
    celery = create_celery(settings)
    celery.conf.update(
        twodown_settings=settings,
        twodown_integrations=integrations,
        beat_schedule={
            **billing_tasks.BEAT_SCHEDULE,
            **chat_tasks.BEAT_SCHEDULE,
            **live_tasks.BEAT_SCHEDULE,
            **moment_tasks.BEAT_SCHEDULE,
        },
    )
    return celery
