import type { Schemas } from "@/lib/api/types";

/** WebAuthn's RegistrationResponseJSON or AuthenticationResponseJSON. */
export type PasskeyCredential = Schemas["CredentialRequest"]["credential"];

export type PasskeyErrorCode =
  | "passkey_exists"
  | "passkey_failed"
  | "passkey_missing"
  | "passkey_provider_missing";

/** `code` selects the translated text; `message` is technical English. */
export class PasskeyError extends Error {
  override readonly name = "PasskeyError";
  readonly code: PasskeyErrorCode;

  constructor(code: PasskeyErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Both prompts resolve with null when the user cancels, and reject with a `PasskeyError`. */
export interface Passkeys {
  isSupported(): Promise<boolean>;
  create(
    options: Schemas["RegistrationOptions"],
  ): Promise<PasskeyCredential | null>;
  get(
    options: Schemas["AuthenticationOptions"],
  ): Promise<PasskeyCredential | null>;
}
