"""Verifies data that the App Store signed: a JWS whose `x5c` header holds the certificate chain."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification

from forkmark.entitlements.stores.base import InvalidReceiptError

ALGORITHM = "ES256"
# Apple's root also certifies developers' own keys. These extensions mark the App Store's.
SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    # A header or claim that is missing, or has the wrong type or range.
    KeyError,
    TypeError,
    ValueError,
    OverflowError,
)


def decode_signed_payload(token: str, roots: list[x509.Certificate]) -> dict[str, Any]:
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        # A transaction outlives its certificate, so the chain is checked as of the signature.
        signed_at = datetime.fromtimestamp(unverified["payload"]["signedDate"] / 1000, UTC)
        public_key = verify_chain(unverified["header"]["x5c"], roots, signed_at)
        return jwt.decode(token, jwt.Key.load(public_key, ALGORITHM), [ALGORITHM])
    except _VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"JWS verification raised {type(error).__name__}") from None


def verify_chain(
    encoded_chain: list[str], roots: list[x509.Certificate], signed_at: datetime
) -> EllipticCurvePublicKey:
    """Return the signer's key. The root in `encoded_chain` is ignored in favour of `roots`."""
    signer, intermediate, _root = (
        x509.load_der_x509_certificate(b64decode(encoded)) for encoded in encoded_chain
    )
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store(roots))
        .time(signed_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    verified_chain = verifier.verify(signer, [intermediate]).chain
    verified_chain[0].extensions.get_extension_for_oid(SIGNER_OID)
    verified_chain[1].extensions.get_extension_for_oid(INTERMEDIATE_OID)
    public_key = signer.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The signer's key is not an elliptic-curve key.")
    return public_key
