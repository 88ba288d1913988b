"""A certificate chain in the shape of the App Store's, and JWS tokens signed with it."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from forkmark.clock import get_current_time

SIGNER_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
CERTIFICATE_LIFETIME = timedelta(days=30)


def create_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


def issue_certificate(name, key, issuer_name, issuer_key, *, is_ca, oid=None):
    now = get_current_time()
    usage = dict.fromkeys(
        ["content_commitment", "key_encipherment", "data_encipherment", "key_agreement"], False
    ) | {"encipher_only": False, "decipher_only": False}
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - CERTIFICATE_LIFETIME)
        .not_valid_after(now + CERTIFICATE_LIFETIME)
        .add_extension(x509.BasicConstraints(is_ca, None), critical=True)
        .add_extension(
            x509.KeyUsage(digital_signature=True, key_cert_sign=is_ca, crl_sign=is_ca, **usage),
            critical=True,
        )
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256())


class CertificateChain:
    def __init__(self, root_key=None, signer_oid=SIGNER_OID, intermediate_oid=INTERMEDIATE_OID):
        self.root_key = root_key or create_key()
        self.signer_key = create_key()
        issuer_key = create_key()
        self.certificates = [
            issue_certificate(
                "Signer", self.signer_key, "Issuer", issuer_key, is_ca=False, oid=signer_oid
            ),
            issue_certificate(
                "Issuer", issuer_key, "Root", self.root_key, is_ca=True, oid=intermediate_oid
            ),
            issue_certificate("Root", self.root_key, "Root", self.root_key, is_ca=True),
        ]
        self.root_pem = self.certificates[-1].public_bytes(serialization.Encoding.PEM).decode()

    def sign_payload(self, payload):
        x5c = [
            b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in self.certificates
        ]
        claims = {"signedDate": to_milliseconds(get_current_time()), **payload}
        return jwt.encode(claims, jwt.Key.load(self.signer_key, "ES256"), "ES256", {"x5c": x5c})
