import {
  Passkey,
  type PasskeyError as LibraryError,
} from "react-native-passkey";

import {
  type PasskeyCredential,
  PasskeyError,
  type PasskeyErrorCode,
  type Passkeys,
} from "../passkeys";

const ERROR_CODES: Record<string, PasskeyErrorCode | undefined> = {
  CredentialAlreadyExists: "passkey_exists",
  NoCreateOption: "passkey_provider_missing",
  NoCredentials: "passkey_missing",
};

async function readCredential(
  prompt: Promise<object>,
): Promise<PasskeyCredential | null> {
  try {
    return { ...(await prompt) };
  } catch (rejection) {
    // The library rejects with a plain object, not an Error.
    const { error, message } = rejection as LibraryError;
    if (error === "UserCancelled") return null;
    throw new PasskeyError(
      ERROR_CODES[error] ?? "passkey_failed",
      `${error}: ${message}`,
    );
  }
}

export const nativePasskeys: Passkeys = {
  isSupported: async () => Passkey.isSupported(),
  create: (options) => readCredential(Passkey.create(options)),
  get: (options) => readCredential(Passkey.get(options)),
};
