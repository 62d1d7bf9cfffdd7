export const LANGUAGES = ["ar", "en"] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = "ltr" | "rtl";
export type DigitStyle = "arabic" | "western";
export type Appearance = "system" | "light" | "dark";

export interface LocaleSettings {
  language: Language;
  /** Applies to Arabic only; English always uses Western digits. */
  digits: DigitStyle;
}

export const LANGUAGE_DIRECTIONS: Record<Language, Direction> = {
  ar: "rtl",
  en: "ltr",
};
