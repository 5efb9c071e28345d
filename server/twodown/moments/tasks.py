from functools import partial

from celery import Task, shared_task

from twodown.context import run_in_context
from twodown.moments import processing

REQUEUE_TASK = "moments.requeue"
DELETE_ORPHANS_TASK = "moments.delete_orphaned_files"

BEAT_SCHEDULE = {
    REQUEUE_TASK: {"task": REQUEUE_TASK, "schedule": 30},
    DELETE_ORPHANS_TASK: {"task": DELETE_ORPHANS_TASK, "schedule": 6 * 60 * 60},
}


@shared_task(name=processing.PROCESS_MOMENT_TASK, bind=True)
def process_moment(task: "Task[[str], None]", media_key: str) -> None:
    run_in_context(task, partial(processing.process_moment, media_key=media_key))


@shared_task(name=REQUEUE_TASK, bind=True)
def requeue_moments(task: "Task[[], None]") -> None:
    run_in_context(task, processing.requeue_moments)


@shared_task(name=DELETE_ORPHANS_TASK, bind=True)
def delete_orphaned_files(task: "Task[[], None]") -> None:
    run_in_context(task, processing.delete_orphaned_files)
