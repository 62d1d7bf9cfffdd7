import type { Language } from "@/constants/preferences";

import { type Account, type DemoRole, openAccount } from "./server/account";
import type { WorkerServer } from "./server/worker-server";

export const DEVICE_LOCALES = { ar: "ar-SA", en: "en-US" };

export interface LaunchOptions {
  /** The first route. Default: "/". */
  path?: string;
  /** An account, or the role of a demo account. Default: a new student. */
  as?: Account | DemoRole | "signedOut";
  /** With null, the app starts as a fresh install that asks for the language. */
  language?: Language | null;
}

/** Returns the account to sign in with, or null for a signed-out launch. */
export async function resolveAccount(
  server: WorkerServer,
  { as, language }: LaunchOptions,
): Promise<Account | null> {
  if (as === "signedOut" || language === null) return null;
  if (typeof as === "object") return as;
  return openAccount(server, { demo: as, language });
}

export function requireAccount(account: Account | null): Account {
  if (!account) throw new Error("The app was launched without an account");
  return account;
}
