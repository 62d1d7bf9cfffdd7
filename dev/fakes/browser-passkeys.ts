import {
  type PasskeyCredential,
  PasskeyError,
  type Passkeys,
} from "@/lib/device/passkeys";

async function readCredential(
  prompt: Promise<Credential | null>,
): Promise<PasskeyCredential | null> {
  try {
    return { ...((await prompt) as PublicKeyCredential).toJSON() };
  } catch (error) {
    const { name, message } = error as DOMException;
    if (name === "NotAllowedError") return null;
    throw new PasskeyError(
      name === "InvalidStateError" ? "passkey_exists" : "passkey_failed",
      message,
    );
  }
}

/** The browser's own WebAuthn. It needs the preview on `localhost`, the dev server's RP ID. */
export const browserPasskeys: Passkeys = {
  isSupported: async () =>
    location.hostname === "localhost" &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  create: (options) =>
    readCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  get: (options) =>
    readCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
