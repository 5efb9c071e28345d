"""The production entry point of the API: `python -m twodown.main`. It runs one process."""

import argparse
import gc
import os

import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from twodown.app import create_app
from twodown.billing.stores import create_purchase_verifiers
from twodown.context import Integrations
from twodown.development_values import find_development_values
from twodown.logs import configure_logging
from twodown.settings import Settings


def load_production_settings() -> Settings:
    """Read the environment. Exit with each missing or development-only setting named."""
    try:
        settings = Settings()
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in detail["loc"][:1]), detail["msg"]])
            for detail in error.errors()
        ]
    else:
        problems = find_development_values(settings)
    if problems:
        raise SystemExit("Invalid settings. " + "; ".join(problems))
    return settings


def configure_production() -> tuple[Settings, Integrations]:
    settings = load_production_settings()
    configure_logging(settings.log_level)
    return settings, Integrations(purchase_verifiers=create_purchase_verifiers(settings))


def serve_app(app: FastAPI) -> None:
    parser = argparse.ArgumentParser(description="Serve the Two Down API.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    # A full collection walks every socket's objects and stalls the event loop, so make it rare.
    gc.freeze()
    gc.set_threshold(20_000)
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        log_config=None,
        access_log=False,
        server_header=False,
        # No proxy is trusted unless it is named; uvicorn's own default trusts loopback.
        forwarded_allow_ips=os.environ.get("FORWARDED_ALLOW_IPS", ""),
        timeout_graceful_shutdown=20,
        # Clients send nothing, and a compressor for each socket costs more memory than the socket.
        ws_max_size=1024,
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    serve_app(create_app(*configure_production()))
