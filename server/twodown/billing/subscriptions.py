"""Stores what the stores report, whatever the order in which the reports arrive."""

from uuid import uuid4

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from twodown.billing.models import Subscription
from twodown.billing.verification import Renewal, VerifiedPurchase


def filter_not_replaced() -> ColumnElement[bool]:
    """Exclude a subscription that a later Google purchase names as its linkedPurchaseToken."""
    successor = aliased(Subscription)
    return ~exists().where(
        successor.store == Subscription.store,
        successor.replaced_purchase_id == Subscription.purchase_id,
    )


async def save_subscription(session: AsyncSession, purchase: VerifiedPurchase) -> Subscription:
    """Apply `purchase` unless a newer report is stored. The returned row is locked."""
    key = {"store": purchase.store, "purchase_id": purchase.purchase_id}
    state = {
        "plan": purchase.plan,
        "is_trial": purchase.is_trial,
        "purchased_at": purchase.purchased_at,
        "expires_at": purchase.expires_at,
        "reported_at": purchase.reported_at,
        "is_revoked": purchase.is_revoked,
    }
    await session.execute(
        insert(Subscription).values(id=uuid4(), **key, **state).on_conflict_do_nothing()
    )
    subscription = (
        await session.scalars(
            select(Subscription)
            .filter_by(**key)
            .with_for_update()
            .execution_options(populate_existing=True)
        )
    ).one()

    # The purchase time comes first, so that the refund of a past period leaves the current one.
    # The report time comes second, so that a transaction signed before a refund cannot undo it.
    stored_order = (subscription.purchased_at, subscription.reported_at)
    if (purchase.purchased_at, purchase.reported_at) > stored_order:
        for column_name, value in state.items():
            setattr(subscription, column_name, value)
    if purchase.renewal:
        apply_renewal(subscription, purchase.renewal)
    if purchase.replaced_purchase_id:
        subscription.replaced_purchase_id = purchase.replaced_purchase_id
    return subscription


def apply_renewal(subscription: Subscription, renewal: Renewal) -> None:
    if subscription.renewal_reported_at and subscription.renewal_reported_at > renewal.reported_at:
        return
    subscription.will_renew = renewal.will_renew
    subscription.grace_expires_at = renewal.grace_expires_at
    subscription.renewal_reported_at = renewal.reported_at
