import concurrently from "concurrently";
import { existsSync } from "node:fs";

import { PYTHON_PATH } from "./paths";

const apiPort = process.env.MUDARRAJ_PORT ?? "8000";
const metroPort = process.env.RCT_METRO_PORT ?? "8081";

if (!existsSync(PYTHON_PATH)) {
  console.error(
    `${PYTHON_PATH} does not exist: run "poetry -P server install" first`,
  );
  process.exit(1);
}

console.log(`
  Browser preview  http://localhost:${metroPort}
  Phone            scan the QR code below with a development build
  API              http://localhost:${apiPort}
  Sign-in codes are printed here.
`);

// Raw mode hands the terminal to Expo, which needs it for the QR code and its key commands.
concurrently(
  [
    "npm run --silent dev:server",
    {
      command: `npm run --silent dev:app -- --port ${metroPort}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  { raw: true, killOthersOn: ["failure", "success"] },
).result.catch(() => {
  process.exitCode = 1;
});
