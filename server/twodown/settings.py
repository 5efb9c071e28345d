"""Settings come from the environment. Addresses and credentials have no defaults."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings

from twodown.billing.settings import BillingSettings
from twodown.legal.settings import LegalSettings
from twodown.live.settings import LiveSettings
from twodown.moments.settings import MomentSettings
from twodown.rate_limits import RateLimit
from twodown.watch.settings import WatchSettings

PublicUrl = Annotated[
    str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class CoreSettings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_prefix: str = "twodown"
    public_url: PublicUrl
    media_directory: Path
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    heartbeat_interval_seconds: float = Field(10, gt=0)
    viewer_count_interval_seconds: float = Field(1, gt=0)
    socket_queue_size: int = Field(256, ge=1)

    registration_rate_limit: RateLimit = "600/hour"
    failed_lookup_rate_limit: RateLimit = "200/10 minutes"
    round_creation_rate_limit: RateLimit = "60/hour"
    join_rate_limit: RateLimit = "30/minute"
    chat_rate_limit: RateLimit = "60/minute"
    report_rate_limit: RateLimit = "60/hour"

    operator_email: str
    # The mail library applies the same validation, but only when it sends.
    mail_from: EmailStr
    mail_server: str
    mail_port: int = 587
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_security: Literal["starttls", "tls", "none"] = "starttls"


class Settings(
    CoreSettings, BillingSettings, LegalSettings, LiveSettings, MomentSettings, WatchSettings
):
    pass
