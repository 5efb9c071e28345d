from typing import Literal

from twodown.schemas import Event


class MomentEvent(Event):
    type: Literal["moment"] = "moment"
