"""Imports every domain's models, so that `Base.metadata` is complete for Alembic."""

from twodown.billing import models as billing
from twodown.chat import models as chat
from twodown.codes import models as codes
from twodown.database import Base
from twodown.devices import models as devices
from twodown.duels import models as duels
from twodown.live import models as live
from twodown.moments import models as moments
from twodown.rounds import models as rounds

__all__ = ["Base", "billing", "chat", "codes", "devices", "duels", "live", "moments", "rounds"]
