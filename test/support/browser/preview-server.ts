import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

import { WEB_DIRECTORY } from "./web-export";

/** Serves the exported browser preview on a free port. */
export async function startPreviewServer(): Promise<{
  url: string;
  stop(): void;
}> {
  const listener = createServer(sirv(WEB_DIRECTORY, { single: true }));
  await once(listener.listen(0, "127.0.0.1"), "listening");
  return {
    // WebAuthn does not accept an IP address as the relying party.
    url: `http://localhost:${(listener.address() as AddressInfo).port}`,
    stop: () => listener.close(),
  };
}
