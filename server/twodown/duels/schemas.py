from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from twodown.duels.fields import DuelFormat, DuelStatus
from twodown.realtime.schemas import HeartbeatEvent, ViewersEvent
from twodown.rounds.fields import (
    AutoPressMode,
    HandicapIndex,
    PressTrigger,
    ScoreCell,
    StakeCents,
    Team,
)
from twodown.rounds.schemas import MatchRules, SettledBet, Settlement, SettlementAmounts
from twodown.schemas import Event, Schema, Timestamp


class DuelLineup(Schema):
    round_id: UUID
    player_ids: list[UUID] = Field(
        min_length=2, max_length=4, description="The round's players who play in the duel."
    )


class DuelCreate(DuelLineup):
    id: UUID = Field(description="Made on the phone. A repeat returns the same duel.")
    format: DuelFormat
    stake_cents: StakeCents
    auto_press_mode: AutoPressMode
    press_trigger: PressTrigger
    auto_press_total: bool


class DuelJoin(DuelLineup):
    revision: int = Field(description="The revision of the snapshot whose terms were accepted.")


class DuelPlayer(Schema):
    id: UUID
    name: str
    handicap_index: HandicapIndex


class DuelGroup(Schema):
    """One side. It never carries its round's id or code."""

    players: list[DuelPlayer]
    scores: list[ScoreCell] = Field(
        description="Empty while the duel is open. Once a round is deleted, the settled scores."
    )
    round_revision: int = Field(description="The round's revision at its last effect on the duel.")
    is_finished: bool
    is_deleted: bool


class DuelTerms(MatchRules):
    id: UUID
    code: str
    status: DuelStatus
    revision: int
    format: DuelFormat
    course_name: str
    currency: str
    created_at: Timestamp


class DuelSnapshot(DuelTerms):
    side_a: DuelGroup
    side_b: DuelGroup | None
    settlement: Settlement | None = Field(description="The latest one; kept while under review.")


class DuelSettle(SettlementAmounts):
    early_end: Literal["void"] | None
    round_revision_a: int
    round_revision_b: int
    bets: list[SettledBet] = Field(min_length=3)


class DuelScoreEvent(Event):
    type: Literal["score"] = "score"
    side: Team
    round_revision: int
    scores: list[ScoreCell]


DuelStateReason = Literal["linked", "updated", "settled", "cancelled", "round_deleted"]


class DuelStateEvent(Event):
    """The snapshot changed in more than its scores; the client refetches it."""

    type: Literal["state"] = "state"
    reason: DuelStateReason


class DuelEvent(
    RootModel[
        Annotated[
            DuelScoreEvent | DuelStateEvent | ViewersEvent | HeartbeatEvent,
            Field(discriminator="type"),
        ]
    ]
):
    """A frame of the socket at /duels/{code}/socket."""
