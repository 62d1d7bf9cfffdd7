import { globSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpoExport } from "./expo-export";
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { reportProblems } from "./report";

const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_BYTES = 8_000_000;
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, "production");
// Source maps name each module by its path from the project root.
const ENTRY_SOURCE = "/register-app.tsx";
const FORBIDDEN_SOURCE = /^\/(dev|test|scripts|benchmarks)\//;

function checkBundle(platform: string): string[] {
  const [bundle] = globSync(`_expo/static/js/${platform}/*.hbc`, {
    cwd: EXPORT_DIRECTORY,
  });
  if (!bundle) return [`${platform}: the export contains no bytecode bundle`];

  const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `${platform}: the bundle contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(
      `${platform}: the source map does not list ${ENTRY_SOURCE}, so its paths cannot be checked`,
    );
  }
  if (size > MAX_BYTECODE_BYTES) {
    problems.push(
      `${platform}: the bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}

// The production entry requires an address. Metro caches it inlined, so real builds must not share this cache.
process.env.EXPO_PUBLIC_API_URL = "https://api.mudarraj.example";
process.env.EXPO_METRO_CACHE_OUTPUT_DIR = path.join(
  OUTPUT_DIRECTORY,
  "metro-cache",
);

runExpoExport(ROOT_DIRECTORY, EXPORT_DIRECTORY, [
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
]);
reportProblems(PLATFORMS.flatMap(checkBundle));
