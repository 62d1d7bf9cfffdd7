import { test as base } from "@playwright/test";

import type { Language } from "@/constants/preferences";
import { getLocalization, type Localization } from "@/lib/i18n/localization";

import { DEVICE_LOCALES } from "../launch-options";
import {
  type Account,
  type AccountOptions,
  openAccount,
} from "../server/account";
import { WorkerServer } from "../server/worker-server";
import { BrowserApp } from "./browser-app";
import { startPreviewServer } from "./preview-server";

export interface AppOptions {
  /** The language of the device, of the app and of `t` and `format`. */
  language: Language;
}

interface TestFixtures {
  app: BrowserApp;
  /** Opens the app on another device, with its own storage. */
  openDevice(): Promise<BrowserApp>;
  createAccount(options?: AccountOptions): Promise<Account>;
  t: Localization["t"];
  format: Localization["format"];
}

interface WorkerFixtures {
  server: WorkerServer;
  previewUrl: string;
}

export const test = base.extend<AppOptions & TestFixtures, WorkerFixtures>({
  language: ["en", { option: true }],
  locale: ({ language }, use) => use(DEVICE_LOCALES[language]),
  baseURL: ({ previewUrl }, use) => use(previewUrl),

  server: [
    async ({ previewUrl }, use) => {
      const server = new WorkerServer({
        MUDARRAJ_PASSKEY_EXTRA_ORIGINS: JSON.stringify([previewUrl]),
      });
      await use(server);
      await server.reset();
    },
    { scope: "worker" },
  ],

  previewUrl: [
    async ({}, use) => {
      const preview = await startPreviewServer();
      await use(preview.url);
      preview.stop();
    },
    { scope: "worker" },
  ],

  async app({ page, server, language }, use) {
    const app = new BrowserApp(page, server, language);
    await use(app);
    app.close();
    await server.resetIfClockIsFarAhead();
  },

  async openDevice({ browser, server, language }, use) {
    const apps: BrowserApp[] = [];
    await use(async () => {
      const app = new BrowserApp(await browser.newPage(), server, language);
      apps.push(app);
      return app;
    });
    for (const app of apps) app.close();
  },

  createAccount: ({ server, language }, use) =>
    use((options) => openAccount(server, { language, ...options })),

  t: ({ language }, use) =>
    use(getLocalization({ language, digits: "arabic" }).t),
  format: ({ language }, use) =>
    use(getLocalization({ language, digits: "arabic" }).format),
});

export { expect } from "@playwright/test";
export { createEmail } from "../server/account";
