from pydantic_settings import BaseSettings

from twodown.rate_limits import RateLimit


class MomentSettings(BaseSettings):
    moment_upload_rate_limit: RateLimit = "120/hour"
