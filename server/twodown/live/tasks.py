from functools import partial

from celery import Task, shared_task

from twodown.context import run_in_context
from twodown.live import service

SWEEP_INTERVAL_SECONDS = 5

BEAT_SCHEDULE = {
    service.SWEEP_TASK: {
        "task": service.SWEEP_TASK,
        "schedule": SWEEP_INTERVAL_SECONDS,
        # Sweeps do not pile up while the workers are down.
        "options": {"expires": 2 * SWEEP_INTERVAL_SECONDS},
    }
}


@shared_task(name=service.PACKAGE_TASK, bind=True)
def package_stream(task: "Task[[str], None]", room_name: str) -> None:
    run_in_context(task, partial(service.package_stream, room_name=room_name))


@shared_task(name=service.SWEEP_TASK, bind=True)
def sweep_sessions(task: "Task[[], None]") -> None:
    run_in_context(task, service.sweep_sessions)
