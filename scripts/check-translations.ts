import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./paths";
import { reportProblems } from "./report";
import { findParityProblems, type Messages } from "./translation-parity";

const LOCALES_DIRECTORY = path.join(ROOT_DIRECTORY, "lib/i18n/locales");
const LANGUAGES = ["en", "ar"];

function readMessages(language: string, file: string): Messages {
  const filePath = path.join(LOCALES_DIRECTORY, language, file);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, "utf8")) : {};
}

function checkNamespace(file: string): string[] {
  const namespace = Object.fromEntries(
    LANGUAGES.map((language) => [language, readMessages(language, file)]),
  );
  return findParityProblems(namespace).map((problem) => `${file}: ${problem}`);
}

const files = LANGUAGES.flatMap((language) =>
  readdirSync(path.join(LOCALES_DIRECTORY, language)),
).filter((file) => file.endsWith(".json"));

reportProblems([...new Set(files)].flatMap(checkNamespace));
