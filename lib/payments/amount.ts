import { normalizeDigits } from "@/lib/format/digits";
import { getCurrencyExponent } from "@/lib/format/money";

const MAX_AMOUNT_MINOR = 2 ** 31 - 1;

/** Converts major units, in any digits and with a decimal point or comma, to minor units. Null if `text` is no such amount. */
export function parseAmount(text: string, currency: string): number | null {
  const exponent = getCurrencyExponent(currency);
  const match = /^(\d+)(?:[.,٫](\d*?)0*)?$/.exec(normalizeDigits(text).trim());
  if (!match) return null;
  const [, whole, fraction = ""] = match;
  const amountMinor = Number(whole + fraction.padEnd(exponent, "0"));
  return fraction.length <= exponent && amountMinor <= MAX_AMOUNT_MINOR
    ? amountMinor
    : null;
}

/** The text that `parseAmount` reads back as `amountMinor`. */
export function formatAmountInput(
  amountMinor: number,
  currency: string,
): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}
