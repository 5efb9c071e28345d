"""The development entry point of Celery: `celery --app dev.worker worker --pool threads`."""

from dev.integrations import configure_development
from twodown.worker import create_worker

celery = create_worker(*configure_development())
