from twodown.errors import ApiError


class SubscriptionRequiredError(ApiError):
    status_code = 402
    code = "subscription_required"
    message = "This device has no active Two Down Live subscription"


class InvalidPurchaseError(ApiError):
    status_code = 422
    code = "invalid_purchase"
    message = "The store does not confirm this purchase"


class StoreNotConfiguredError(ApiError):
    status_code = 409
    code = "store_not_configured"
    message = "This server is not configured to verify purchases from this store"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"
    message = "The store's API is unavailable"
