import { execFileSync } from "node:child_process";

/** Runs `expo export` without network access or telemetry. */
export function runExpoExport(
  projectDirectory: string,
  outputDirectory: string,
  flags: readonly string[],
): void {
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--output-dir",
      outputDirectory,
      ...flags,
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "inherit",
    },
  );
}
