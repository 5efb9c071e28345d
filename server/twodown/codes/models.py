from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from twodown.database import Base, constrain_to_literal

CodeKind = Literal["round", "duel"]


class Code(Base):
    """Every code ever assigned. Rows outlive their owner, so that no code is reused."""

    __tablename__ = "codes"
    __table_args__ = (
        CheckConstraint("code ~ '^[A-HJ-NP-Z2-9]{6}$'", name="code"),
        constrain_to_literal("kind", CodeKind),
        UniqueConstraint("kind", "owner_id"),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[CodeKind]
    owner_id: Mapped[UUID]
