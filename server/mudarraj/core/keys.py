from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr


def derive_key(secret_key: SecretStr, purpose: str) -> bytes:
    """Return a 32-byte key, so that a value signed for one purpose is invalid for another."""
    derivation = HKDF(algorithm=hashes.SHA256(), length=32, salt=None, info=purpose.encode())
    return derivation.derive(secret_key.get_secret_value().encode())
