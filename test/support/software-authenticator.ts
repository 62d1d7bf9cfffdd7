import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from "node:crypto";

import type { Passkeys } from "@/lib/device/passkeys";

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;
// CBOR of {1: 1, 3: -8, -1: 6, -2: <32 bytes follow>}, an Ed25519 COSE key.
const COSE_KEY_PREFIX = Buffer.from("a4010103272006215820", "hex");
// CBOR of {fmt: "none", attStmt: {}, authData: <one length byte and the data follow>}.
const ATTESTATION_PREFIX = Buffer.from(
  "a363666d74646e6f6e656761747453746d74a068617574684461746158",
  "hex",
);

const hash = (data: string | Buffer) =>
  createHash("sha256").update(data).digest();

function buildAuthenticatorData(rpId: string, flags: number) {
  return Buffer.concat([hash(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
}

function buildClientData(type: string, challenge: string, rpId: string) {
  const origin = `https://${rpId}`;
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

/** A phone with one passkey, whose signatures the real server verifies. */
export function createSoftwareAuthenticator(): Passkeys {
  const { privateKey, publicKey } = generateKeyPairSync("ed25519");
  const credentialId = randomBytes(16);

  function encodeCredential(response: Record<string, Buffer>) {
    const id = credentialId.toString("base64url");
    const fields = Object.entries(response).map(([name, value]) => [
      name,
      value.toString("base64url"),
    ]);
    const type = "public-key";
    return { id, rawId: id, type, response: Object.fromEntries(fields) };
  }

  return {
    isSupported: async () => true,
    async create({ challenge, rp }) {
      const flags = USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA;
      const data = Buffer.concat([
        buildAuthenticatorData(rp.id, flags),
        Buffer.alloc(16),
        Buffer.from([0, credentialId.length]),
        credentialId,
        COSE_KEY_PREFIX,
        Buffer.from(publicKey.export({ format: "jwk" }).x!, "base64url"),
      ]);
      return encodeCredential({
        clientDataJSON: buildClientData("webauthn.create", challenge, rp.id),
        attestationObject: Buffer.concat([
          ATTESTATION_PREFIX,
          Buffer.from([data.length]),
          data,
        ]),
      });
    },
    async get({ challenge, rpId }) {
      const data = buildAuthenticatorData(rpId, USER_PRESENT_AND_VERIFIED);
      const clientData = buildClientData("webauthn.get", challenge, rpId);
      const signedData = Buffer.concat([data, hash(clientData)]);
      return encodeCredential({
        clientDataJSON: clientData,
        authenticatorData: data,
        signature: sign(null, signedData, privateKey),
      });
    },
  };
}
