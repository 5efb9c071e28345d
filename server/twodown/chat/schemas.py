from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from twodown.schemas import DisplayName, Event, Printable, Schema, Timestamp, constrain_text

ReportTargetType = Literal["message", "moment"]


class ChatMessageCreate(Schema):
    id: UUID
    text: Annotated[str, constrain_text(500), Printable]
    author_name: DisplayName | None = Field(None, description="Defaults to the member's name.")


class ChatMessage(Schema):
    id: UUID
    sequence: int = Field(description="Orders a round's messages; rises, with gaps.")
    author_id: UUID = Field(description="The author's member id, for muting and blocking.")
    author_name: str
    is_from_host: bool
    text: str = Field(description="Empty when `isRemoved` is true.")
    is_removed: bool
    sent_at: Timestamp


class ChatPage(Schema):
    messages: list[ChatMessage] = Field(description="Newest first, without removed messages.")
    next_before: int | None = Field(description="`before` for the next page; null at the end.")


class ChatEvent(Event):
    """A message was posted, or removed (`message.isRemoved`)."""

    type: Literal["chat"] = "chat"
    message: ChatMessage


class ReportCreate(Schema):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: Annotated[str, constrain_text(500, min_length=0), Printable] | None = None


class ReportedContent(Schema):
    """What the operator is shown of a reported message or Moment."""

    author_name: str
    text: str
    media_path: str | None = None
