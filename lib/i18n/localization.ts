// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import {
  createInstance,
  type FormatterModule,
  type i18n,
  type TFunction,
} from "i18next";

import {
  LANGUAGE_DIRECTIONS,
  type LocaleSettings,
} from "@/constants/preferences";
import { createFormatter, type Formatter } from "@/lib/format/formatter";
import { formatNumber } from "@/lib/format/numbers";

import { isolateText } from "./bidi";
import { NAMESPACES, RESOURCES, type Namespace } from "./resources";

export interface Localization {
  i18n: i18n;
  t: TFunction<["common", ...Namespace[]]>;
  format: Formatter;
  /** Translates `error.code` from whichever namespace defines `errors.<code>`. */
  getErrorMessage(error: unknown): string;
}

function createValueFormatter(settings: LocaleSettings): FormatterModule {
  return {
    type: "formatter",
    init: () => {},
    add: () => {},
    addCached: () => {},
    format: (value: unknown) =>
      typeof value === "number"
        ? formatNumber(value, settings)
        : isolateText(
            String(value ?? ""),
            LANGUAGE_DIRECTIONS[settings.language],
          ),
  };
}

function getErrorCode(error: unknown): string {
  return error instanceof Object && "code" in error
    ? String(error.code)
    : "unknown";
}

function createLocalization(
  settings: LocaleSettings,
  firstWeekday: number,
): Localization {
  const instance = createInstance().use(createValueFormatter(settings));
  void instance.init({
    lng: settings.language,
    fallbackLng: "en",
    resources: RESOURCES,
    ns: NAMESPACES,
    defaultNS: "common",
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });

  return {
    i18n: instance,
    t: instance.t,
    format: createFormatter(settings, instance.t, firstWeekday),
    getErrorMessage: (error) =>
      instance.t(`errors.${getErrorCode(error)}`, {
        ns: NAMESPACES,
        defaultValue: instance.t("errors.unknown"),
      }),
  };
}

const localizations = new Map<string, Localization>();

/** Returns the immutable translator and formatter for `settings`. Usable outside React. */
export function getLocalization(
  { language, digits }: LocaleSettings,
  firstWeekday = 0,
): Localization {
  const key = `${language}:${digits}:${firstWeekday}`;
  const localization =
    localizations.get(key) ??
    createLocalization({ language, digits }, firstWeekday);
  localizations.set(key, localization);
  return localization;
}
