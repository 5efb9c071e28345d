from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from twodown.chat.schemas import ReportTargetType
from twodown.database import Base, constrain_to_literal
from twodown.rounds.models import RoundChild


class ChatMessage(RoundChild, Base):
    """A removed message keeps its row, without text, so that a retry cannot post it again."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        CheckConstraint("char_length(text) <= 500 AND is_removed = (text = '')", name="text"),
        UniqueConstraint("round_id", "sequence"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    author_name: Mapped[str]
    is_from_host: Mapped[bool]
    text: Mapped[str]
    is_removed: Mapped[bool]
    sent_at: Mapped[datetime]


class Report(Base):
    """Holds a copy of the content until the operator has been mailed, even if it is removed."""

    __tablename__ = "reports"
    __table_args__ = (
        constrain_to_literal("target_type", ReportTargetType),
        Index("ix_reports_unsent", "created_at", postgresql_where=text("mail_body IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    mail_body: Mapped[str | None]
    created_at: Mapped[datetime]
