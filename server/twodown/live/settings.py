from pydantic import Field
from pydantic_settings import BaseSettings

from twodown.rate_limits import RateLimit


class LiveSettings(BaseSettings):
    # A stream needs up to 0.6 of a core on the workers of the `live` queue.
    max_live_streams: int = Field(4, ge=0)
    live_start_rate_limit: RateLimit = "120/hour"
    live_segment_rate_limit: RateLimit = "60/minute"
