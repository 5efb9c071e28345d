"""Picks up Google's renewals, cancellations and refunds, which the server is not notified of."""

from datetime import timedelta

import structlog
from sqlalchemy import and_, or_, select

from twodown.billing.errors import InvalidPurchaseError, StoreUnavailableError
from twodown.billing.models import Subscription
from twodown.billing.subscriptions import filter_not_replaced, save_subscription
from twodown.clock import get_current_time
from twodown.context import Context

logger = structlog.get_logger()

MAX_REPORT_AGE = timedelta(hours=12)
# Google answers for a purchase token until 60 days after its expiry.
PURCHASE_TOKEN_RETENTION = timedelta(days=60)
MAX_CONSECUTIVE_FAILURE_COUNT = 10


async def list_due_purchase_tokens(context: Context) -> list[str]:
    """List the subscriptions with an old report, or that have expired since their last one."""
    current_time = get_current_time()
    purchase_tokens = await context.session.scalars(
        select(Subscription.purchase_id)
        .where(
            Subscription.store == "google",
            Subscription.expires_at > current_time - PURCHASE_TOKEN_RETENTION,
            filter_not_replaced(),
            or_(
                Subscription.reported_at < current_time - MAX_REPORT_AGE,
                and_(
                    Subscription.reported_at < Subscription.expires_at,
                    Subscription.expires_at <= current_time,
                ),
            ),
        )
        .order_by(Subscription.reported_at)
    )
    return list(purchase_tokens)


async def refresh_google_subscriptions(context: Context) -> None:
    """A subscription that fails to refresh keeps its state and is due again in the next run."""
    verifier = context.integrations.purchase_verifiers.get("google")
    if verifier is None:
        return
    purchase_tokens = await list_due_purchase_tokens(context)
    await context.commit()

    failure_count = 0
    for purchase_token in purchase_tokens:
        try:
            purchase = await verifier.verify_purchase(purchase_token)
        except InvalidPurchaseError as error:
            logger.warning("google_refresh_refused", reason=error.message)
        except StoreUnavailableError as error:
            logger.warning("google_refresh_failed", reason=error.message)
            failure_count += 1
            if failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
                return
        else:
            failure_count = 0
            await save_subscription(context.session, purchase)
            await context.commit()
