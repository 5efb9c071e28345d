"""A client for the two Google Play Developer API methods that billing uses."""

import re
import time
from datetime import datetime
from http import HTTPStatus

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, Field, SecretStr, ValidationError
from pydantic.alias_generators import to_camel

from twodown.billing.errors import InvalidPurchaseError, StoreUnavailableError

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10
ASSERTION_LIFETIME_SECONDS = 3600
ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS = 60
# The token becomes a URL path segment, so it must not hold a slash or start with a dot.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1023}", re.ASCII)
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class ServiceAccount(BaseModel):
    """The fields of a Google Cloud service account's JSON key."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class GoogleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class AutoRenewingPlan(GoogleModel):
    auto_renew_enabled: bool = False


class OfferPhase(GoogleModel):
    # An empty object when the phase applies.
    free_trial: dict[str, object] | None = None


class LineItem(GoogleModel):
    product_id: str
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    offer_phase: OfferPhase = OfferPhase()


class SubscriptionPurchase(GoogleModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    start_time: datetime | None = None
    linked_purchase_token: str | None = None
    # An empty object for a license tester's purchase.
    test_purchase: dict[str, object] | None = None


class GooglePlayApi:
    def __init__(
        self, package_name: str, service_account: ServiceAccount, api_url: str = API_URL
    ) -> None:
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._service_account = service_account
        self._signing_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
        self._ssl_context = httpx.create_ssl_context()
        self._access_token = ""
        self._access_token_expires_at = 0.0

    async def get_subscription(self, purchase_token: str) -> SubscriptionPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidPurchaseError("proof is not a Google Play purchase token")
        response = await self._call_api("GET", f"subscriptionsv2/tokens/{purchase_token}")
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidPurchaseError(
                f"Google Play rejected the purchase token with status {response.status_code}"
            )
        check_status(response, "subscriptionsv2.get")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("subscriptionsv2.get returned an invalid body") from error

    async def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        response = await self._call_api(
            "POST", f"subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
        )
        check_status(response, "subscriptions.acknowledge")

    async def _call_api(self, method: str, path: str) -> httpx.Response:
        # A client per call: the API and the worker's tasks run on different event loops.
        async with httpx.AsyncClient(
            timeout=REQUEST_TIMEOUT_SECONDS, verify=self._ssl_context
        ) as client:
            try:
                access_token = await self._get_access_token(client)
                return await client.request(
                    method,
                    f"{self._purchases_url}/{path}",
                    headers={"Authorization": f"Bearer {access_token}"},
                    json={} if method == "POST" else None,
                )
            except httpx.HTTPError as error:
                raise StoreUnavailableError(
                    f"Google Play request failed with {type(error).__name__}"
                ) from error

    async def _get_access_token(self, client: httpx.AsyncClient) -> str:
        now = time.time()
        if now < self._access_token_expires_at:
            return self._access_token

        account = self._service_account
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": int(now),
            "exp": int(now) + ASSERTION_LIFETIME_SECONDS,
        }
        response = await client.post(
            account.token_uri,
            data={
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": jwt.encode(claims, self._signing_key, "RS256"),
            },
        )
        check_status(response, "OAuth token request")
        token = AccessToken.model_validate_json(response.content)
        self._access_token = token.access_token
        self._access_token_expires_at = now + token.expires_in - ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS
        return self._access_token


def check_status(response: httpx.Response, operation: str) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"Google {operation} returned status {response.status_code}")
