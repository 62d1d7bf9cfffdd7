import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../../scripts/paths";
import { type AppOptions, test as appTest, expect } from "./fixtures";

export interface ScreenshotOptions extends AppOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface ScreenshotFixtures {
  /** Saves screenshots/<feature>/<name>.<project>.png and checks the screen with axe. */
  capture(name: string): Promise<void>;
}

// These rules concern the web document around the app, which a phone does not have.
const BROWSER_ONLY_RULES = [
  "document-title",
  "html-has-lang",
  "scrollable-region-focusable",
];

async function waitForAssets(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every(
        (image) => image.complete || !image.checkVisibility(),
      ),
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each run, to merge the results of frames.
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

export const test = appTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  async page({ page, safeAreaInsets }, use) {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: safeAreaInsets,
    });
    await use(page);
  },

  async capture({ app, page }, use, { file, project }) {
    const feature = path.basename(file, ".spec.ts");
    const directory = path.join(ROOT_DIRECTORY, "screenshots", feature);
    await use(async (name) => {
      await app.requests.waitUntilIdle();
      await waitForAssets(page);
      await page.screenshot({
        path: path.join(directory, `${name}.${project.name}.png`),
        animations: "disabled",
      });
      // Soft, so that the scenario still takes its remaining pictures.
      expect
        .soft(await findSeriousViolations(page), `axe on "${name}"`)
        .toEqual([]);
    });
  },
});

export { expect };
