import { createHash } from "node:crypto";
import { globSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../scripts/paths";

/** Returns a cache key for the names and contents of the files that match `patterns`. */
export function hashFiles(
  patterns: readonly string[],
  exclude: readonly string[] = [],
): string {
  const hash = createHash("sha256");
  const files = globSync(patterns, { cwd: ROOT_DIRECTORY, exclude });
  for (const file of files.sort()) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    if (statSync(filePath).isFile()) {
      hash.update(file).update(readFileSync(filePath));
    }
  }
  return hash.digest("hex").slice(0, 16);
}
