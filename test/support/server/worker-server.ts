import { cpSync, mkdirSync, rmSync } from "node:fs";
import path from "node:path";

import { OUTPUT_DIRECTORY } from "../../../scripts/paths";
import { prepareDataTemplate } from "./data-template";
import { sendRequest } from "./send-request";
import { type ServerProcess, startServerProcess } from "./server-process";

// The clock cannot go back, and demo data such as open slots ages with it.
const MAX_REUSED_CLOCK_OFFSET_SEC = 6 * 3600;

/** The dev server of one test worker. It starts on first use and serves the tests that follow. */
export class WorkerServer {
  readonly dataDirectory = path.join(
    OUTPUT_DIRECTORY,
    "servers",
    String(process.pid),
  );
  readonly logPath = `${this.dataDirectory}.log`;
  clockOffsetSec = 0;
  private startup: Promise<ServerProcess> | undefined;

  constructor(private readonly environment: Record<string, string> = {}) {
    process.once("exit", () => this.removeData());
  }

  async getUrl(): Promise<string> {
    this.startup ??= this.start();
    return (await this.startup).url;
  }

  /** Calls a route that exists only in the dev entry. */
  async callDevRoute<Result>(route: string, body?: object): Promise<Result> {
    const request = new Request(`${await this.getUrl()}${route}`, {
      method: body ? "POST" : "GET",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    const response = await sendRequest(request);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${route} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || "null");
  }

  async advanceClock(advanceSec: number): Promise<void> {
    await this.callDevRoute("/dev/clock", { advanceSec });
    this.clockOffsetSec += advanceSec;
  }

  /** Returns the messages sent to `email`, oldest first. */
  async readMail(email: string) {
    const { items } = await this.callDevRoute<{
      items: { to: string; subject: string; body: string }[];
    }>(`/dev/mail?to=${encodeURIComponent(email)}`);
    return items;
  }

  async readSignInCode(email: string): Promise<string> {
    const messages = await this.readMail(email);
    const code = messages.at(-1)?.body.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
    return code;
  }

  /** Discards every change, so that the next use starts from the demo data and the real time. */
  async reset(): Promise<void> {
    const startup = this.startup;
    this.startup = undefined;
    this.clockOffsetSec = 0;
    await (await startup)?.stop();
  }

  async resetIfClockIsFarAhead(): Promise<void> {
    if (this.clockOffsetSec > MAX_REUSED_CLOCK_OFFSET_SEC) await this.reset();
  }

  private async start(): Promise<ServerProcess> {
    this.removeData();
    mkdirSync(this.dataDirectory, { recursive: true });
    const template = await prepareDataTemplate(this.logPath);
    cpSync(template, this.dataDirectory, { recursive: true });
    return startServerProcess(this.dataDirectory, this.logPath, this.environment);
  }

  private removeData(): void {
    rmSync(this.dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}
