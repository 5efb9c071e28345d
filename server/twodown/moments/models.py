from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from twodown.database import Base, constrain_to_literal, constrain_to_range
from twodown.moments.schemas import MomentStatus, RejectionCode
from twodown.moments.storage import MEDIA_URL_PREFIX, THUMBNAIL_NAME, VIDEO_NAME


class Moment(Base):
    """A deleted Moment keeps its row, without the caption, so that a retry cannot post it again."""

    __tablename__ = "moments"
    __table_args__ = (
        constrain_to_literal("status", MomentStatus),
        constrain_to_literal("rejection_code", RejectionCode),
        constrain_to_range("hole", 1, 18),
        constrain_to_range("duration_sec", 0, 30),
        CheckConstraint("char_length(caption) BETWEEN 1 AND 120", name="caption"),
        CheckConstraint(
            "status <> 'ready' OR (sequence IS NOT NULL AND duration_sec IS NOT NULL)", name="ready"
        ),
        UniqueConstraint("round_id", "sequence"),
        Index(
            "ix_moments_processing", "created_at", postgresql_where=text("status = 'processing'")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    round_id: Mapped[UUID] = mapped_column(ForeignKey("rounds.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    author_name: Mapped[str]
    hole: Mapped[int | None]
    caption: Mapped[str | None]
    # Random. Names the directory on disk, and is the secret part of the media addresses.
    media_key: Mapped[str] = mapped_column(unique=True)
    status: Mapped[MomentStatus]
    rejection_code: Mapped[RejectionCode | None]
    attempt_count: Mapped[int]
    sequence: Mapped[int | None]
    duration_sec: Mapped[float | None]
    created_at: Mapped[datetime]

    @property
    def video_url(self) -> str:
        return f"{MEDIA_URL_PREFIX}/{self.media_key}/{VIDEO_NAME}"

    @property
    def thumb_url(self) -> str:
        return f"{MEDIA_URL_PREFIX}/{self.media_key}/{THUMBNAIL_NAME}"
