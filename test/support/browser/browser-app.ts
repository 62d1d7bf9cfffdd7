import { expect, type Page, type Request, type Route } from "@playwright/test";

import type { Language } from "@/constants/preferences";

import {
  type LaunchOptions,
  requireAccount,
  resolveAccount,
} from "../launch-options";
import { FAILURE_BODY, RequestRules } from "../request-rules";
import type { Account } from "../server/account";
import type { WorkerServer } from "../server/worker-server";

// Chromium reports these by itself; they are not errors of the app.
const BROWSER_MESSAGE =
  /^Failed to load resource|^WebSocket connection to|^The play\(\) request was interrupted/;

/** The app on one device: the browser preview in a page, against the worker's server. */
export class BrowserApp {
  readonly requests = new RequestRules();
  /** Console errors and uncaught exceptions. Any that remain fail the test. */
  readonly errors: string[] = [];
  private launchAccount: Account | null = null;
  private readonly transferEnds = new Map<Request, () => void>();

  constructor(
    readonly page: Page,
    private readonly server: WorkerServer,
    private readonly language: Language,
  ) {
    page.on("requestfinished", (request) => this.transferEnds.get(request)?.());
    page.on("requestfailed", (request) => this.transferEnds.get(request)?.());
    // Chromium reports no end for the requests of a document that it discards.
    page.on("domcontentloaded", () =>
      this.transferEnds.forEach((end) => end()),
    );
    page.on("pageerror", (error) => this.recordError(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") this.recordError(message.text());
    });
  }

  get account(): Account {
    return requireAccount(this.launchAccount);
  }

  /** Starts the app. Call it once; `relaunch` starts it again. */
  async launch({
    path = "/",
    as,
    language = this.language,
  }: LaunchOptions = {}): Promise<void> {
    const apiBaseUrl = await this.server.getUrl();
    await this.page.route(`${apiBaseUrl}/**`, (route) =>
      this.handleRoute(route),
    );
    await this.page.addInitScript((url) => {
      localStorage.setItem("mudarraj.apiBaseUrl", url);
    }, apiBaseUrl);
    this.launchAccount = await resolveAccount(this.server, { as, language });

    await this.relaunch("/");
    await this.page.evaluate(
      async ({ language, session, clockOffsetSec }) => {
        window.fakeAdapters.clock.advance(clockOffsetSec * 1000);
        window.appServices.preferences.setState({ language });
        if (session) await window.appServices.session.signIn(session);
      },
      {
        language,
        session: await this.launchAccount?.createSession(),
        clockOffsetSec: this.server.clockOffsetSec,
      },
    );
    if (path !== "/") await this.relaunch(path);
  }

  /** Force-quits the app and starts it with the same storage. */
  async relaunch(path = "/"): Promise<void> {
    // A killed app is not told that it leaves the foreground.
    await this.page.evaluate(() =>
      addEventListener(
        "visibilitychange",
        (event) => event.stopPropagation(),
        true,
      ),
    );
    await this.page.goto(path);
    await this.page.waitForFunction(() => "appServices" in window);
  }

  goOffline(): Promise<void> {
    return this.setNetwork({ isOnline: false, isWifi: false });
  }

  goOnline({ isWifi = true } = {}): Promise<void> {
    return this.setNetwork({ isOnline: true, isWifi });
  }

  setForeground(isActive: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => window.fakeAdapters.appState.setActive(value),
      isActive,
    );
  }

  /** Moves the server's clock and this device's clock together, and fires the timers that are due. */
  async advanceClock(seconds: number): Promise<void> {
    // A request in transit would otherwise reach its timeout.
    await this.requests.waitUntilIdle();
    await this.server.advanceClock(seconds);
    await this.requests.waitUntilIdle();
    await this.page.evaluate(
      (ms) => window.fakeAdapters.clock.advance(ms),
      seconds * 1000,
    );
  }

  /** Fails the test if the app reported an error, and stops it from calling the server. */
  close(): void {
    this.requests.isOffline = true;
    expect.soft(this.errors, "console errors and exceptions").toEqual([]);
  }

  private async setNetwork(status: { isOnline: boolean; isWifi: boolean }) {
    this.requests.isOffline = !status.isOnline;
    await this.page.evaluate(
      (value) => window.fakeAdapters.network.setStatus(value),
      status,
    );
  }

  private async handleRoute(route: Route): Promise<void> {
    const request = route.request();
    const outcome = await this.requests.getOutcome(
      request.method(),
      request.url(),
    );
    if (outcome === "abort") return route.abort();
    if (outcome !== "send") {
      return route.fulfill({
        status: outcome,
        contentType: "application/json",
        body: FAILURE_BODY,
      });
    }
    // A media request stays open for as long as the video plays.
    if (request.resourceType() === "fetch" && !request.failure()) {
      void this.requests.trackTransfer(
        new Promise<void>((resolve) => this.transferEnds.set(request, resolve)),
      );
    }
    await route.continue();
  }

  private recordError(message: string): void {
    if (!BROWSER_MESSAGE.test(message)) this.errors.push(message);
  }
}
