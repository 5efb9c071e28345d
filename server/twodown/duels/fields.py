"""Duel types that the rounds package also imports."""

from typing import Literal
from uuid import UUID

from twodown.rounds.fields import Team
from twodown.schemas import Schema

DuelFormat = Literal["bestBall2", "bestBall4", "aggregate2"]
DuelStatus = Literal["open", "linked", "finished", "underReview", "void"]


class DuelSummary(Schema):
    """A round's link to its duel."""

    id: UUID
    code: str
    side: Team
