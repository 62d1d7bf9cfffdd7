import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "output");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  ".venv",
  process.platform === "win32" ? "Scripts/python.exe" : "bin/python",
);
