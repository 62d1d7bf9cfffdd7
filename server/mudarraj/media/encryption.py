"""The format of downloadable lectures: AES-256-GCM in chunks, so that a player can seek.

A 32-byte header is followed by one `nonce | ciphertext | tag` record per chunk. Each record
authenticates the header and its own index, which detects truncation and reordering.
"""

import hashlib
import secrets
import struct
from dataclasses import dataclass
from pathlib import Path

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

MAGIC = b"MDR1"
CHUNK_SIZE = 262_144
FILE_ID_SIZE = 16
NONCE_SIZE = 12
HEADER = struct.Struct(">4sIQ16s")
CHUNK_INDEX = struct.Struct(">I")


@dataclass(frozen=True)
class EncryptedFile:
    key: bytes
    size_bytes: int
    sha256: str


def encrypt_file(source: Path, target: Path) -> EncryptedFile:
    """Encrypt `source` into `target` under a new random key."""
    key = AESGCM.generate_key(bit_length=256)
    cipher = AESGCM(key)
    file_id = secrets.token_bytes(FILE_ID_SIZE)
    header = HEADER.pack(MAGIC, CHUNK_SIZE, source.stat().st_size, file_id)
    digest = hashlib.sha256(header)
    with source.open("rb") as reader, target.open("wb") as writer:
        writer.write(header)
        for index, chunk in enumerate(iter(lambda: reader.read(CHUNK_SIZE), b"")):
            nonce = secrets.token_bytes(NONCE_SIZE)
            record = nonce + cipher.encrypt(nonce, chunk, header + CHUNK_INDEX.pack(index))
            writer.write(record)
            digest.update(record)
    return EncryptedFile(key=key, size_bytes=target.stat().st_size, sha256=digest.hexdigest())
