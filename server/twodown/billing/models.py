from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from twodown.billing.verification import Plan, Store
from twodown.database import Base, constrain_to_literal


class Subscription(Base):
    """The latest state that a store has reported. The fields are those of VerifiedPurchase."""

    __tablename__ = "subscriptions"
    __table_args__ = (
        UniqueConstraint("store", "purchase_id"),
        constrain_to_literal("store", Store),
        constrain_to_literal("plan", Plan),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    store: Mapped[Store]
    purchase_id: Mapped[str]
    plan: Mapped[Plan]
    is_trial: Mapped[bool]
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    is_revoked: Mapped[bool]
    replaced_purchase_id: Mapped[str | None] = mapped_column(index=True)
    will_renew: Mapped[bool | None]
    grace_expires_at: Mapped[datetime | None]
    renewal_reported_at: Mapped[datetime | None]

    @property
    def access_expires_at(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)

    def is_active(self, current_time: datetime) -> bool:
        return not self.is_revoked and current_time < self.access_expires_at


class Entitlement(Base):
    """Lets a device use a subscription."""

    __tablename__ = "entitlements"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    subscription_id: Mapped[UUID] = mapped_column(
        ForeignKey("subscriptions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    linked_at: Mapped[datetime]


class AppleNotification(Base):
    """A notification that has been applied. Apple sends one again until it gets a 200."""

    __tablename__ = "apple_notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]
