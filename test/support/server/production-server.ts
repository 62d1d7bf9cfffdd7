import { expect } from "@playwright/test";
import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { PYTHON_PATH, SERVER_DIRECTORY } from "../../../scripts/paths";
import { findFreePort, isHealthy } from "./server-process";

const HOST = "127.0.0.1";
const CLI_ARGUMENTS = ["-m", "mudarraj.cli"];
const START_TIMEOUT_MS = 90_000;

/** The production entry on an empty database, with a real SMTP server that writes a Maildir. */
export class ProductionServer {
  url = "";
  private readonly mailDirectory: string;
  private readonly children: ChildProcess[] = [];
  private env = process.env;

  constructor(private readonly directory: string) {
    this.mailDirectory = path.join(directory, "mail");
  }

  async start(): Promise<void> {
    const [smtpPort, port] = await Promise.all([findFreePort(), findFreePort()]);
    const inheritedEnv = Object.entries(process.env).filter(
      ([name]) => !name.startsWith("MUDARRAJ_"),
    );
    this.url = `http://${HOST}:${port}`;
    this.env = {
      ...(Object.fromEntries(inheritedEnv) as NodeJS.ProcessEnv),
      MUDARRAJ_DATA_DIRECTORY: path.join(this.directory, "data"),
      MUDARRAJ_PORT: String(port),
      MUDARRAJ_SECRET_KEY: "a-secret-key-that-only-the-tests-use",
      MUDARRAJ_SMTP_HOST: HOST,
      MUDARRAJ_SMTP_PORT: String(smtpPort),
      MUDARRAJ_SMTP_SECURITY: "none",
      MUDARRAJ_SMTP_SENDER: "no-reply@university.example",
    };
    await this.runCommand("migrate");
    this.spawnPython([
      ...["-m", "aiosmtpd", "--nosetuid", "--listen", `${HOST}:${smtpPort}`],
      ...["--class", "aiosmtpd.handlers.Mailbox", this.mailDirectory],
    ]);
    this.spawnPython([...CLI_ARGUMENTS, "serve"]);
    await expect
      .poll(() => existsSync(this.mailDirectory) && isHealthy(this.url), {
        timeout: START_TIMEOUT_MS,
      })
      .toBe(true);
  }

  async stop(): Promise<void> {
    const running = this.children.filter((child) => child.exitCode === null);
    // SIGKILL would leave the server's worker processes running.
    await Promise.all(
      running.map((child) => child.kill("SIGTERM") && once(child, "exit")),
    );
  }

  async runCommand(...commandArguments: string[]): Promise<void> {
    await promisify(execFile)(PYTHON_PATH, [...CLI_ARGUMENTS, ...commandArguments], {
      cwd: SERVER_DIRECTORY,
      env: this.env,
    });
  }

  async readSignInCode(email: string): Promise<string> {
    const inbox = path.join(this.mailDirectory, "new");
    const findCode = () =>
      readdirSync(inbox)
        .map((name) => readFileSync(path.join(inbox, name), "utf8"))
        .find((message) => message.includes(`To: ${email}`))
        ?.match(/^\d{6}$/m)?.[0];
    await expect.poll(findCode).toBeDefined();
    return findCode()!;
  }

  private spawnPython(pythonArguments: string[]): void {
    this.children.push(
      spawn(PYTHON_PATH, pythonArguments, {
        cwd: SERVER_DIRECTORY,
        env: this.env,
        stdio: "ignore",
      }),
    );
  }
}
