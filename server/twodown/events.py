"""The frames of each socket. OpenAPI has no WebSocket routes, so they are added as schemas."""

from typing import Annotated

from pydantic import BaseModel, Field, RootModel

from twodown.chat.schemas import ChatEvent
from twodown.duels.schemas import DuelEvent
from twodown.moments.schemas import MomentEvent
from twodown.realtime.schemas import HeartbeatEvent, ViewersEvent
from twodown.rounds.schemas import BetEvent, ScoreEvent, StateEvent


class RoundEvent(
    RootModel[
        Annotated[
            ScoreEvent
            | BetEvent
            | ChatEvent
            | MomentEvent
            | ViewersEvent
            | StateEvent
            | HeartbeatEvent,
            Field(discriminator="type"),
        ]
    ]
):
    """A frame of the socket at /rounds/{code}/socket."""


SOCKET_SCHEMAS: list[type[BaseModel]] = [RoundEvent, DuelEvent]
