import { defineConfig } from "@playwright/test";

import { baseConfig } from "./test/support/browser/base-config";

export default defineConfig(baseConfig, {
  testDir: "test/e2e",
  outputDir: "output/playwright/e2e",
});
