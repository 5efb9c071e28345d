from typing import Literal

from pydantic import Field

from twodown.schemas import Event


class ViewersEvent(Event):
    """Carries the current revision without raising it."""

    type: Literal["viewers"] = "viewers"
    viewer_count: int
    joined_name: str | None = Field(None, description="Set when a viewer joined by name.")


class HeartbeatEvent(Event):
    """A socket's first frame, then periodic. Carries the current revision without raising it."""

    type: Literal["heartbeat"] = "heartbeat"
