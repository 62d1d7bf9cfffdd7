import { createContext, use } from "react";

import type { Localization } from "@/lib/i18n/localization";

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization)
    throw new Error("useLocalization requires a UiProvider ancestor");
  return localization;
}
