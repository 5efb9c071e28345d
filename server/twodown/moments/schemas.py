from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from twodown.schemas import Event, HoleNumber, Printable, Schema, Timestamp, constrain_text

MomentStatus = Literal["processing", "ready", "rejected", "deleted"]
RejectionCode = Literal["invalid_video", "clip_too_long", "processing_failed"]


class MomentCreate(Schema):
    id: UUID
    round_id: UUID
    hole: HoleNumber | None = None
    caption: Annotated[str, constrain_text(120, min_length=0), Printable] = ""


class MomentUpload(Schema):
    """What has become of an upload. Its author keeps the clip while `status` is `processing`."""

    id: UUID
    status: MomentStatus
    rejection_code: RejectionCode | None = Field(description="Set when `status` is `rejected`.")


class Moment(Schema):
    id: UUID
    round_id: UUID
    sequence: int = Field(description="Orders a round's Moments; rises, with gaps.")
    author_id: UUID = Field(description="The author's member id, for muting and blocking.")
    author_name: str
    hole: int | None
    caption: str | None
    duration_sec: float
    video_url: str = Field(description="A path relative to the server's address.")
    thumb_url: str = Field(description="A path relative to the server's address.")
    created_at: Timestamp


class MomentPage(Schema):
    moments: list[Moment] = Field(description="Newest first.")
    next_before: int | None = Field(description="`before` for the next page; null at the end.")


class MomentEvent(Event):
    """A Moment became ready to play, or was deleted."""

    type: Literal["moment"] = "moment"
    moment_id: UUID
    moment: Moment | None = Field(description="Null when the Moment was deleted.")
