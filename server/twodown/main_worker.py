"""The production entry point of Celery: `celery -A twodown.main_worker worker`."""

from celery.signals import setup_logging

from twodown.main import configure_production
from twodown.worker import create_worker

celery = create_worker(*configure_production())


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Unless this signal has a receiver, Celery replaces LOG_LEVEL with its own default."""
