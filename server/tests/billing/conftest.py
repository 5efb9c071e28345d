from threading import Thread

import pytest

from tests.billing.app_store import AppStore
from tests.billing.google_play import GooglePlay
from twodown.context import Integrations


@pytest.fixture
def app_store():
    return AppStore()


@pytest.fixture
def google_play():
    with GooglePlay() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def integrations(app_store, google_play):
    """The production verifiers, on the test certificate chain and the local Play API."""
    return Integrations(
        purchase_verifiers={
            "apple": app_store.create_verifier(),
            "google": google_play.create_verifier(),
        }
    )
