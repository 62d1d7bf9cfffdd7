import hashlib
import json
import secrets

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL_DATA = 0x01, 0x04, 0x40


class SoftwareAuthenticator:
    """Holds one Ed25519 credential. Like a synced passkey, its sign count stays 0."""

    def __init__(self, origin):
        self.origin = origin
        self.flags = USER_PRESENT | USER_VERIFIED
        self._key = Ed25519PrivateKey.generate()
        self._credential_id = secrets.token_bytes(16)

    def create_credential(self, options):
        cose_key = encode_cbor({1: 1, 3: -8, -1: 6, -2: self._key.public_key().public_bytes_raw()})
        data = self._build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
        data += bytes(16) + len(self._credential_id).to_bytes(2) + self._credential_id + cose_key
        return self._encode_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def create_assertion(self, options):
        data = self._build_authenticator_data(options["rpId"], self.flags)
        client_data = self._build_client_data("webauthn.get", options)
        return self._encode_credential(
            clientDataJSON=client_data,
            authenticatorData=data,
            signature=self._key.sign(data + hashlib.sha256(client_data).digest()),
        )

    def _build_authenticator_data(self, rp_id, flags):
        return hashlib.sha256(rp_id.encode()).digest() + bytes([flags]) + bytes(4)

    def _build_client_data(self, operation, options):
        values = {"type": operation, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(values).encode()

    def _encode_credential(self, **response):
        credential_id = bytes_to_base64url(self._credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
