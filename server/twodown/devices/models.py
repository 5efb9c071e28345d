from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from twodown.database import Base


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    # Stable across reinstalls. A browser has no hardware id, so its device id is hashed instead.
    hardware_hash: Mapped[bytes]
    created_at: Mapped[datetime]
