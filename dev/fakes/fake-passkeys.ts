import { PasskeyError, type Passkeys } from "@/lib/device/passkeys";

function rejectPrompt(): Promise<never> {
  return Promise.reject(
    new PasskeyError("passkey_failed", "the device has no authenticator"),
  );
}

/** A device without an authenticator. A test that needs one replaces the adapter. */
export const fakePasskeys: Passkeys = {
  isSupported: async () => false,
  create: rejectPrompt,
  get: rejectPrompt,
};
