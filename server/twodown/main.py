"""The production entry point of the API: `uvicorn --factory twodown.main:create_production_app`."""

from urllib.parse import urlsplit

from fastapi import FastAPI
from pydantic import ValidationError

from twodown.app import create_app
from twodown.billing.stores import create_purchase_verifiers
from twodown.context import Integrations
from twodown.logs import configure_logging
from twodown.settings import Settings


def load_production_settings() -> Settings:
    """Read the environment. Exit with each missing or development-only setting named."""
    try:
        settings = Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    else:
        problems = find_development_values(settings)
    if problems:
        raise SystemExit("Invalid settings. " + "; ".join(problems))
    return settings


def find_development_values(settings: Settings) -> list[str]:
    public_url = urlsplit(settings.public_url)
    problems = []
    if public_url.scheme != "https" or public_url.hostname in {"localhost", "127.0.0.1", "::1"}:
        problems.append(f"PUBLIC_URL: must be a public https address, got {settings.public_url}")
    if not settings.media_directory.is_absolute():
        problems.append(f"MEDIA_DIRECTORY: must be absolute, got {settings.media_directory}")
    return problems


def configure_production() -> tuple[Settings, Integrations]:
    settings = load_production_settings()
    configure_logging(settings.log_level)
    return settings, Integrations(purchase_verifiers=create_purchase_verifiers(settings))


def create_production_app() -> FastAPI:
    return create_app(*configure_production())
