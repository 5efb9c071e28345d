from celery import Celery

from twodown.settings import Settings

DEFAULT_QUEUE = "celery"
LIVE_QUEUE = "live"


def create_celery(settings: Settings) -> Celery:
    """Create the Celery app. Tasks named `live.*` have a queue of their own."""
    celery = Celery("twodown", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:celery:",
            "socket_connect_timeout": 2,
            "socket_timeout": 5,
            # A request that queues a task must not wait for Redis to come back.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_queues={DEFAULT_QUEUE: {}, LIVE_QUEUE: {}},
        task_default_queue=DEFAULT_QUEUE,
        task_routes={"live.*": {"queue": LIVE_QUEUE}},
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
    )
    return celery
