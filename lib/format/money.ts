import type { LocaleSettings } from "@/constants/preferences";

import { formatNumber } from "./numbers";

// ISO 4217 exponents other than 2. Intl follows CLDR, which differs (0 for IQD).
const THREE_DECIMAL_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND".split(" ");
const ZERO_DECIMAL_CURRENCIES =
  "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ");

const ARABIC_SYMBOLS: Partial<Record<string, string>> = {
  AED: "د.إ",
  BHD: "د.ب",
  DZD: "د.ج",
  EGP: "ج.م",
  EUR: "يورو",
  IQD: "د.ع",
  JOD: "د.أ",
  KWD: "د.ك",
  LBP: "ل.ل",
  LYD: "د.ل",
  MAD: "د.م",
  OMR: "ر.ع",
  QAR: "ر.ق",
  SAR: "ر.س",
  TND: "د.ت",
  USD: "دولار",
};

export function getCurrencyExponent(currency: string): number {
  if (THREE_DECIMAL_CURRENCIES.includes(currency)) return 3;
  return ZERO_DECIMAL_CURRENCIES.includes(currency) ? 0 : 2;
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  settings: LocaleSettings,
): string {
  const exponent = getCurrencyExponent(currency);
  const amount = formatNumber(amountMinor / 10 ** exponent, settings, exponent);
  return settings.language === "ar"
    ? `${amount} ${ARABIC_SYMBOLS[currency] ?? currency}`
    : `${currency} ${amount}`;
}
