// Writes the OpenAPI file and the app's types. With --check, only compares them.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import {
  OUTPUT_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from "./paths";
import { reportProblems } from "./report";

const OPENAPI_FILE = "server/openapi.json";
const TYPES_FILE = "lib/api/schema.d.ts";

function generateFiles(baseDirectory: string): void {
  const openapiPath = path.join(baseDirectory, OPENAPI_FILE);
  mkdirSync(path.dirname(openapiPath), { recursive: true });
  execFileSync(PYTHON_PATH, ["-m", "dev.export_openapi", openapiPath], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  execFileSync(
    "openapi-typescript",
    [openapiPath, "--output", path.join(baseDirectory, TYPES_FILE)],
    { stdio: "inherit" },
  );
}

function findStaleFiles(): string[] {
  const expectedDirectory = path.join(OUTPUT_DIRECTORY, "generated");
  generateFiles(expectedDirectory);
  return [OPENAPI_FILE, TYPES_FILE].filter(
    (file) =>
      readFileSync(path.join(ROOT_DIRECTORY, file), "utf8") !==
      readFileSync(path.join(expectedDirectory, file), "utf8"),
  );
}

if (process.argv.includes("--check")) {
  reportProblems(
    findStaleFiles().map(
      (file) => `${file} is out of date: run "npm run generate:api"`,
    ),
  );
} else {
  generateFiles(ROOT_DIRECTORY);
}
