from typing import Literal
from uuid import UUID

from pydantic import Field

from twodown.schemas import Schema, Timestamp

LiveState = Literal["connecting", "live", "reconnecting", "ended"]


class LiveSessionCreate(Schema):
    id: UUID


class LiveSummary(Schema):
    """A round's latest live session. A round without one is idle."""

    id: UUID
    state: LiveState
    started_at: Timestamp
    playlist_url: str = Field(description="Playable once `state` has been `live`.")


class SegmentReceipt(Schema):
    viewer_count: int
