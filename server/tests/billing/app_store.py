"""A certificate chain shaped like Apple's, and the signed data that the App Store sends."""

import base64
import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from twodown.billing.apple import AppleVerifier

BUNDLE_ID = "com.twodown.app"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
START_TIME = datetime.now(UTC).replace(microsecond=0)


def get_time(days):
    return START_TIME + timedelta(days=days)


def get_timestamp(days):
    """Milliseconds since the epoch, `days` after the start of the test run."""
    return int(get_time(days).timestamp()) * 1000


@dataclass
class Identity:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def issue_identity(common_name, issuer=None, oid=None, expiry_days=365):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else name,
        subject_name=name,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_time(-365),
        not_valid_after=get_time(expiry_days),
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    return Identity(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))


class AppStore:
    def __init__(self, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, leaf_expiry_days=365):
        self.root = issue_identity("Root")
        self.intermediate = issue_identity("Intermediate", self.root, intermediate_oid)
        self.leaf = issue_identity("Leaf", self.intermediate, leaf_oid, leaf_expiry_days)
        self.x5c = [
            base64.b64encode(identity.certificate.public_bytes(serialization.Encoding.DER)).decode()
            for identity in (self.leaf, self.intermediate, self.root)
        ]
        self.original_transaction_id = str(uuid.uuid4().int)[:16]

    def create_verifier(self, accepts_test_purchases=False):
        return AppleVerifier(BUNDLE_ID, accepts_test_purchases, self.root.certificate)

    def sign_payload(self, payload):
        key = jwt.Key.load(self.leaf.key, "ES256")
        return jwt.encode(payload, key, "ES256", headers={"x5c": self.x5c})

    def build_transaction(self, **fields):
        return {
            "originalTransactionId": self.original_transaction_id,
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": "two_down_live_monthly",
            "type": "Auto-Renewable Subscription",
            "purchaseDate": get_timestamp(-10),
            "signedDate": get_timestamp(-10),
            "expiresDate": get_timestamp(20),
            **fields,
        }

    def sign_transaction(self, **fields):
        return self.sign_payload(self.build_transaction(**fields))

    def sign_renewal(self, **fields):
        return self.sign_payload({"autoRenewStatus": 1, "signedDate": get_timestamp(0), **fields})

    def sign_notification(self, notification_type, notification_id=None, **data):
        return self.sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(notification_id or uuid.uuid4()),
                "version": "2.0",
                "signedDate": get_timestamp(0),
                "data": {"bundleId": BUNDLE_ID, "environment": "Production", **data},
            }
        )
