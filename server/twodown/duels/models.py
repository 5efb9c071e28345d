from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from twodown.database import Base, constrain_to_literal, constrain_to_range
from twodown.duels.fields import DuelFormat, DuelStatus
from twodown.rounds.fields import AutoPressMode, Team


class DuelSide(Base):
    """A group in a duel. The primary key is what admits only two."""

    __tablename__ = "duel_sides"
    __table_args__ = (
        constrain_to_literal("side", Team),
        CheckConstraint("jsonb_array_length(players) IN (2, 4)", name="players"),
    )

    duel_id: Mapped[UUID] = mapped_column(
        ForeignKey("duels.id", ondelete="CASCADE"), primary_key=True
    )
    side: Mapped[Team] = mapped_column(primary_key=True)
    # Null once the round is deleted.
    round_id: Mapped[UUID | None] = mapped_column(ForeignKey("rounds.id"), unique=True)
    round_revision: Mapped[int]
    is_finished: Mapped[bool]
    players: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The cells behind the latest settlement, which outlive the round.
    settled_scores: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    @property
    def player_ids(self) -> list[UUID]:
        return [UUID(player["id"]) for player in self.players]


class Duel(Base):
    """Every write locks this row. A transaction that also locks a round locks the round first."""

    __tablename__ = "duels"
    __table_args__ = (
        constrain_to_literal("status", DuelStatus),
        constrain_to_literal("format", DuelFormat),
        constrain_to_literal("auto_press_mode", AutoPressMode),
        constrain_to_range("stake_cents", 100, 1_000_000),
        constrain_to_range("press_trigger", 1, 4),
        CheckConstraint(
            "(settlement IS NOT NULL) = (status IN ('finished', 'underReview'))", name="settlement"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(ForeignKey("codes.code"), unique=True)
    revision: Mapped[int]
    status: Mapped[DuelStatus]
    format: Mapped[DuelFormat]
    stake_cents: Mapped[int]
    auto_press_mode: Mapped[AutoPressMode]
    press_trigger: Mapped[int]
    auto_press_total: Mapped[bool]
    # These five follow side A's round while the duel is open, and are fixed by linking.
    course_name: Mapped[str]
    currency: Mapped[str]
    allowance_pct: Mapped[int]
    starting_hole: Mapped[int]
    holes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    settlement: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    settled_bets: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, deferred=True)
    created_at: Mapped[datetime]

    sides: Mapped[list[DuelSide]] = relationship(
        order_by=DuelSide.side, lazy="selectin", cascade="all, delete-orphan"
    )

    @property
    def has_deleted_round(self) -> bool:
        return any(side.round_id is None for side in self.sides)

    def get_side(self, round_id: UUID) -> DuelSide:
        return next(side for side in self.sides if side.round_id == round_id)
