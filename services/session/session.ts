import { createStore, type StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
import type { Credentials } from "@/lib/api/types";
import { type Account, openAccount } from "@/services/account/account";
import { reportUnexpectedError } from "@/services/background-errors";
import type { DeviceContext } from "@/services/device-context";
import { selectPendingCount } from "@/store/outbox";
import { selectLanguage } from "@/store/preferences";

import {
  readCredentials,
  removeCredentials,
  writeCredentials,
} from "./stored-credentials";
import { createTokenSource } from "./token-source";

export interface SessionState {
  status: "restoring" | "signedOut" | "signedIn";
  account: Account | null;
  /** The server ended the last session; its data waits for the same account. */
  hasExpired: boolean;
}

export type SignOutResult = "signedOut" | "pendingChanges";

export interface Session {
  store: StoreApi<SessionState>;
  /** Resolves when the stored session, if there is one, is open. */
  restored: Promise<void>;
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  /** Starts a session with the result of any sign-in method. */
  signIn(credentials: Credentials): Promise<void>;
  /** Sends queued changes first, and stays signed in if some remain unsent. */
  signOut(options?: { discardPendingChanges: boolean }): Promise<SignOutResult>;
  /** Signs out without calling the server, which has already revoked the device. */
  wipeAccount(account: Account): Promise<void>;
  stop(): void;
}

export function createSession(context: DeviceContext): Session {
  const { adapters, api, preferences } = context;
  const { deviceInfo, errorReporter, network, secureStorage } = adapters;
  const store = createStore<SessionState>(() => ({
    status: "restoring",
    account: null,
    hasExpired: false,
  }));

  async function loadAccount(credentials: Credentials): Promise<Account> {
    // A response can arrive after sign-out, when the credentials are someone else's.
    const isCurrent = (): boolean => store.getState().account === account;
    const tokens = createTokenSource({
      api,
      initialTokens: credentials,
      async saveTokens(rotated) {
        if (!isCurrent()) return;
        const user = account.profile.getUser();
        await writeCredentials(secureStorage, { ...rotated, user });
      },
      onExpired() {
        if (!isCurrent()) return;
        endSession({ hasExpired: true }).catch(errorReporter.report);
      },
    });
    const account = await openAccount(context, credentials.user, tokens);
    return account;
  }

  function activateAccount(account: Account): void {
    store.setState({ status: "signedIn", account, hasExpired: false });
    account.start();
  }

  async function endSession({
    hasExpired,
  }: Pick<SessionState, "hasExpired">): Promise<void> {
    store.getState().account?.stop();
    store.setState({ status: "signedOut", account: null, hasExpired });
    await removeCredentials(secureStorage);
  }

  async function wipeAccount(account: Account): Promise<void> {
    await endSession({ hasExpired: false });
    await account.wipe();
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await readCredentials(secureStorage);
      if (credentials) return activateAccount(await loadAccount(credentials));
    } catch (error) {
      errorReporter.report(error);
    }
    store.setState({ status: "signedOut", account: null });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await restored;
    store.getState().account?.stop();
    await writeCredentials(secureStorage, credentials);
    const account = await loadAccount(credentials);
    // Data kept from a forced sign-out holds an older copy of the user.
    account.profile.store.setState({ user: credentials.user });
    activateAccount(account);
  }

  async function signOut(options?: {
    discardPendingChanges: boolean;
  }): Promise<SignOutResult> {
    const { account } = store.getState();
    if (!account) return "signedOut";

    if (!options?.discardPendingChanges) {
      await account.outbox.flush();
      if (selectPendingCount(account.outbox.store.getState()) > 0) {
        return "pendingChanges";
      }
    }
    if (network.getStatus().isOnline) {
      // Revoking the device is best effort: its tokens are deleted either way.
      await account.api
        .POST("/auth/sign-out")
        .catch((error) => reportUnexpectedError(errorReporter, error));
    }
    await wipeAccount(account);
    return "signedOut";
  }

  const restored = restoreSession();

  return {
    store,
    restored,
    signIn,
    signOut,
    async requestCode(email) {
      const locale = selectLanguage(preferences.getState(), deviceInfo);
      await api.POST("/auth/code", { body: { email, locale } });
    },
    async signInWithCode(email, code) {
      const locale = selectLanguage(preferences.getState(), deviceInfo);
      const body = { email, code, locale, deviceName: deviceInfo.getName() };
      await signIn(await readData(api.POST("/auth/verify", { body })));
    },
    wipeAccount,
    stop: () => store.getState().account?.stop(),
  };
}
