"""Verification of App Store signed data: a JWS whose x5c header chains to a pinned root."""

import base64
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import BaseModel, BeforeValidator, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from twodown.billing.errors import InvalidPurchaseError

ROOT_CERTIFICATE_PATH = Path(__file__).with_name("AppleRootCA-G3.pem")
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CHAIN_LENGTH = 3
CHAIN_ERRORS = (ValueError, TypeError, InvalidSignature, UnsupportedAlgorithm, x509.InvalidVersion)


def parse_milliseconds(value: object) -> datetime:
    if not isinstance(value, int | float):
        raise ValueError(f"expected milliseconds since the epoch, got {type(value).__name__}")
    return datetime.fromtimestamp(value / 1000, UTC)


Timestamp = Annotated[datetime, BeforeValidator(parse_milliseconds)]


class AppleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class SignedPayload(AppleModel):
    signed_date: Timestamp


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def load_root_certificate() -> x509.Certificate:
    return x509.load_pem_x509_certificate(ROOT_CERTIFICATE_PATH.read_bytes())


def decode_signed_payload(
    jws: str, payload_type: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    """Returns the payload of `jws`, or raises InvalidPurchaseError."""
    try:
        leaf, intermediate = verify_chain(
            jwt.get_unverified_header(jws).get("x5c"), root_certificate
        )
        public_key = leaf.public_key()
        if not isinstance(public_key, ec.EllipticCurvePublicKey):
            raise InvalidPurchaseError("leaf certificate must have an elliptic-curve key")
        claims = jwt.decode(jws, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        payload = payload_type.model_validate(claims)
    except jwt.PyJWTError as error:
        raise InvalidPurchaseError(
            f"signed data is not a valid ES256 JWS: {type(error).__name__}"
        ) from error
    except ValidationError as error:
        raise InvalidPurchaseError(f"signed data is not a {payload_type.__name__}") from error

    # Signed data outlives its certificates, so validity is checked at the signing time.
    for certificate in (leaf, intermediate, root_certificate):
        not_before, not_after = certificate.not_valid_before_utc, certificate.not_valid_after_utc
        if not not_before <= payload.signed_date <= not_after:
            raise InvalidPurchaseError(
                f"certificate {certificate.subject.rfc4514_string()} "
                f"is not valid at signedDate {payload.signed_date.isoformat()}"
            )
    return payload


def verify_chain(
    x5c: object, root_certificate: x509.Certificate
) -> tuple[x509.Certificate, x509.Certificate]:
    """Returns the leaf and the intermediate. The root in `x5c` is ignored for the pinned one."""
    if not isinstance(x5c, list) or len(x5c) != CHAIN_LENGTH:
        raise InvalidPurchaseError(f"x5c header must hold {CHAIN_LENGTH} certificates")
    try:
        leaf, intermediate = (
            x509.load_der_x509_certificate(base64.b64decode(encoded)) for encoded in x5c[:2]
        )
        intermediate.verify_directly_issued_by(root_certificate)
        leaf.verify_directly_issued_by(intermediate)
    except CHAIN_ERRORS as error:
        raise InvalidPurchaseError("x5c header does not chain to the pinned root") from error

    for certificate, oid in ((leaf, LEAF_OID), (intermediate, INTERMEDIATE_OID)):
        if all(extension.oid != oid for extension in certificate.extensions):
            raise InvalidPurchaseError(f"certificate lacks the extension {oid.dotted_string}")
    return leaf, intermediate
