"""Value types that rounds and duels share."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from twodown.schemas import HoleNumber, Printable, Schema, constrain_text

RoundFormat = Literal["singles", "fourball"]
RoundStatus = Literal["active", "finished"]
AutoPressMode = Literal["off", "standard", "degenerate"]
Team = Literal["A", "B"]
Segment = Literal["front", "back", "total"]
Role = Literal["host", "player", "viewer"]
JoinRole = Literal["player", "viewer"]
EarlyEnd = Literal["void", "pay"]

SEGMENT_HOLES = {"front": range(1, 10), "back": range(10, 19), "total": range(1, 19)}


def validate_tenths(handicap_index: float) -> float:
    if round(handicap_index, 1) != handicap_index:
        raise ValueError(f"handicapIndex must have at most one decimal, got {handicap_index}")
    return handicap_index


CourseName = Annotated[str, constrain_text(80), Printable]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$", description="ISO 4217 code.")]
StakeCents = Annotated[int, Field(ge=100, le=1_000_000, multiple_of=100)]
Cents = Annotated[int, Field(ge=-(10**13), le=10**13)]
PressTrigger = Annotated[int, Field(ge=1, le=4)]
AllowancePct = Annotated[int, Field(ge=50, le=100, multiple_of=5)]
HandicapIndex = Annotated[float, Field(ge=0, le=54), AfterValidator(validate_tenths)]
BetKey = Annotated[str, Field(pattern=r"^(front|back|total)(/([1-9]|1[0-8])){0,18}$")]


class Hole(Schema):
    number: HoleNumber
    par: int = Field(ge=3, le=6)
    stroke_index: int = Field(ge=1, le=18)


def validate_holes(holes: list[Hole]) -> list[Hole]:
    if len({hole.number for hole in holes}) != len(holes):
        raise ValueError("each hole number 1-18 must appear once")
    if len({hole.stroke_index for hole in holes}) != len(holes):
        raise ValueError("each strokeIndex 1-18 must appear once")
    return sorted(holes, key=lambda hole: hole.number)


Holes = Annotated[list[Hole], Field(min_length=18, max_length=18), AfterValidator(validate_holes)]


class ScoreCell(Schema):
    """A holed score, a pick-up, or a cleared cell (neither)."""

    player_id: UUID
    hole: HoleNumber
    gross: Annotated[int, Field(ge=1, le=15, strict=True)] | None
    is_picked_up: bool

    @property
    def is_cleared(self) -> bool:
        return self.gross is None and not self.is_picked_up

    @model_validator(mode="after")
    def validate_pick_up(self) -> Self:
        if self.is_picked_up and self.gross is not None:
            raise ValueError(f"gross must be null when isPickedUp is true, got {self.gross}")
        return self


class ManualPress(Schema):
    parent_key: BetKey
    start_hole: HoleNumber

    @model_validator(mode="after")
    def validate_start_hole(self) -> Self:
        segment = self.parent_key.partition("/")[0]
        if self.start_hole not in SEGMENT_HOLES[segment]:
            raise ValueError(f"startHole {self.start_hole} is not in segment {segment}")
        return self


class SettlementLine(Schema):
    from_player_id: UUID
    to_player_id: UUID
    amount_cents: Annotated[Cents, Field(gt=0)]
