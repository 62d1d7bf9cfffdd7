import { spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, openSync, readFileSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as delay } from "node:timers/promises";

import { PYTHON_PATH, SERVER_DIRECTORY } from "../../../scripts/paths";
import { sendRequest } from "./send-request";

const HOST = "127.0.0.1";
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 1200;

export interface ServerProcess {
  readonly url: string;
  stop(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

export function isHealthy(url: string): Promise<boolean> {
  return sendRequest(new Request(`${url}/health`)).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the dev entry on a free port and resolves once it answers. */
export async function startServerProcess(
  dataDirectory: string,
  logPath: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  // A developer's own settings, such as a database address, must not reach the tests.
  const inheritedEnv = Object.entries(process.env).filter(
    ([name]) => !name.startsWith("MUDARRAJ_"),
  );
  const logFile = openSync(logPath, "w");
  const child = spawn(PYTHON_PATH, ["-u", "-m", "dev"], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...(Object.fromEntries(inheritedEnv) as NodeJS.ProcessEnv),
      ...environment,
      MUDARRAJ_HOST: HOST,
      MUDARRAJ_PORT: String(port),
      MUDARRAJ_DATA_DIRECTORY: dataDirectory,
    },
    stdio: ["ignore", logFile, logFile],
  });
  closeSync(logFile);
  await once(child, "spawn");

  // Jest has no hook for the end of a worker, so the server ends with the worker's process.
  const kill = () => child.kill("SIGKILL");
  process.once("exit", kill);
  child.unref();
  const exit = once(child, "exit").then(() => process.off("exit", kill));

  for (let pollCount = 0; !(await isHealthy(url)); pollCount++) {
    if (child.exitCode !== null || pollCount === MAX_POLL_COUNT) {
      kill();
      throw new Error(
        `The server did not start on ${url}:\n${readFileSync(logPath, "utf8")}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }

  return {
    url,
    async stop() {
      child.ref();
      // SQLite recovers committed data from its WAL, and a graceful stop waits for open sockets.
      kill();
      await exit;
    },
  };
}
