import { type AccountOptions, openAccount } from "../server/account";
import type { WorkerServer } from "../server/worker-server";

declare global {
  var workerServer: WorkerServer;
}

export { createEmail } from "../server/account";

/** The real server of this Jest worker. */
export const server = globalThis.workerServer;

/** Creates a student, or opens the demo account of a role. */
export function createAccount(options?: AccountOptions) {
  return openAccount(server, options);
}
