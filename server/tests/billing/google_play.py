"""A local HTTP server with the token endpoint and two Google Play Developer API methods."""

import json
import re
import uuid
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.billing.app_store import get_time
from twodown.billing.google import GoogleVerifier
from twodown.billing.google_api import GooglePlayApi, ServiceAccount

PACKAGE_NAME = "com.twodown.app"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
GET_PATTERN = re.compile(rf"{PURCHASES_PATH}/subscriptionsv2/tokens/(.+)")
ACKNOWLEDGE_PATTERN = re.compile(rf"{PURCHASES_PATH}/subscriptions/\w+/tokens/(.+):acknowledge")
ACCESS_TOKEN = "local-access-token"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class GooglePlayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_json(*self.server.handle_api_call(self.path, self.headers["Authorization"]))

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if self.path == "/token":
            self.send_json(*self.server.issue_access_token(parse_qs(body)))
        else:
            self.do_GET()

    def send_json(self, status, body):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *_args):
        pass


class GooglePlay(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), GooglePlayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.subscriptions = {}
        self.failure_statuses = {}
        self.acknowledge_status = 200
        self.token_request_count = 0
        self.api_request_count = 0

    def build_service_account(self):
        private_key = SERVICE_ACCOUNT_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        return {
            "client_email": "billing@twodown.test",
            "private_key": private_key.decode(),
            "token_uri": f"{self.url}/token",
        }

    def create_verifier(self, accepts_test_purchases=False):
        account = ServiceAccount(**self.build_service_account())
        api = GooglePlayApi(PACKAGE_NAME, account, self.url)
        return GoogleVerifier(api, accepts_test_purchases)

    def set_subscription(
        self, token=None, state="ACTIVE", expiry_days=20, line_item=None, **fields
    ):
        """Creates or replaces a subscription and returns its purchase token."""
        token = token or f"purchase.{uuid.uuid4()}"
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": get_time(-10).isoformat(),
            "lineItems": [
                {
                    "productId": "two_down_live_yearly",
                    "expiryTime": get_time(expiry_days).isoformat(),
                    "autoRenewingPlan": {"autoRenewEnabled": True} if state == "ACTIVE" else {},
                    "offerPhase": {"basePrice": {}},
                    **(line_item or {}),
                }
            ],
            **fields,
        }
        return token

    def is_acknowledged(self, token):
        return self.subscriptions[token]["acknowledgementState"].endswith("_ACKNOWLEDGED")

    def issue_access_token(self, form):
        self.token_request_count += 1
        claims = jwt.decode(
            form["assertion"][0],
            jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            algorithms=["RS256"],
            audience=f"{self.url}/token",
        )
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return 400, {"error": "invalid_scope"}
        return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def handle_api_call(self, path, authorization):
        self.api_request_count += 1
        if authorization != f"Bearer {ACCESS_TOKEN}":
            return 401, {}
        if match := ACKNOWLEDGE_PATTERN.fullmatch(path):
            if self.acknowledge_status == 200:
                subscription = self.subscriptions[match[1]]
                subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return self.acknowledge_status, {}
        token = GET_PATTERN.fullmatch(path)[1]
        if token in self.failure_statuses:
            return self.failure_statuses[token], {}
        return (200, self.subscriptions[token]) if token in self.subscriptions else (400, {})
