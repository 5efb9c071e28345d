from pathlib import Path

from twodown.rate_limits import RateLimit
from twodown.settings import PublicUrl, Settings


class DevSettings(Settings):
    """Defaults for a developer's machine. The environment overrides each of them."""

    database_url: str = "postgresql:///twodown"
    redis_url: str = "redis://localhost:6379"
    redis_prefix: str = "twodown-dev"
    public_url: PublicUrl = "http://localhost:8000"
    media_directory: Path = Path(__file__).parent.parent / ".media"
    operator_email: str = "operator@example.com"
    mail_from: str = "server@example.com"
    mail_server: str = "localhost"
    app_store_id: int | None = 1
    # Browser tests leave their streams to time out.
    max_live_streams: int = 100

    # Every preview and browser test shares one address.
    registration_rate_limit: RateLimit = "100000/hour"
    failed_lookup_rate_limit: RateLimit = "100000/hour"
    report_rate_limit: RateLimit = "100000/hour"
