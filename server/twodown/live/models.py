from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from twodown.database import Base, constrain_to_literal
from twodown.live.schemas import LiveState
from twodown.rounds.models import RoundChild


class LiveSession(RoundChild, Base):
    """A round's latest broadcast. Going live again replaces it."""

    __tablename__ = "live_sessions"
    __table_args__ = (
        constrain_to_literal("state", LiveState),
        Index("ix_live_sessions_open", "round_id", postgresql_where=text("state <> 'ended'")),
    )

    id: Mapped[UUID]
    # Random, because knowing it grants playback. It names the media directory.
    room_name: Mapped[str] = mapped_column(unique=True)
    # The state that clients were last told. `compute_state` gives the current one.
    state: Mapped[LiveState]
    started_at: Mapped[datetime]
    # When a segment was last published, or `started_at`.
    last_activity_at: Mapped[datetime]
    segment_count: Mapped[int]
