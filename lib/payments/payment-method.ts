import type { Localization } from "@/lib/i18n/localization";

export interface PaymentMethodText {
  title: string;
  fieldLabel: string;
  placeholder: string;
  hint: string;
  /** Shown when `parseToken` returns null. */
  invalidMessage: string;
}

/** The app's half of a payment gateway. The entry point chooses the methods. */
export interface PaymentMethod {
  /** The name of the gateway on the server. */
  name: string;
  inputMode: "text" | "numeric";
  getText(localization: Localization): PaymentMethodText;
  /** Returns the token that the gateway charges, or null for malformed `input`. */
  parseToken(input: string): string | null;
}
