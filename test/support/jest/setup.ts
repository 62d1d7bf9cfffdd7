import { format } from "node:util";

import { runCleanups } from "./cleanup";

// Hermes has no Intl.PluralRules; removing it exercises the polyfill.
Reflect.deleteProperty(Intl, "PluralRules");

// A test that expects a message replaces the method with jest.spyOn.
const consoleMessages: string[] = [];
for (const level of ["error", "warn"] as const) {
  console[level] = (...values) => {
    consoleMessages.push(`console.${level}: ${format(...values)}`);
  };
}

afterEach(async () => {
  await runCleanups();
  await globalThis.workerServer.resetIfClockIsFarAhead();
  const messages = [...new Set(consoleMessages.splice(0))];
  if (messages.length > 0) throw new Error(messages.join("\n\n"));
});
