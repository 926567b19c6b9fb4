"""Verifies data that the App Store signed: an ES256 JWS with an x5c certificate chain."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric import ec

from billing.stores.base import InvalidReceiptError

CHAIN_LENGTH = 3
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    InvalidSignature,
    KeyError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


def parse_milliseconds(epoch_milliseconds: float) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)


def verify_chain(encoded_chain: list[str], root: x509.Certificate) -> list[x509.Certificate]:
    """Return [leaf, intermediate, root]. The chain's own third certificate is never trusted."""
    if len(encoded_chain) != CHAIN_LENGTH:
        raise InvalidReceiptError(f"x5c must have {CHAIN_LENGTH} certificates.")
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(encoded_certificate, validate=True))
        for encoded_certificate in encoded_chain[:2]
    )
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("The intermediate certificate is not a CA.")
    # Apple's root also certifies developers' keys; only these OIDs mark the App Store's own.
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    return [leaf, intermediate, root]


def decode_signed_payload(signed_payload: str, root: x509.Certificate) -> dict[str, Any]:
    try:
        chain = verify_chain(jwt.get_unverified_header(signed_payload)["x5c"], root)
        public_key = chain[0].public_key()
        if not isinstance(public_key, ec.EllipticCurvePublicKey):
            raise InvalidReceiptError("The leaf certificate has no elliptic-curve key.")
        key = jwt.Key.load(public_key, "ES256")
        payload: dict[str, Any] = jwt.decode(signed_payload, key, algorithms=["ES256"])
        signed_at = parse_milliseconds(payload["signedDate"])
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"JWS verification failed: {type(error).__name__}.") from error

    # A device can hold a transaction for longer than the certificate that signed it is valid.
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError("A certificate was not valid at signedDate.")
    return payload
