"""Certificate chains with the structure of the App Store's."""

import base64

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.factories import get_future_time

DER_NULL = b"\x05\x00"


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


class Identity:
    """A key and its certificate, self-signed unless `issuer` is given."""

    def __init__(self, common_name, issuer=None, *, is_ca, oid=None, curve=ec.SECP384R1):
        self.key = ec.generate_private_key(curve())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
        issuer = issuer or self
        builder = x509.CertificateBuilder(
            issuer_name=issuer.name,
            subject_name=self.name,
            public_key=self.key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=get_future_time(days=-1000),
            not_valid_after=get_future_time(days=1000),
        ).add_extension(x509.BasicConstraints(is_ca, None), critical=True)
        if oid:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
            builder = builder.add_extension(extension, critical=False)
        certificate = builder.sign(issuer.key, hashes.SHA384())
        self.certificate_der = certificate.public_bytes(serialization.Encoding.DER)


class SigningChain:
    def __init__(
        self,
        root=None,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_ca=True,
    ):
        self.root = root or Identity("Root", is_ca=True)
        intermediate = Identity(
            "Intermediate", self.root, is_ca=is_intermediate_ca, oid=intermediate_oid
        )
        self.leaf = Identity("Leaf", intermediate, is_ca=False, oid=leaf_oid, curve=ec.SECP256R1)
        self.x5c = [
            base64.b64encode(identity.certificate_der).decode()
            for identity in (self.leaf, intermediate, self.root)
        ]

    def sign_payload(self, payload, x5c=None):
        key = jwt.Key.load(self.leaf.key, "ES256")
        return jwt.encode(payload, key, "ES256", headers={"x5c": x5c or self.x5c})
