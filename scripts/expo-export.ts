import { execFileSync } from "node:child_process";

/** Runs `expo export` without network access or telemetry. */
export function runExpoExport(
  projectDirectory: string,
  outputDirectory: string,
  flags: readonly string[],
): void {
  console.log(`Exporting to ${outputDirectory}`);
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
      // Standard output lists every asset; warnings and errors go to standard error.
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
}
