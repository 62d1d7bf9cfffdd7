import { defineConfig } from "@playwright/test";

import { baseConfig } from "../support/browser/base-config";
import type { ScreenshotOptions } from "../support/browser/screenshot-fixtures";

const LARGE_PHONE = { safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = {
  safeAreaInsets: { top: 20, bottom: 0 },
  viewport: { width: 320, height: 568 },
};

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  outputDir: "../../output/playwright/screenshots",
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: "reduce" },
  projects: (["en", "ar"] as const).flatMap((language) => [
    {
      name: `${language}-light`,
      use: { ...LARGE_PHONE, language, colorScheme: "light" },
    },
    {
      name: `${language}-dark`,
      use: { ...LARGE_PHONE, language, colorScheme: "dark" },
    },
    {
      name: `${language}-320`,
      use: { ...SMALL_PHONE, language, colorScheme: "light" },
    },
  ]),
});
