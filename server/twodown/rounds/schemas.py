from collections import Counter
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from twodown.duels.fields import DuelSummary
from twodown.live.schemas import LiveSummary
from twodown.rounds.fields import (
    AllowancePct,
    AutoPressMode,
    BetKey,
    Cents,
    CourseName,
    Currency,
    EarlyEnd,
    HandicapIndex,
    Holes,
    JoinRole,
    ManualPress,
    PressTrigger,
    Role,
    RoundFormat,
    RoundStatus,
    ScoreCell,
    Segment,
    SettlementLine,
    StakeCents,
    Team,
)
from twodown.schemas import DisplayName, Event, HoleNumber, Schema, Timestamp

MAX_CELL_COUNT = 4 * 18
MAX_MANUAL_PRESS_COUNT = 50


class Operation(Schema):
    operation_id: UUID = Field(description="Made on the phone. A repeat has no second effect.")


class EnginePlayer(Schema):
    id: UUID
    handicap_index: HandicapIndex
    team: Team


class PlayerInput(EnginePlayer):
    name: DisplayName


class Player(PlayerInput):
    is_claimed: bool


def validate_teams(players: list[PlayerInput]) -> list[PlayerInput]:
    if len({player.id for player in players}) != len(players):
        raise ValueError("player ids must be unique")
    team_sizes = Counter(player.team for player in players)
    if team_sizes["A"] != team_sizes["B"]:
        raise ValueError(f"teams must be equal, got A={team_sizes['A']} and B={team_sizes['B']}")
    return players


Players = Annotated[
    list[PlayerInput], Field(min_length=2, max_length=4), AfterValidator(validate_teams)
]


class MatchRules(Schema):
    stake_cents: StakeCents
    auto_press_mode: AutoPressMode
    press_trigger: PressTrigger
    auto_press_total: bool
    allowance_pct: AllowancePct
    starting_hole: HoleNumber
    holes: Holes


class RoundDetails(MatchRules):
    id: UUID
    course_name: CourseName
    format: RoundFormat
    currency: Currency
    players_may_score: bool
    join_role: JoinRole = Field(description="`viewer`: the code admits viewers only.")
    created_at: Timestamp


class RoundCreate(RoundDetails):
    players: Players
    host_name: DisplayName | None = Field(None, description="Defaults to the host's player.")
    host_player_id: UUID | None = Field(None, description="The player that the host claims.")

    @model_validator(mode="after")
    def validate_player_count(self) -> Self:
        expected_count = 2 if self.format == "singles" else 4
        if len(self.players) != expected_count:
            raise ValueError(
                f"format {self.format} takes {expected_count} players, got {len(self.players)}"
            )
        return self


class RoundUpdate(Operation):
    """An omitted field is unchanged. `players` lists every player of the round."""

    course_name: CourseName | None = None
    currency: Currency | None = None
    stake_cents: StakeCents | None = None
    auto_press_mode: AutoPressMode | None = None
    press_trigger: PressTrigger | None = None
    auto_press_total: bool | None = None
    allowance_pct: AllowancePct | None = None
    starting_hole: HoleNumber | None = None
    holes: Holes | None = None
    players: Players | None = None
    players_may_score: bool | None = None
    join_role: JoinRole | None = None


class ScoreInput(ScoreCell, Operation):
    updated_at: Timestamp


class Score(ScoreInput):
    entered_by_name: str | None = Field(description="Null once that member's data is deleted.")


class ScoresWrite(Schema):
    scores: list[ScoreInput] = Field(min_length=1, max_length=MAX_CELL_COUNT)

    @model_validator(mode="after")
    def validate_unique_cells(self) -> Self:
        if len({(score.player_id, score.hole) for score in self.scores}) != len(self.scores):
            raise ValueError("scores must name each playerId and hole at most once")
        return self


class ScoresResult(Schema):
    revision: int
    scores: list[Score] = Field(description="The value that now stands in each written cell.")
    card_updated_at: Timestamp | None


class ScoreHistory(Schema):
    edits: list[Score] = Field(description="The cell's edits, latest first.")


class ManualPressWrite(ManualPress, Operation):
    pass


class ManualPressesResult(Schema):
    revision: int
    manual_presses: list[ManualPress]


class EngineInputs(MatchRules):
    """The argument of evaluateRound."""

    players: list[EnginePlayer] = Field(max_length=4)
    scores: list[ScoreCell] = Field(max_length=MAX_CELL_COUNT)
    manual_presses: list[ManualPress] = Field(max_length=MAX_MANUAL_PRESS_COUNT)


class SettledBet(Schema):
    key: BetKey
    parent_key: BetKey | None
    segment: Segment
    start_hole: HoleNumber
    end_hole: HoleNumber
    kind: Literal["base", "press"]
    opened_by: Literal["auto", "manual"] | None
    status: Literal["pending", "live", "closed"]
    result: Literal["A", "B", "halved"] | None
    margin: int = Field(ge=-18, le=18)
    holes_remaining: int = Field(ge=0, le=18)


class SettlementAmounts(Schema):
    early_end: EarlyEnd | None = Field(description="What became of live bets, if ended early.")
    net_cents_by_player: dict[UUID, Cents]
    lines: list[SettlementLine] = Field(max_length=6)


class Settlement(SettlementAmounts):
    computed_at: Timestamp


class RoundFinish(SettlementAmounts, Operation):
    inputs: EngineInputs
    bets: list[SettledBet] = Field(min_length=3)


class RoundJoin(Schema):
    display_name: DisplayName
    player_id: UUID | None = Field(
        None, description="The player to claim. Without one, a new member is a viewer."
    )


class Member(Schema):
    id: UUID = Field(description="Valid in this round only; the `authorId` of their posts.")
    display_name: str
    role: Role
    player_id: UUID | None
    is_muted: bool
    joined_at: Timestamp


class Membership(Member):
    can_score: bool


class MemberList(Schema):
    members: list[Member] = Field(description="The host, then players, then viewers.")


class TermChange(Schema):
    """A change that the host made after the first score, and that can change who pays."""

    revision: int
    changed_at: Timestamp
    field: Literal[
        "stakeCents",
        "currency",
        "autoPressMode",
        "pressTrigger",
        "autoPressTotal",
        "allowancePct",
        "startingHole",
        "holes",
        "handicapIndex",
        "team",
    ]
    player_id: UUID | None = Field(description="Set for `handicapIndex` and `team`.")
    previous_value: bool | int | float | str | None = Field(description="Null for `holes`.")
    value: bool | int | float | str | None


class RoundSnapshot(RoundDetails):
    code: str
    status: RoundStatus
    revision: int
    players: list[Player]
    scores: list[Score]
    manual_presses: list[ManualPress]
    term_changes: list[TermChange] = Field(description="The latest 20, oldest first.")
    settlement: Settlement | None
    finished_at: Timestamp | None
    card_updated_at: Timestamp | None
    viewer_count: int
    live: LiveSummary | None
    duel: DuelSummary | None = Field(description="Shown to the host and players only.")
    membership: Membership | None = Field(description="Null unless the caller is a member.")
    late_scores: list[Score] = Field(
        description="Scores refused since the latest finish. Shown to the host only."
    )


class ScoreEvent(Event):
    type: Literal["score"] = "score"
    scores: list[Score]
    card_updated_at: Timestamp


class BetEvent(Event):
    type: Literal["bet"] = "bet"
    manual_presses: list[ManualPress] = Field(description="The round's whole list.")


StateReason = Literal[
    "updated",
    "finished",
    "reopened",
    "deleted",
    "player_joined",
    "members_changed",
    "late_score",
    "content_removed",
    "live",
    "duel",
]


class StateEvent(Event):
    """The snapshot changed in a way that no other event carries; the client refetches it."""

    type: Literal["state"] = "state"
    reason: StateReason
    joined_name: str | None = Field(None, description="Set for `player_joined`.")
