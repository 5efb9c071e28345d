"""Setting values that only development can use, which the production entry points refuse."""

import ipaddress
from pathlib import Path
from urllib.parse import urlsplit

from twodown.settings import Settings

# Reserved for documentation by RFC 2606.
EXAMPLE_DOMAINS = ("example.com", "example.net", "example.org")
DEVELOPMENT_DEFAULTS = {
    "redis_prefix": "twodown-dev",
    "media_directory": Path(__file__).parent.parent / ".media",
    "app_store_id": 1,
}


def find_development_values(settings: Settings) -> list[str]:
    """Return an error message for each refused value."""
    problems = []
    if not is_public_url(settings.public_url):
        problems.append(f"PUBLIC_URL: must be a public https address, got {settings.public_url}")
    if not settings.media_directory.is_absolute():
        problems.append(f"MEDIA_DIRECTORY: must be absolute, got {settings.media_directory}")
    for name in ("operator_email", "mail_from"):
        address = getattr(settings, name)
        if is_in_domains(address.rpartition("@")[2], *EXAMPLE_DOMAINS):
            problems.append(f"{name.upper()}: must not be at an example domain, got {address}")
    for name, default in DEVELOPMENT_DEFAULTS.items():
        if getattr(settings, name) == default:
            problems.append(f"{name.upper()}: must not be the development default, {default}")
    return problems


def is_public_url(url: str) -> bool:
    parts = urlsplit(url)
    hostname = parts.hostname or ""
    return parts.scheme == "https" and not (
        is_loopback_address(hostname) or is_in_domains(hostname, "localhost", *EXAMPLE_DOMAINS)
    )


def is_loopback_address(hostname: str) -> bool:
    try:
        return ipaddress.ip_address(hostname).is_loopback
    except ValueError:
        return False


def is_in_domains(hostname: str, *domains: str) -> bool:
    """Return whether `hostname` is one of `domains` or a subdomain of one."""
    return any(f".{hostname.lower()}".endswith(f".{domain}") for domain in domains)
