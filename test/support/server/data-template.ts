import { existsSync, globSync, mkdirSync, renameSync, rmSync } from "node:fs";
import path from "node:path";

import { OUTPUT_DIRECTORY } from "../../../scripts/paths";
import { hashFiles } from "../hash-files";
import { startServerProcess } from "./server-process";

const TEMPLATES_DIRECTORY = path.join(OUTPUT_DIRECTORY, "data-templates");

function removeOutdatedTemplates(sourceHash: string): void {
  // The hash alone decides: at the turn of an hour, another worker may be copying the last one.
  for (const name of globSync("*", { cwd: TEMPLATES_DIRECTORY })) {
    if (!name.includes(sourceHash)) {
      rmSync(path.join(TEMPLATES_DIRECTORY, name), { recursive: true, force: true });
    }
  }
}

/** Returns a data directory that is migrated and holds the demo data, for servers to copy. */
export async function prepareDataTemplate(logPath: string): Promise<string> {
  const sourceHash = hashFiles(
    ["server/{mudarraj,dev}/**", "server/poetry.lock"],
    ["**/__pycache__", "server/dev/data"],
  );
  // Demo data is dated relative to the time of loading, so a template lasts for one clock hour.
  const hour = new Date().toISOString().slice(0, 13);
  const template = path.join(TEMPLATES_DIRECTORY, `${hour}-${sourceHash}`);
  if (existsSync(template)) return template;

  removeOutdatedTemplates(sourceHash);
  // Several workers may build at once; each builds apart and the first to finish is kept.
  const staging = `${template}-${process.pid}`;
  mkdirSync(staging, { recursive: true });
  const server = await startServerProcess(staging, logPath);
  await server.stop();
  if (existsSync(template)) rmSync(staging, { recursive: true });
  else renameSync(staging, template);
  return template;
}
