import { execFileSync } from "node:child_process";

import { PYTHON_PATH, SERVER_DIRECTORY } from "./paths";
import { reportProblems } from "./report";

const heads = execFileSync(PYTHON_PATH, ["-m", "alembic", "heads"], {
  cwd: SERVER_DIRECTORY,
  encoding: "utf8",
})
  .split("\n")
  .filter((line) => line.includes("(head)"));

reportProblems(
  heads.length === 1
    ? []
    : [`Expected 1 Alembic head, found ${heads.length}: ${heads.join(", ")}`],
);
