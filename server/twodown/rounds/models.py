from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Numeric,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from twodown.database import Base, constrain_to_literal, constrain_to_range
from twodown.rounds.fields import (
    AutoPressMode,
    EarlyEnd,
    Hole,
    JoinRole,
    Role,
    RoundFormat,
    RoundStatus,
    Team,
)


class Round(Base):
    """Every write to a round or its children first locks this row."""

    __tablename__ = "rounds"
    __table_args__ = (
        constrain_to_literal("format", RoundFormat),
        constrain_to_literal("auto_press_mode", AutoPressMode),
        constrain_to_literal("join_role", JoinRole),
        constrain_to_range("stake_cents", 100, 1_000_000),
        constrain_to_range("press_trigger", 1, 4),
        constrain_to_range("allowance_pct", 50, 100),
        constrain_to_range("starting_hole", 1, 18),
        CheckConstraint("format = 'fourball' OR allowance_pct = 100", name="singles_allowance"),
        CheckConstraint("cardinality(pars) = 18 AND pars <@ '{3,4,5,6}'", name="pars"),
        CheckConstraint(
            "cardinality(stroke_indexes) = 18"
            " AND stroke_indexes @> '{1,2,3,4,5,6,7,8,9,10,11,12,13,14,15,16,17,18}'",
            name="stroke_indexes",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    code: Mapped[str] = mapped_column(ForeignKey("codes.code"), unique=True)
    revision: Mapped[int]
    course_name: Mapped[str]
    format: Mapped[RoundFormat]
    currency: Mapped[str]
    stake_cents: Mapped[int]
    auto_press_mode: Mapped[AutoPressMode]
    press_trigger: Mapped[int]
    auto_press_total: Mapped[bool]
    allowance_pct: Mapped[int]
    starting_hole: Mapped[int]
    # Index 0 is hole 1.
    pars: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    stroke_indexes: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    players_may_score: Mapped[bool]
    join_role: Mapped[JoinRole]
    # Kept by the duels package, so that a write to a round with no duel skips its hooks.
    duel_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    card_updated_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]

    @property
    def status(self) -> RoundStatus:
        return "finished" if self.finished_at else "active"

    @property
    def holes(self) -> list[Hole]:
        return [
            Hole(number=index + 1, par=par, stroke_index=self.stroke_indexes[index])
            for index, par in enumerate(self.pars)
        ]

    @holes.setter
    def holes(self, holes: list[Hole]) -> None:
        self.pars = [hole.par for hole in holes]
        self.stroke_indexes = [hole.stroke_index for hole in holes]


class RoundChild:
    """A row that is keyed by its round and deleted with it."""

    round_id: Mapped[UUID] = mapped_column(
        ForeignKey("rounds.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


class Player(RoundChild, Base):
    __tablename__ = "players"
    __table_args__ = (
        constrain_to_literal("team", Team),
        constrain_to_range("handicap_index", 0, 54),
        CheckConstraint("char_length(name) BETWEEN 1 AND 24", name="name"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    handicap_index: Mapped[float] = mapped_column(Numeric(3, 1, asdecimal=False))
    team: Mapped[Team]


class Member(Base):
    """A device in a round. Its id stands for the device in responses and events."""

    __tablename__ = "members"
    __table_args__ = (
        constrain_to_literal("role", Role),
        CheckConstraint("role = 'host' OR (role = 'player') = (player_id IS NOT NULL)", "claim"),
        UniqueConstraint("device_id", "round_id"),
        UniqueConstraint("round_id", "player_id"),
        ForeignKeyConstraint(["round_id", "player_id"], ["players.round_id", "players.id"]),
        Index("uq_members_host", "round_id", unique=True, postgresql_where=text("role = 'host'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    round_id: Mapped[UUID] = mapped_column(ForeignKey("rounds.id", ondelete="CASCADE"))
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    display_name: Mapped[str]
    role: Mapped[Role]
    player_id: Mapped[UUID | None]
    joined_at: Mapped[datetime]


class Mute(RoundChild, Base):
    """Keyed by hardware, so that it survives a reinstall."""

    __tablename__ = "mutes"

    hardware_hash: Mapped[bytes] = mapped_column(primary_key=True)


class ScoreColumns:
    round_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    player_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    hole: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    gross: Mapped[int | None]
    is_picked_up: Mapped[bool]
    updated_at: Mapped[datetime]
    # A member id. It has no foreign key, because the score outlives a deleted member.
    entered_by: Mapped[UUID]


def build_score_constraints() -> tuple[CheckConstraint | ForeignKeyConstraint, ...]:
    return (
        ForeignKeyConstraint(
            ["round_id", "player_id"], ["players.round_id", "players.id"], ondelete="CASCADE"
        ),
        constrain_to_range("hole", 1, 18),
        constrain_to_range("gross", 1, 15),
        CheckConstraint("gross IS NULL OR NOT is_picked_up", name="pick_up"),
    )


class Score(ScoreColumns, Base):
    """The edit that stands in a cell."""

    __tablename__ = "scores"
    __table_args__ = build_score_constraints()

    operation_id: Mapped[UUID]


class ScoreEdit(ScoreColumns, Base):
    """Every accepted edit of a cell, including those that lost to a later one."""

    __tablename__ = "score_edits"
    __table_args__ = build_score_constraints()

    operation_id: Mapped[UUID] = mapped_column(primary_key=True)


class LateScore(ScoreColumns, Base):
    """An edit that was refused because the round had finished. Kept until the next finish."""

    __tablename__ = "late_scores"
    __table_args__ = build_score_constraints()

    operation_id: Mapped[UUID] = mapped_column(primary_key=True)


class ManualPress(RoundChild, Base):
    __tablename__ = "manual_presses"
    __table_args__ = (constrain_to_range("start_hole", 1, 18),)

    parent_key: Mapped[str] = mapped_column(primary_key=True)
    start_hole: Mapped[int] = mapped_column(primary_key=True)
    revision: Mapped[int]


class TermChange(RoundChild, Base):
    __tablename__ = "term_changes"

    revision: Mapped[int] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    changed_at: Mapped[datetime]
    field: Mapped[str]
    player_id: Mapped[UUID | None]
    previous_value: Mapped[object] = mapped_column(JSONB)
    value: Mapped[object] = mapped_column(JSONB)


class Settlement(RoundChild, Base):
    __tablename__ = "settlements"
    __table_args__ = (constrain_to_literal("early_end", EarlyEnd),)

    early_end: Mapped[EarlyEnd | None]
    net_cents_by_player: Mapped[dict[str, int]] = mapped_column(JSONB)
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    bets: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    computed_at: Mapped[datetime]


class AppliedOperation(RoundChild, Base):
    """An operation that has had its effect. Score writes are recorded in score_edits instead."""

    __tablename__ = "applied_operations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
