from typing import Self

from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings

from twodown.rate_limits import RateLimit


class BillingSettings(BaseSettings):
    apple_bundle_id: str | None = None
    google_package_name: str | None = None
    # The JSON key of a service account with access to the app in Play Console.
    google_service_account_path: FilePath | None = None
    # Apple's Sandbox (TestFlight, App Review) and Google's license testers, who pay nothing.
    accepts_test_purchases: bool = False
    purchase_rate_limit: RateLimit = "120/hour"

    @model_validator(mode="after")
    def check_google_settings(self) -> Self:
        if bool(self.google_package_name) != bool(self.google_service_account_path):
            raise ValueError(
                "GOOGLE_PACKAGE_NAME and GOOGLE_SERVICE_ACCOUNT_PATH must be set together"
            )
        return self
