"""The production entry point of Celery: `celery -A twodown.main_worker worker`."""

from twodown.main import configure_production
from twodown.worker import create_worker

celery = create_worker(*configure_production())
