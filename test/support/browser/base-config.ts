import type { PlaywrightTestConfig } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell opens no browser window for each test, which saves much CPU.
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

// Playwright's own Chromium build lacks H.264, so the tests use the system's browser.
function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH: install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

export const baseConfig = {
  globalSetup: require.resolve("./web-export"),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    screenshot: "only-on-failure",
    timezoneId: "Asia/Riyadh",
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--autoplay-policy=no-user-gesture-required",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
        "--no-first-run",
      ],
    },
  },
} satisfies PlaywrightTestConfig;
