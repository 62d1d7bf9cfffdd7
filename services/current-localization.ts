import { getLocalization, type Localization } from "@/lib/i18n/localization";
import type { AccountContext } from "@/services/account/context";
import { selectLanguage } from "@/store/preferences";

/** For text that is written outside React, such as a notification's. */
export function getCurrentLocalization({
  adapters,
  preferences,
}: AccountContext): Localization {
  const state = preferences.getState();
  const language = selectLanguage(state, adapters.deviceInfo);
  return getLocalization({ language, digits: state.digits });
}
