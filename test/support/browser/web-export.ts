import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { runExpoExport } from "../../../scripts/expo-export";
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "../../../scripts/paths";
import { hashFiles } from "../hash-files";

export const WEB_DIRECTORY = path.join(OUTPUT_DIRECTORY, "web");
// Inside the export, which Expo empties first, so a failed export leaves no hash.
const HASH_PATH = path.join(WEB_DIRECTORY, "source-hash");

/** Playwright's global set-up: exports the browser preview, unless its sources are unchanged. */
export default function exportPreview(): void {
  const sourceHash = hashFiles([
    "{app,assets,components,constants,dev,hooks,lib,patches,services,store}/**",
    "*.{css,js,json,mjs,ts,tsx}",
  ]);
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, "utf8") === sourceHash) {
    return;
  }
  runExpoExport(path.join(ROOT_DIRECTORY, "dev"), WEB_DIRECTORY, [
    "--platform",
    "web",
    "--no-minify",
  ]);
  writeFileSync(HASH_PATH, sourceHash);
}
