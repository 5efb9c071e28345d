"""The development entry point of the API: `uvicorn --factory dev.main:create_dev_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.integrations import configure_development
from twodown.app import create_app


def create_dev_app() -> FastAPI:
    app = create_app(*configure_development())
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
